import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpApi } from '@analyser/contract/client/httpApi';
import { isRunning } from '@analyser/contract/rules/reportStates';

export const PHONE_AD = 'iPhone 13 128 Go\n320 €\nTrès bon état, batterie 89 %, vendu avec sa boîte et sa facture.';

export const newLink = () => `https://www.leboncoin.fr/ad/telephones_objets_connectes/${randomInt(2e9, 3e9)}`;

export const once = () => ({ idempotencyKey: randomUUID() });

export const connect = (baseUrl, token) => createHttpApi({ baseUrl, getToken: () => token, fetch });

/** The first truthy result of `check`. */
export async function eventually(check, patienceMs = 60_000) {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline; await sleep(25)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Never became true: ${check}`);
}

/** What each call ended with: 'ok' or its error code. */
export const outcomesOf = calls =>
  Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        error => error.code ?? error.name
      )
    )
  );

/** A signed-in user, with shortcuts for the steps that most tests start from. */
export async function signIn(
  baseUrl,
  { deviceKey = randomBytes(32).toString('hex'), proof = { method: 'device_key', deviceKey }, locale = 'en' } = {}
) {
  const { token, account } = await connect(baseUrl, null).signIn({ proof, locale });
  const api = connect(baseUrl, token);

  const settled = adId =>
    eventually(async () => {
      const { detail } = await api.getAd({ adId });
      return !isRunning(detail.ad.latestStatus) && detail;
    });
  const submit = async (fields = {}) =>
    (await api.createAd({ ...once(), url: newLink(), buyingMethod: 'pickup', content: { pastedText: PHONE_AD }, ...fields })).detail.ad.id;

  return {
    api,
    token,
    account,
    deviceKey,
    submit,
    settled,
    analyse: async fields => settled(await submit(fields)),
    reassess: adId => api.reassess({ adId, ...once() }).then(() => settled(adId)),
    buyThirtyCredits: () => api.createPurchase({ store: 'test', productId: 'credits_30', proof: `paid:${account.id}:${randomUUID()}` }),
    upload: bytes => api.uploadImage({ file: new Blob([bytes]) }),
    ledgerReasons: async () => (await api.getLedger()).entries.map(entry => entry.reason),
  };
}
