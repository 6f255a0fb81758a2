import AsyncStorage from '@react-native-async-storage/async-storage';
import { jsonStorage } from './storageFormat';

export { bulkStorage } from './storageBulk';

/** Small values. Anything that can reach megabytes belongs in `bulkStorage`. */
export const storage = jsonStorage(AsyncStorage);
