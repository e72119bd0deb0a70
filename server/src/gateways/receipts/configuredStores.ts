import type { Config } from '../../config.ts';
import { AppStoreGateway } from './AppStoreGateway.ts';
import { GooglePlayGateway } from './GooglePlayGateway.ts';
import { TestReceiptChecker } from './TestReceiptChecker.ts';

/** Null for a store whose receipts this server does not take. */
export interface Stores {
  app_store: AppStoreGateway | null;
  google_play: GooglePlayGateway | null;
  test: TestReceiptChecker | null;
}

function appStore(config: Config): AppStoreGateway | null {
  const { APP_ID: bundleId, APP_STORE_ISSUER_ID: issuerId, APP_STORE_KEY_ID: keyId, APP_STORE_PRIVATE_KEY: privateKey } = config;
  if (!bundleId || !issuerId || !keyId || !privateKey) return null;
  const standIn = { origin: config.STORE_API_ORIGIN, rootFingerprint: config.APP_STORE_ROOT_FINGERPRINT };
  return new AppStoreGateway({ bundleId, issuerId, keyId, privateKey, ...standIn });
}

function googlePlay(config: Config, now: () => Date): GooglePlayGateway | null {
  const { APP_ID: packageName, GOOGLE_PLAY_CLIENT_EMAIL: clientEmail, GOOGLE_PLAY_PRIVATE_KEY: privateKey } = config;
  if (!packageName || !clientEmail || !privateKey) return null;
  return new GooglePlayGateway({ packageName, clientEmail, privateKey, origin: config.STORE_API_ORIGIN }, now);
}

export function configuredStores(config: Config, now: () => Date): Stores {
  return {
    app_store: appStore(config),
    google_play: googlePlay(config, now),
    test: config.mode === 'local' ? new TestReceiptChecker() : null,
  };
}
