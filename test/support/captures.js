// Runs recordings through the capture pipeline as the app would, for tests and benchmarks.

import { process_recording } from '#core/capture/pipeline/capture-pipeline.js'
import { run_steps } from '#dev/run-steps.js'

import { read_bytes } from './audio-files.js'

// `device` is 'builtin' or 'usb'.
export const create_route = (device) => ({
  input: { id: 'input', name: `${device} microphone`, type: device },
  output: { id: 'output', name: `${device} speaker`, type: device },
  volume: 1
})

// The file system is not imported, because the Hermes benchmark bundles this module and calls this only on Node.
export const read_compensation = async ({ method, device }) => {
  if (method !== 'tone' || device !== 'builtin') return null
  const bytes = process.getBuiltinModule('node:fs').readFileSync('assets/compensation/builtin.wav')
  return (await read_bytes({ bytes: new Uint8Array(bytes) })).channels[0]
}

// Resolves to { draft, latency_frames }.
export const capture_recording = async ({ recording, method = 'tone', device = 'builtin' }) => {
  const compensation = await read_compensation({ method, device })
  return run_steps(process_recording({ ...recording, method, route: create_route(device), compensation }))
}
