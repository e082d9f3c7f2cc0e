// Runs a generator of task steps to its end without yielding to the event loop, for scripts, benchmarks and tests.
// The app itself always uses the task runner.

export const run_steps = (steps) => {
  for (;;) {
    const { done, value } = steps.next()
    if (done) return value
  }
}
