// Builds a native module whose functions are Jest mocks. Each test starts with the given implementations.

export const create_fake_module = (implementations) => {
  const entries = Object.entries(implementations)
  const module = Object.fromEntries(entries.map(([name, implementation]) => [name, jest.fn(implementation)]))
  beforeEach(() => {
    for (const [name, implementation] of entries) module[name].mockReset().mockImplementation(implementation)
  })
  return module
}

export const create_native_error = ({ code, message = 'The operation failed.' }) =>
  Object.assign(new Error(message), { code })

export const get_call_order = (mock_function) => mock_function.mock.invocationCallOrder[0]
