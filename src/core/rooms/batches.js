// Splits work on a whole library into steps for the task runner, so that thousands of rooms never block a touch.

// Parsing or serialising this many rooms takes about 5 ms on Hermes. It is also well below the 999 parameters that
// older versions of SQLite, which is behind Android's storage, accept in one statement.
const BATCH_SIZE = 100

function * call_in_one_step (operation) {
  return operation()
}

// `process_batch` may be async. Between batches, the event loop runs if the time slice is used up.
export const process_in_batches = async ({ items, run_task, process_batch }) => {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await run_task({ steps: call_in_one_step(() => process_batch(items.slice(start, start + BATCH_SIZE))) })
  }
}
