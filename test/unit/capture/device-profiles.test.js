import { load_compensation, save_device_profile } from '#core/capture/device-profiles.js'
import { PORTS } from '#dev/hardware-scenarios.js'
import { run_steps } from '#dev/run-steps.js'
import { create_memory_files } from '#dev/stand-ins/memory-files.js'
import { create_memory_storage } from '#dev/stand-ins/memory-storage.js'
import { REPOSITORY_ASSETS } from '#test/support/repository-assets.js'

const BUILTIN_ROUTE = { input: PORTS.microphone, output: PORTS.speaker }
const USB_INPUT_ROUTE = { input: PORTS.usb_microphone, output: PORTS.speaker }

describe('load_compensation', () => {
  const load_for = ({ method, route }) => load_compensation({
    method,
    route,
    files: create_memory_files({ assets: REPOSITORY_ASSETS }),
    directories: { assets: '/assets' },
    run_task: async ({ steps }) => run_steps(steps)
  })

  test('loads the bundled response for a tone through the built-in speaker and microphone', async () => {
    expect(await load_for({ method: 'tone', route: BUILTIN_ROUTE })).toBeInstanceOf(Float32Array)
  })

  test.each([
    ['a clap', 'clap', BUILTIN_ROUTE],
    ['an external microphone', 'tone', USB_INPUT_ROUTE],
    ['an external speaker', 'tone', { input: PORTS.microphone, output: PORTS.usb_output }]
  ])('applies no correction to %s', async (_, method, route) => {
    expect(await load_for({ method, route })).toBeNull()
  })
})

describe('save_device_profile', () => {
  test('keeps one profile for each device, with its latest latency', async () => {
    const values = new Map()
    const storage = create_memory_storage({ values })
    await save_device_profile({ storage, route: BUILTIN_ROUTE, latency_frames: 900 })
    await save_device_profile({ storage, route: USB_INPUT_ROUTE, latency_frames: 500 })
    await save_device_profile({ storage, route: BUILTIN_ROUTE, latency_frames: 1200 })

    expect(JSON.parse(values.get('device-profiles'))).toMatchObject({
      formatVersion: 1,
      profiles: [
        { id: 'usb-microphone', name: 'USB Microphone', compensationIrFile: null, latencySamples: 500 },
        { id: 'builtin', compensationIrFile: 'compensation/builtin.wav', latencySamples: 1200 }
      ]
    })
  })

  test.each(['{"profiles":[', '{"profiles":7}', '{"profiles":[null]}'])('replaces the damaged %s', async (text) => {
    const values = new Map([['device-profiles', text]])
    await save_device_profile({ storage: create_memory_storage({ values }), route: BUILTIN_ROUTE, latency_frames: 1 })

    expect(JSON.parse(values.get('device-profiles')).profiles).toMatchObject([{ id: 'builtin' }])
  })
})
