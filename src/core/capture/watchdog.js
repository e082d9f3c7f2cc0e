// A resettable timeout that counts timer ticks instead of elapsed time. However long the JavaScript thread is
// blocked, that is one tick, so the events queued behind the block are handled before the timeout can expire.

const TICK_MS = 250

export const start_watchdog = ({ timeout_ms, on_timeout }) => {
  let remaining_ms = timeout_ms
  const timer = setInterval(() => {
    remaining_ms -= TICK_MS
    if (remaining_ms > 0) return
    clearInterval(timer)
    on_timeout()
  }, TICK_MS)

  return {
    reset: (next_timeout_ms) => { remaining_ms = next_timeout_ms },
    stop: () => clearInterval(timer)
  }
}
