import type { Secrets } from './Secrets';

export const deviceSecrets: Secrets = {
  get: async name => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async name => localStorage.removeItem(name),
};
