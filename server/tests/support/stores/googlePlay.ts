import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';

const THIRTY_DAYS_MS = 30 * 24 * 3_600_000;
export const CONSUMED = 'CONSUMPTION_STATE_CONSUMED';

const refuse = (reply, code, reason) => reply.code(code).send({ error: { code, errors: [{ reason }] } });

/** Google's token exchange and the Play Developer API's one-time purchases, as Google documents them. */
export function googlePlay(http, packageName) {
  const serviceKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const env = {
    GOOGLE_PLAY_CLIENT_EMAIL: 'receipts@project.example',
    GOOGLE_PLAY_PRIVATE_KEY: serviceKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  };
  const accessToken = randomUUID();
  const purchases = new Map();
  const voidedTokens = [];

  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => new URLSearchParams(body)
  );
  http.post('/token', async ({ body }, reply) => {
    const expected = {
      issuer: env.GOOGLE_PLAY_CLIENT_EMAIL,
      audience: 'https://oauth2.googleapis.com/token',
      requiredClaims: ['iat', 'exp'],
    };
    const assertion = await jwtVerify(body.get('assertion'), serviceKey.publicKey, expected).catch(() => null);
    const granted =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return granted
      ? { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' }
      : reply.code(400).send({ error: 'invalid_grant' });
  });

  const base = `/androidpublisher/v3/applications/${packageName}/purchases`;
  const signedIn = {
    onRequest: async ({ headers }, reply) =>
      headers.authorization === `Bearer ${accessToken}` ? undefined : refuse(reply, 401, 'authError'),
  };

  http.get(`${base}/productsv2/tokens/:token`, signedIn, async ({ params }, reply) => {
    return purchases.get(params.token) ?? refuse(reply, 404, 'purchaseTokenNotFound');
  });

  http.post(`${base}/products/:productId/tokens/:call`, signedIn, async ({ params }, reply) => {
    const item = purchases.get(/^(.+):consume$/.exec(params.call)?.[1])?.productLineItem[0];
    if (item?.productId !== params.productId || item.productOfferDetails.consumptionState === CONSUMED)
      return refuse(reply, 400, 'invalid');
    item.productOfferDetails.consumptionState = CONSUMED;
    return reply.code(204).send();
  });

  // One to a page, so that paging is exercised.
  http.get(`${base}/voidedpurchases`, signedIn, async ({ query }, reply) => {
    if (Date.now() - Number(query.startTime) > THIRTY_DAYS_MS) return refuse(reply, 400, 'invalid');
    const index = Number(query.token ?? 0);
    if (!voidedTokens[index]) return {};
    const tokenPagination = voidedTokens[index + 1] && { nextPageToken: String(index + 1) };
    return { voidedPurchases: [{ purchaseToken: voidedTokens[index] }], tokenPagination };
  });

  return {
    env,
    voidedTokens,
    /** `record` is the store's own copy: change it to change what the store says from then on. */
    async sell(obfuscatedExternalAccountId, fields = {}) {
      const productId = 'credits_10';
      const record = {
        kind: 'androidpublisher#productPurchaseV2',
        purchaseStateContext: { purchaseState: 'PURCHASED' },
        productLineItem: [{ productId, productOfferDetails: { quantity: 1, consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED' } }],
        obfuscatedExternalAccountId,
        ...fields,
      };
      const proof = `token.${randomUUID()}`;
      purchases.set(proof, record);
      return { record, receipt: { store: 'google_play', productId, proof } };
    },
  };
}
