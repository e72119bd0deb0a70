import { ApiError } from '@analyser/contract/schemas/errors';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../plugins/AppContext.ts';

const UNLISTED = { schema: { hide: true } };

/** Phones read these files before they let the app use this domain's passkeys. */
export async function appAssociationRoutes(app: FastifyInstance, { config }: AppContext): Promise<void> {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = config;

  app.get('/.well-known/apple-app-site-association', UNLISTED, async () => {
    if (!APP_ID || !APPLE_TEAM_ID) throw new ApiError('not_found');
    return { webcredentials: { apps: [`${APPLE_TEAM_ID}.${APP_ID}`] } };
  });

  app.get('/.well-known/assetlinks.json', UNLISTED, async () => {
    if (!APP_ID || ANDROID_CERT_FINGERPRINTS.length === 0) throw new ApiError('not_found');
    const fingerprints = ANDROID_CERT_FINGERPRINTS.map(fingerprint => fingerprint.toUpperCase());
    return [
      {
        relation: ['delegate_permission/common.get_login_creds', 'delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints },
      },
    ];
  });
}
