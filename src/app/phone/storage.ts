import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoragePort } from '@/shared/device'

export const storage: StoragePort = {
  listKeys: () => AsyncStorage.getAllKeys(),
  read: key => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
}
