import { native_storage } from './support/native-modules.js'
import { create_phone } from './support/phone.js'

test('the stored keys are listed', async () => {
  native_storage.legacy_getAllKeys.mockResolvedValue(['a', 'b'])

  expect(await create_phone().storage.get_all_keys()).toEqual(['a', 'b'])
})

test('values are returned by key, with null for an absent key', async () => {
  native_storage.legacy_multiGet.mockResolvedValue([['a', '1'], ['b', null]])

  expect(await create_phone().storage.get_many({ keys: ['a', 'b'] })).toEqual({ a: '1', b: null })
})

test('several entries are written in one native call', async () => {
  await create_phone().storage.set_many({ entries: { a: '1', b: '2' } })

  expect(native_storage.legacy_multiSet).toHaveBeenCalledWith([['a', '1'], ['b', '2']])
})

test('several keys are removed in one native call', async () => {
  await create_phone().storage.remove_many({ keys: ['a', 'b'] })

  expect(native_storage.legacy_multiRemove).toHaveBeenCalledWith(['a', 'b'])
})

test('a failed write rejects', async () => {
  native_storage.legacy_multiSet.mockRejectedValue(new Error('database or disk is full'))

  await expect(create_phone().storage.set_many({ entries: { a: '1' } })).rejects.toThrow('disk is full')
})
