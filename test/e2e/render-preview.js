// Runs in the browser: renders the shipping preview graph in an OfflineAudioContext.

import { ROOM_SAMPLE_RATE } from '#core/dsp/sample-rate.js'
import { start_preview_graph } from '#core/preview/preview-graph.js'
import { count_audible_frames } from '#core/preview/preview-impulse.js'
import { run_steps } from '#dev/run-steps.js'

// `calls` are { time_sec, method, value }, made on the graph while it renders. Resolves to the two output channels.
export const render_preview = async ({ channels, wet_gain, duration_sec, calls, ...parameters }) => {
  const context = new OfflineAudioContext(2, duration_sec * ROOM_SAMPLE_RATE, ROOM_SAMPLE_RATE)
  const run_at = async (time_sec, action) => {
    await context.suspend(time_sec)
    action()
    await context.resume()
  }
  // Rendering outruns the wall clock, so the graph's timers must follow the audio clock.
  window.setTimeout = (action, delay_ms) => run_at(context.currentTime + delay_ms / 1000, action)

  const impulse = { channels, wet_gain, audible_frame_count: run_steps(count_audible_frames({ channels })) }
  const graph = start_preview_graph({ context, impulse, ...parameters })
  for (const { time_sec, method, value } of calls) run_at(time_sec, () => graph[method](value))

  const output = await context.startRendering()
  return [output.getChannelData(0), output.getChannelData(1)]
}
