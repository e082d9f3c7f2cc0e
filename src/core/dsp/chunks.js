// Splits a pass over a long signal into task steps.

// A costly pass, such as eight filter sections, takes about 5 ms on Hermes for a chunk of this size.
export const CHUNK_FRAME_COUNT = 16384

// Views of the frames from `start` up to `end`, which may lie outside the channels.
export const slice_channels = (channels, start, end = Infinity) =>
  channels.map((samples) => samples.subarray(Math.max(0, start), Math.max(0, end)))

// Calls process_chunk(chunk, offset) on consecutive views of `samples`, and yields after each.
export function * for_each_chunk (samples, process_chunk) {
  for (let offset = 0; offset < samples.length; offset += CHUNK_FRAME_COUNT) {
    process_chunk(samples.subarray(offset, offset + CHUNK_FRAME_COUNT), offset)
    yield
  }
}

// Runs the generator function `process_channel` on each channel in turn, and returns the results.
export function * map_channels (channels, process_channel) {
  const results = []
  for (const samples of channels) results.push(yield * process_channel(samples))
  return results
}
