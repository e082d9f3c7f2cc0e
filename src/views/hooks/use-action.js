// Runs a user's asynchronous action: a second tap is ignored while it runs, and a failure opens the error dialog.

import { createContext, useContext, useRef, useState } from 'react'

export const ShowErrorContext = createContext(null)

export const useShowError = () => useContext(ShowErrorContext)

export const useAction = (action) => {
  const show_error = useShowError()
  const [is_running, set_is_running] = useState(false)
  // Two taps can arrive before React renders `is_running`.
  const is_locked = useRef(false)

  const run = async (parameters) => {
    if (is_locked.current) return
    is_locked.current = true
    set_is_running(true)
    try {
      await action(parameters)
    } catch (error) {
      show_error(error)
    } finally {
      is_locked.current = false
      set_is_running(false)
    }
  }

  return { run, is_running }
}
