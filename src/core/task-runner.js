// Cooperative scheduling for long computations on the JavaScript thread. A computation is a generator that yields
// between steps of at most 15 ms on Hermes, optionally yielding its progress from 0 to 1. Hot loops stay in plain
// functions that the generator calls: Hermes runs them 2 to 4 times slower inside a generator.

import { CancelledError } from './errors.js'

// With one more step and a garbage collection on top, a task stays under the 50 ms that delays a touch noticeably.
const TIME_SLICE_MS = 16

export const create_task_runner = ({ yield_to_event_loop }) => {
  // Shared by all calls, so that consecutive short computations cannot add up to one long task.
  let slice_start_ms = 0

  const run_task = async ({ steps, signal, on_progress }) => {
    for (;;) {
      // The absolute value keeps slicing alive if the system clock is set back.
      if (Math.abs(Date.now() - slice_start_ms) >= TIME_SLICE_MS) {
        await yield_to_event_loop()
        slice_start_ms = Date.now()
      }
      if (signal?.aborted) throw new CancelledError()

      const { done, value } = steps.next()
      if (done) return value
      if (value !== undefined) on_progress?.(value)
    }
  }

  return run_task
}
