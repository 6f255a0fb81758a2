import AsyncStorage from '@react-native-async-storage/async-storage';
import { inChunks } from './storageChunks';
import { jsonStorage } from './storageFormat';

export const bulkStorage = jsonStorage(inChunks(AsyncStorage));
