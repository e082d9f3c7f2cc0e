// Fault injection for `platform.files` and `platform.storage`.

export const create_file_error = ({ code, path }) => Object.assign(new Error(`${code}: ${path}`), { code })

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
