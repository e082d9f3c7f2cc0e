// A set of listeners for one kind of event.

export const create_emitter = () => {
  const listeners = new Set()

  const subscribe = (listener) => {
    listeners.add(listener)
    return () => { listeners.delete(listener) }
  }

  const emit = (...values) => listeners.forEach((listener) => listener(...values))

  return { subscribe, emit }
}
