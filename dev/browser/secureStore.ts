import type { KeyValueStore } from '@xeira/mobile/src/services/storage';

/** A browser has no keychain. */
export const secureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
