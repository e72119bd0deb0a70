import { createHttpApi } from '@analyser/contract/client/httpApi';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { preferredLocale } from './locales/i18n';
import { devicePhotoFiles } from './repositories/devicePhotoFiles';
import { deviceSecrets } from './repositories/deviceSecrets';
import { deviceStorage } from './repositories/deviceStorage';
import { storeBillings } from './services/billing/storeBillings';
import { openUrl } from './services/connectivity/openUrl';
import { watchNetwork } from './services/connectivity/watchNetwork';
import type { Device } from './services/Device';
import { createLogger } from './services/diagnostics/createLogger';
import { startCrashReporting } from './services/diagnostics/startCrashReporting';
import { devicePhotoSource } from './services/photos/devicePhotoSource';
import { devicePasskeys } from './services/sign-in/devicePasskeys';

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP on the local network. */
const randomHex = (bytes: number): string =>
  Array.from(getRandomValues(new Uint8Array(bytes)), byte => byte.toString(16).padStart(2, '0')).join('');

export function realDevice(): Device {
  // Left unset, the web app talks to the server that served it.
  const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || globalThis.location?.origin || '').replace(/\/$/, '');
  const log = createLogger(startCrashReporting());
  return {
    serverUrl,
    connect: getToken => createHttpApi({ baseUrl: serverUrl, getToken, fetch }),
    locale: preferredLocale(getLocales().map(locale => locale.languageCode)),
    storage: deviceStorage,
    secrets: deviceSecrets,
    photoFiles: devicePhotoFiles,
    photoSource: devicePhotoSource,
    passkeys: devicePasskeys,
    storeBillings: storeBillings(),
    watchNetwork,
    clipboard: { read: getStringAsync, write: setStringAsync },
    openUrl,
    openSettings,
    loggerFor: name => log.extend(name),
    randomHex,
    newId: () => randomHex(16),
    now: Date.now,
  };
}
