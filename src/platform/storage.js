// Key-value storage private to the app.

import AsyncStorage from '@react-native-async-storage/async-storage'

export const storage = {
  get_all_keys: () => AsyncStorage.getAllKeys(),
  get_many: ({ keys }) => AsyncStorage.getMany(keys),
  set_many: ({ entries }) => AsyncStorage.setMany(entries),
  remove_many: ({ keys }) => AsyncStorage.removeMany(keys)
}
