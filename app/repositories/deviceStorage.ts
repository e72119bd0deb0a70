import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

export const deviceStorage: KeyValueStorage = {
  get: key => AsyncStorage.getItem(key),
  set: entries => AsyncStorage.multiSet(entries),
  remove: keys => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
