import { isIP } from 'node:net';
import type { Config } from '../../config.ts';

export interface RelyingParty {
  id: string;
  origins: string[];
}

const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/**
 * Null when the server is reached by an address, which WebAuthn does not accept.
 * Local mode may take the request's word for its origin, having already refused foreign ones.
 */
export function relyingPartyFor(config: Config, { host = '', origin }: { host?: string; origin?: string }): RelyingParty | null {
  if (!config.PUBLIC_URL) {
    return host.split(':')[0] === 'localhost' ? { id: 'localhost', origins: [origin ?? `http://${host}`] } : null;
  }
  const site = new URL(config.PUBLIC_URL);
  if (isIP(site.hostname) || site.hostname.startsWith('[')) return null;
  return { id: site.hostname, origins: [site.origin, ...config.ANDROID_CERT_FINGERPRINTS.map(androidOrigin)] };
}
