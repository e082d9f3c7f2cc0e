import { create_native_error, get_call_order } from './support/fake-module.js'
import { native_device, native_fs } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

const to_base64 = (data) => Buffer.from(data).toString('base64')

describe('directories', () => {
  test('iOS keeps rooms in the App Group container and assets in the app bundle', async () => {
    expect(await create_phone('ios').files.get_directories()).toEqual({
      shared: '/groups/group.app.afterroom', private: '/documents', cache: '/cache', assets: '/Afterroom.app/assets'
    })
  })

  test('Android keeps rooms in the app\'s documents', async () => {
    expect((await create_phone('android').files.get_directories()).shared).toBe('/documents')
  })

  test('a listing is returned as records', async () => {
    native_device.listDirectory.mockResolvedValue('[{"name":"a.wav","byte_count":44,"modified_ms":1700000000123}]')

    expect(await create_phone().files.list_directory({ path: '/rooms' }))
      .toEqual([{ name: 'a.wav', byte_count: 44, modified_ms: 1700000000123 }])
  })
})

describe('reading and writing', () => {
  test('text is read as UTF-8', async () => {
    native_fs.readFile.mockResolvedValue(to_base64('Église 🎸'))

    expect(await create_phone().files.read_text({ path: '/a.json' })).toBe('Église 🎸')
  })

  test('text is written as UTF-8', async () => {
    await create_phone().files.write_text({ path: '/a.json', text: 'Église 🎸' })

    expect(native_fs.writeFile).toHaveBeenCalledWith('/a.json', to_base64('Église 🎸'), expect.anything())
  })

  test.each([0, 1, 8193, 96 * 1024])('%i bytes of a larger buffer are appended unchanged', async (byte_count) => {
    const bytes = Uint8Array.from({ length: byte_count + 3 }, (_, index) => index * 7).subarray(3)

    await create_phone().files.append_bytes({ path: '/a.wav', bytes })

    expect(native_fs.appendFile).toHaveBeenCalledWith('/a.wav', to_base64(bytes))
  })

  test('a range beyond 4 GB is requested from the device module', async () => {
    await create_phone().files.read_range({ path: '/a.wav', offset: 2 ** 33, byte_count: 16 })

    expect(native_device.readRange).toHaveBeenCalledWith('/a.wav', 2 ** 33, 16)
  })

  test('a file is hashed with SHA-256', async () => {
    await create_phone().files.hash_file({ path: '/a.wav' })

    expect(native_fs.hash).toHaveBeenCalledWith('/a.wav', 'sha256')
  })

  test('a copy first removes an existing destination', async () => {
    native_fs.exists.mockResolvedValue(true)

    await create_phone().files.copy_file({ source_path: '/a.wav', destination_path: '/b.wav' })

    expect(native_fs.unlink.mock.calls).toEqual([['/b.wav']])
    expect(get_call_order(native_fs.unlink)).toBeLessThan(get_call_order(native_fs.copyFile))
  })

  test('a replacement is one rename, with no moment at which the destination is absent', async () => {
    native_fs.exists.mockResolvedValue(true)

    await create_phone().files.replace_file({ source_path: '/a.tmp', destination_path: '/a.json' })

    expect(native_device.replaceFile).toHaveBeenCalledWith('/a.tmp', '/a.json')
    expect(native_fs.unlink).not.toHaveBeenCalled()
  })

  test('removing an absent file succeeds', async () => {
    native_fs.unlink.mockRejectedValue(create_native_error({ code: 'ENOENT' }))

    await expect(create_phone().files.remove({ path: '/a.wav' })).resolves.toBeUndefined()
  })

  test.each([
    ['ios', '/cache/Hall #2 50%.wav'],
    ['android', '/cache/Hall%20%232%2050%25.wav']
  ])('on %s a name with URI characters reaches react-native-fs as %s', async (os, expected_path) => {
    await create_phone(os).files.write_bytes({ path: '/cache/Hall #2 50%.wav', bytes: Uint8Array.of(255) })

    expect(native_fs.writeFile).toHaveBeenCalledWith(expected_path, '/w==', expect.anything())
  })
})

describe('assets on Android', () => {
  test('text is read from the APK', async () => {
    const { files } = create_phone('android')
    const { assets } = await files.get_directories()
    native_fs.readFileAssets.mockResolvedValue(to_base64('{}'))

    expect(await files.read_text({ path: `${assets}/rooms/a.json` })).toBe('{}')
    expect(native_fs.readFileAssets).toHaveBeenCalledWith('rooms/a.json')
  })

  test('a copy is made from the APK', async () => {
    const { files } = create_phone('android')
    const { assets } = await files.get_directories()

    await files.copy_file({ source_path: `${assets}/rooms/a.wav`, destination_path: '/cache/b.wav' })

    expect(native_fs.copyFileAssets).toHaveBeenCalledWith('rooms/a.wav', '/cache/b.wav')
  })
})

describe('errors', () => {
  const write_file = (os) => create_phone(os).files.write_text({ path: '/a.json', text: '{}' })

  test.each([
    { code: 'EUNSPECIFIED', message: 'write failed: ENOSPC (No space left on device)' },
    { code: 'ENOENT', message: 'ENOENT: open failed: ENOSPC (No space left on device), open \'/a.json\'' },
    { code: 'ENSCOCOAERRORDOMAIN640' }
  ])('$code from a full disk becomes ENOSPC', async (error) => {
    native_fs.writeFile.mockRejectedValue(create_native_error(error))

    await expect(write_file()).rejects.toMatchObject({ code: 'ENOSPC' })
  })

  test.each(['ENOENT', 'ERNFS0'])('iOS\'s uninformative %s becomes ENOSPC when no space is free', async (code) => {
    native_fs.writeFile.mockRejectedValue(create_native_error({ code }))
    native_fs.getFSInfo.mockResolvedValue({ freeSpace: 4096 })

    await expect(write_file()).rejects.toMatchObject({ code: 'ENOSPC' })
  })

  test('a failed write on Android does not query the free space', async () => {
    native_fs.writeFile.mockRejectedValue(create_native_error({ code: 'EUNSPECIFIED' }))

    await expect(write_file('android')).rejects.toThrow()
    expect(native_fs.getFSInfo).not.toHaveBeenCalled()
  })

  test('any other failed write keeps its code and message', async () => {
    native_fs.writeFile.mockRejectedValue(create_native_error({ code: 'EISDIR', message: 'A directory.' }))

    await expect(write_file()).rejects.toMatchObject({ code: 'EISDIR', message: 'A directory.' })
  })

  test.each([
    { code: 'ERR_FILE', message: 'No such file or directory: /a.wav' },
    { code: 'ERR_UNEXPECTED', message: '/a.wav: open failed: ENOENT (No such file or directory)' }
  ])('the device module\'s $code for an absent file becomes ENOENT', async (error) => {
    native_device.readRange.mockRejectedValue(create_native_error(error))

    await expect(create_phone().files.read_range({ path: '/a.wav', offset: 0, byte_count: 1 }))
      .rejects.toMatchObject({ code: 'ENOENT' })
  })
})
