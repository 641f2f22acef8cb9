import type { secrets as deviceSecrets } from './secrets';

export const secrets: typeof deviceSecrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
