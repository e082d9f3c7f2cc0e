import { emit_audio_event } from './support/native-audio.js'
import { device_events, native_device } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

const get_route = ({ os, input_types = [], output_types = [] }) => {
  const create_port = (nativeType) => ({ id: `id-${nativeType}`, name: 'Device', nativeType })
  native_device.getRoute.mockResolvedValue({
    inputs: input_types.map(create_port), outputs: output_types.map(create_port), volume: 0.5
  })
  return create_phone(os).audio.get_route()
}

describe('on iOS', () => {
  test('the route has each port\'s id, name and type, and the volume', async () => {
    expect(await get_route({ os: 'ios', input_types: ['USBAudio'], output_types: ['Speaker'] })).toEqual({
      input: { id: 'id-USBAudio', name: 'Device', type: 'usb' },
      output: { id: 'id-Speaker', name: 'Device', type: 'builtin' },
      volume: 0.5
    })
  })

  test.each([
    ['Headphones', 'wired'], ['BluetoothA2DPOutput', 'wireless'], ['AirPlay', 'wireless'], ['CarAudio', 'wireless'],
    ['Receiver', 'other'], ['AVB', 'other']
  ])('the port type %s is %s', async (native_type, expected_type) => {
    expect((await get_route({ os: 'ios', output_types: [native_type] })).output.type).toBe(expected_type)
  })

  test('a route with no ports has a null input but still an output', async () => {
    expect(await get_route({ os: 'ios' })).toMatchObject({ input: null, output: { type: 'other' } })
  })
})

describe('among Android\'s connected devices', () => {
  // Every phone also lists devices such as its earpiece and its modem.
  const connect_devices = ({ input_types = [], output_types = [] }) => get_route({
    os: 'android',
    input_types: ['other', 'builtin', ...input_types],
    output_types: ['other', 'builtin', ...output_types]
  })

  test('the phone alone gives its microphone and speaker, named by role', async () => {
    expect(await connect_devices({})).toMatchObject({
      input: { name: 'Device Microphone', type: 'builtin' }, output: { name: 'Device Speaker', type: 'builtin' }
    })
  })

  test('a USB interface takes the input and the output', async () => {
    expect(await connect_devices({ input_types: ['usb'], output_types: ['usb'] }))
      .toMatchObject({ input: { type: 'usb' }, output: { type: 'usb' } })
  })

  test('a wireless device takes the output from a USB interface', async () => {
    expect((await connect_devices({ output_types: ['usb', 'wireless'] })).output.type).toBe('wireless')
  })
})

describe('a route listener', () => {
  const change_route_and_volume = () => {
    device_events.emit('onRouteChange')
    emit_audio_event({ name: 'volumeChange', payload: { value: 0.25 } })
  }

  test('hears changes of the route and of the volume, without a payload', () => {
    const listener = jest.fn()
    create_phone().audio.on_route_change(listener)

    change_route_and_volume()

    expect(listener.mock.calls).toEqual([[], []])
  })

  test('hears neither after unsubscribing', () => {
    const listener = jest.fn()
    const unsubscribe = create_phone().audio.on_route_change(listener)

    unsubscribe()
    change_route_and_volume()

    expect(listener).not.toHaveBeenCalled()
  })
})
