import AsyncStorage from '@react-native-async-storage/async-storage';

export type Storage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'> & {
  multiSet: (rows: [key: string, value: string][]) => Promise<void>;
};

export const storage: Storage = AsyncStorage;
