import { getRandomValues } from 'expo-crypto';

/** A random UUID. Browsers withhold `randomUUID` from a page served over plain HTTP, as on an office network. */
export const newId = (): string => {
  const hex = [...getRandomValues(new Uint8Array(16))].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
};
