// `platform.storage` in memory. Pass `values` in to restore or to inspect what is stored.

export const create_memory_storage = ({ values = new Map() } = {}) => ({
  get_all_keys: async () => [...values.keys()],
  get_many: async ({ keys }) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
  set_many: async ({ entries }) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  remove_many: async ({ keys }) => keys.forEach((key) => values.delete(key))
})
