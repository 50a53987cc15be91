import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);
export const writeToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token);
export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
