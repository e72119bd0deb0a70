import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpApi } from '@analyser/contract/client/httpApi';
import { isRunning } from '@analyser/contract/rules/reportStates';
import type { Account, SignInProof } from '@analyser/contract/schemas/account';
import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { Api, ApiInput, ApiOutput } from '@analyser/contract/schemas/api';
import type { Locale } from '@analyser/contract/schemas/enums';

type AdFields = Partial<ApiInput<'createAd'>>;

/** A signed-in user, with shortcuts for the steps that most tests and benchmarks start from. */
export interface Buyer {
  api: Api;
  token: string;
  account: Account;
  deviceKey: string;
  submit(fields?: AdFields): Promise<string>;
  settled(adId: string): Promise<AdDetail>;
  analyse(fields?: AdFields): Promise<AdDetail>;
  reassess(adId: string): Promise<AdDetail>;
  buyThirtyCredits(): Promise<ApiOutput<'createPurchase'>>;
  upload(bytes: Buffer): Promise<ApiOutput<'uploadImage'>>;
  ledgerReasons(): Promise<string[]>;
}

interface Identity {
  deviceKey?: string;
  proof?: SignInProof;
  locale?: Locale;
}

const PATIENCE_MS = 120_000;

export const PHONE_AD = 'iPhone 13 128 Go\n320 €\nTrès bon état, batterie 89 %, vendu avec sa boîte et sa facture.';

export const newLink = () => `https://www.leboncoin.fr/ad/telephones_objets_connectes/${randomInt(2e9, 3e9)}`;

export const once = () => ({ idempotencyKey: randomUUID() });

/** The app gives up after 20 s, which a busy machine can take to answer a burst of requests. */
const patientFetch: typeof fetch = (url, init) => fetch(url, { ...init, signal: AbortSignal.timeout(PATIENCE_MS) });

export const connect = (baseUrl: string, token: string | null) => createHttpApi({ baseUrl, getToken: () => token, fetch: patientFetch });

/** The first truthy result of `check`. */
export async function eventually<Result>(check: () => Result | false | Promise<Result | false>, patienceMs = PATIENCE_MS) {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline; await sleep(25)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Never became true: ${check}`);
}

/** What each call ended with: 'ok' or its error code. */
export const outcomesOf = (calls: Promise<unknown>[]) =>
  Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        error => error.code ?? error.name
      )
    )
  );

export async function signIn(
  baseUrl: string,
  { deviceKey = randomBytes(32).toString('hex'), proof = { method: 'device_key', deviceKey }, locale = 'en' }: Identity = {}
): Promise<Buyer> {
  const { token, account } = await connect(baseUrl, null).signIn({ proof, locale });
  const api = connect(baseUrl, token);

  const settled = (adId: string) =>
    eventually(async () => {
      const { detail } = await api.getAd({ adId });
      return !isRunning(detail.ad.latestStatus) && detail;
    });
  const submit = async (fields: AdFields = {}) =>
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
