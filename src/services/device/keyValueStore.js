import AsyncStorage from '@react-native-async-storage/async-storage';

// The default store excludes itself from iOS backups. A named store from
// createAsyncStorage attempts the exclusion but discards any failure.
export const keyValueStore = AsyncStorage;
