// A PickedFile over the in-memory files: open() puts the bytes at a path in the cache, and release() removes them.

let picked_count = 0

export const create_picked_file = ({ files, name, load_bytes }) => {
  const path = `/cache/picked-${++picked_count}`
  return {
    name,
    open: async () => {
      await files.write_bytes({ path, bytes: await load_bytes() })
      return { path }
    },
    release: () => files.remove({ path })
  }
}
