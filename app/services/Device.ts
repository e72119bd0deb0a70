import type { Api } from '@analyser/contract/schemas/api';
import type { Locale } from '@analyser/contract/schemas/enums';
import type { KeyValueStorage } from '../repositories/KeyValueStorage';
import type { PhotoFiles } from '../repositories/PhotoFiles';
import type { Secrets } from '../repositories/Secrets';
import type { Billing } from './billing/Billing';
import type { NetworkWatcher } from './connectivity/watchDevice';
import type { Logger } from './diagnostics/createLogger';
import type { PhotoSource } from './photos/PhotoSource';
import type { Passkeys } from './sign-in/Passkeys';

/** Everything that the services need from outside. `wiring.ts` gives the real ones, tests their own. */
export interface Device {
  serverUrl: string;
  connect: (getToken: () => string | null) => Api;
  locale: Locale;
  storage: KeyValueStorage;
  secrets: Secrets;
  photoFiles: PhotoFiles;
  photoSource: PhotoSource;
  passkeys: Passkeys;
  storeBillings: Billing[];
  watchNetwork: NetworkWatcher;
  clipboard: { read: () => Promise<string>; write: (text: string) => Promise<unknown> };
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
  loggerFor: (name: string) => Logger;
  randomHex: (bytes: number) => string;
  newId: () => string;
  now: () => number;
}
