import { storage } from './storage';

// A browser has no keychain.
const KEY = 'session';

export const readToken = (): Promise<string | null> => storage.getItem(KEY);
export const writeToken = (token: string): Promise<void> => storage.setItem(KEY, token);
export const forgetToken = (): Promise<void> => storage.multiRemove([KEY]);
