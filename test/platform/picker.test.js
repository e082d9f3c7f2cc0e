import { create_native_error } from './support/fake-module.js'
import { device_events, native_device, native_fs, native_picker } from './support/native-modules.js'
import { create_phone, flush_promises } from './support/phone.js'

const HALL = { uri: 'file:///iCloud/Big%20Hall.wav', name: 'Big Hall.wav' }
const CRYPT = { uri: 'content://downloads/17', name: 'Crypt.aif' }

const pick_documents = (documents) => {
  native_picker.pick.mockResolvedValue(documents)
  return create_phone().picker.pick_audio_files()
}

const get_picker_options = async (os) => {
  await create_phone(os).picker.pick_audio_files()
  return native_picker.pick.mock.lastCall[0]
}

describe('the system picker', () => {
  test('opens several files in place', async () => {
    expect(await get_picker_options('ios')).toMatchObject({ mode: 'open', allowMultiSelection: true })
  })

  test.each([
    ['ios', ['type.wav', 'type.aiff', 'type.sdir']],
    ['android', ['audio/x-wav', 'audio/x-aiff', 'application/octet-stream']]
  ])('on %s offers WAV, AIFF and SDIR files', async (os, expected_types) => {
    expect((await get_picker_options(os)).type).toEqual(expect.arrayContaining(expected_types))
  })

  test('leaves out an extension that iOS does not know', async () => {
    native_picker.isKnownType.mockImplementation((kind, value) => ({ UTType: value === 'wav' ? 'type.wav' : null }))

    expect((await get_picker_options('ios')).type).toEqual(['type.wav'])
  })

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('gives no files after %s', async (code) => {
    native_picker.pick.mockRejectedValue(create_native_error({ code }))

    expect(await create_phone().picker.pick_audio_files()).toEqual([])
  })

  test('passes on any other failure', async () => {
    native_picker.pick.mockRejectedValue(create_native_error({ code: 'NULL_PRESENTER' }))

    await expect(create_phone().picker.pick_audio_files()).rejects.toMatchObject({ code: 'NULL_PRESENTER' })
  })
})

describe('a picked file', () => {
  test('is not opened until its turn', async () => {
    const [, second_file] = await pick_documents([HALL, CRYPT])

    await second_file.open()

    expect(native_device.openDocument.mock.calls).toEqual([[CRYPT.uri]])
  })

  test('opens to the path that the device module can read', async () => {
    native_device.openDocument.mockResolvedValue('/iCloud/Big Hall.wav')
    const [file] = await pick_documents([HALL])

    expect(await file.open()).toEqual({ path: '/iCloud/Big Hall.wav' })
  })

  test('gives up its access on release, and is not removed', async () => {
    const [file] = await pick_documents([HALL])

    await file.release()

    expect(native_device.closeDocument).toHaveBeenCalledWith(HALL.uri)
    expect(native_picker.releaseSecureAccess).toHaveBeenCalledWith([HALL.uri])
    expect(native_fs.unlink).not.toHaveBeenCalled()
  })

  test('has a name even when its provider gives none', async () => {
    const [file] = await pick_documents([{ ...CRYPT, name: null }])

    expect(file.name).toBe('Imported room')
  })
})

describe('opening with Afterroom', () => {
  const collect_deliveries = async () => {
    const deliveries = []
    const unsubscribe = create_phone().picker.on_files_opened((files) => deliveries.push(files.map(({ name }) => name)))
    await flush_promises()
    return { deliveries, unsubscribe }
  }

  const receive_documents = (documents) => {
    native_device.takeReceivedDocuments.mockResolvedValueOnce(documents)
    device_events.emit('onDocumentsReceived')
    return flush_promises()
  }

  test('the file that launched the app is delivered on subscribing', async () => {
    native_device.takeReceivedDocuments.mockResolvedValueOnce([HALL])

    expect((await collect_deliveries()).deliveries).toEqual([['Big Hall.wav']])
  })

  test('files sent to the running app are delivered together', async () => {
    const { deliveries } = await collect_deliveries()

    await receive_documents([HALL, CRYPT])

    expect(deliveries).toEqual([['Big Hall.wav', 'Crypt.aif']])
  })

  test('nothing is delivered after unsubscribing', async () => {
    const { deliveries, unsubscribe } = await collect_deliveries()

    unsubscribe()
    await receive_documents([HALL])

    expect(deliveries).toEqual([])
  })
})
