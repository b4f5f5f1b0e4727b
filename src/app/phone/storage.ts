import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoragePort } from '@/shared/device'
import { hasFlag, setFlag } from './flags'
import { failedWrite } from './nativeErrors'

export const storage: StoragePort = {
  listKeys: () => AsyncStorage.getAllKeys(),
  // `getItem` takes an emptied value for an absent one, which would hide damage. `multiGet` tells them apart, but
  // joins reads into a batch that one unreadable value fails, so it comes second.
  read: async key => (await AsyncStorage.getItem(key)) ?? (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null,
  write: (key, value) => AsyncStorage.setItem(key, value).catch(failedWrite),
  remove: key => AsyncStorage.removeItem(key).catch(failedWrite),
  hasFlag,
  setFlag: (flag, raised) => setFlag(flag, raised).catch(failedWrite),
}
