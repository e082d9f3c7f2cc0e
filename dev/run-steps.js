// Runs generators of task steps without giving the event loop a turn, for scripts, benchmarks and tests.

import { create_task_runner } from '#core/task-runner.js'

export const run_steps = (steps) => {
  for (;;) {
    const { done, value } = steps.next()
    if (done) return value
  }
}

// For code that takes the app's `run_task`.
export const run_task = create_task_runner({ yield_to_event_loop: async () => {} })
