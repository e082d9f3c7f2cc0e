// Fault injection for `platform.files` and `platform.storage`.

const ALLOCATING_OPERATIONS = ['write_text', 'write_bytes', 'append_bytes', 'copy_file']

export const create_file_error = ({ code, path }) => Object.assign(new Error(`${code}: ${path}`), { code })

// A `get_error` for inject_faults(). The cache keeps working, so that a capture or an import gets as far as Save.
export const get_full_disk_error = ({ operation, destination_path, path = destination_path }) =>
  ALLOCATING_OPERATIONS.includes(operation) && !path.startsWith('/cache/') &&
  create_file_error({ code: 'ENOSPC', path })

// Returns a copy of `target` that calls `get_error({ operation, ...parameters })` before each method. If that returns
// an error, the call rejects with it and has no effect.
export const inject_faults = ({ target, get_error }) => {
  const wrap_method = (operation) => async (parameters) => {
    const error = get_error({ operation, ...parameters })
    if (error) throw error
    return target[operation](parameters)
  }
  return Object.fromEntries(Object.keys(target).map((operation) => [operation, wrap_method(operation)]))
}
