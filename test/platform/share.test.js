import { native_share } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

const PATH = '/cache/Café #2 50%.wav'
const FILE_URL = 'file:///cache/Caf%C3%A9%20%232%2050%25.wav'

test.each([
  ['ios', { urls: [FILE_URL] }], ['android', { url: FILE_URL }]
])('the %s share sheet gets a percent-encoded file URL', async (os, expected_options) => {
  await create_phone(os).share_file({ path: PATH })

  expect(native_share.open.mock.lastCall[0]).toMatchObject(expected_options)
})

test('dismissing the share sheet is not an error', async () => {
  native_share.open.mockResolvedValue({ success: false, message: 'CANCELED' })

  await expect(create_phone().share_file({ path: PATH })).resolves.toBeUndefined()
})

test('a failure of the share sheet is passed on', async () => {
  native_share.open.mockRejectedValue(new Error('not_available'))

  await expect(create_phone().share_file({ path: PATH })).rejects.toThrow('not_available')
})
