import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { appleSigner } from './appleSigner.ts';

/** The App Store Server API's transaction look-up and its signed notifications, as Apple documents them. */
export async function appStore(http, bundleId) {
  const signer = await appleSigner();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const env = {
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'TESTKEY123',
    APP_STORE_PRIVATE_KEY: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    APP_STORE_ROOT_FINGERPRINT: signer.fingerprint,
  };
  const transactions = new Map();

  http.get('/inApps/v1/transactions/:id', async (request, reply) => {
    const expected = { issuer: env.APP_STORE_ISSUER_ID, audience: 'appstoreconnect-v1', requiredClaims: ['iat', 'exp'] };
    const token = await jwtVerify(request.headers.authorization.slice('Bearer '.length), apiKey.publicKey, expected).catch(() => null);
    if (token?.payload.bid !== bundleId || token.protectedHeader.kid !== env.APP_STORE_KEY_ID) return reply.code(401).send();
    const transaction = transactions.get(request.params.id);
    if (!transaction) return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    return { signedTransactionInfo: await signer.sign(transaction) };
  });

  return {
    env,
    signer,
    /** `record` is the store's own copy: change it to change what the store says from then on. */
    async sell(appAccountToken, fields = {}) {
      const record = {
        transactionId: String(randomInt(1e13, 2e13)),
        environment: 'Production',
        bundleId,
        productId: 'credits_10',
        type: 'Consumable',
        quantity: 1,
        price: 3490,
        currency: 'USD',
        appAccountToken,
        ...fields,
      };
      transactions.set(record.transactionId, record);
      return { record, receipt: { store: 'app_store', productId: record.productId, proof: await signer.sign(record) } };
    },
    async notification(notificationType, record, outerSigner = signer) {
      const data = { bundleId, environment: record.environment, signedTransactionInfo: await signer.sign(record) };
      return { signedPayload: await outerSigner.sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data }) };
    },
  };
}
