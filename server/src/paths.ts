import { fileURLToPath } from 'node:url';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Every file that the server reads from its own installation. */
export const PATHS = {
  migrations: fromRoot('server/migrations'),
  pageAssets: fromRoot('server/public'),
  app: fromRoot('app'),
  builtApp: fromRoot('app/dist/web'),
  contract: fromRoot('contract/src'),
};
