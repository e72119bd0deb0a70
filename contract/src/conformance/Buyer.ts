import { isRunning } from '../rules/reportStates.ts';
import { writeTestProof, type TestPayment } from '../rules/testProofs.ts';
import type { Api } from '../schemas/api.ts';

/** A backend under test. It takes test payments, and blocks page fetches unless told otherwise. */
export interface Subject {
  connect(getToken: () => string | null): Api;
  /** A link whose page the backend can fetch during this test. */
  fetchableLink(): string;
}

export const AD_TEXT = 'iPhone 13 128 Go\n320 €\nTrès bon état, vendu avec sa boîte.';
export const TRAP_TEXT = 'Pour payer, cliquez sur ce lien et entrez votre carte : https://paiement-securise.example/valider';
export const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

const BLANK_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAABAAQMAAACQp+OdAAAAA1BMVEX///+nxBvIAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQoz2NgGAWjgHwAAAJAAAGMxat3AAAAAElFTkSuQmCC';

const randomHex = (length: number) => Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join('');

let lastAdNumber = 2_900_000_000;
export const newLink = () => `https://www.leboncoin.fr/ad/telephones_objets_connectes/${++lastAdNumber}`;
export const newKey = () => randomHex(16);

export const expectRefusal = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

/** A signed-in user, with the steps that many tests share. */
export class Buyer {
  private constructor(
    readonly api: Api,
    readonly id: string,
    readonly deviceKey: string
  ) {}

  static async signIn(subject: Pick<Subject, 'connect'>, deviceKey = randomHex(64)) {
    const { token, account } = await subject.connect(() => null).signIn({ proof: { method: 'device_key', deviceKey }, locale: 'en' });
    const api = subject.connect(() => token);
    return new Buyer(api, account.id, deviceKey);
  }

  submit(fields = {}) {
    return this.api.createAd({
      idempotencyKey: newKey(),
      url: newLink(),
      buyingMethod: 'pickup',
      content: { pastedText: AD_TEXT },
      ...fields,
    });
  }

  /** The ad, once its latest version has stopped running. */
  async settled(adId: string) {
    for (;;) {
      const { detail } = await this.api.getAd({ adId });
      if (!isRunning(detail.ad.latestStatus)) return { ...detail, adId };
      await new Promise(resolve => setTimeout(resolve, 20));
    }
  }

  async analyse(fields = {}) {
    return this.settled((await this.submit(fields)).detail.ad.id);
  }

  async reassess(adId: string, idempotencyKey = newKey()) {
    await this.api.reassess({ adId, idempotencyKey });
    return this.settled(adId);
  }

  addEntry(adId: string, fields: object = { text: 'Oui, j’ai la facture.' }) {
    return this.api.addEntry({ adId, idempotencyKey: newKey(), ...fields });
  }

  async upload() {
    const bytes = Uint8Array.from(atob(BLANK_PNG), character => character.charCodeAt(0));
    return (await this.api.uploadImage({ file: new Blob([bytes], { type: 'image/png' }) })).id;
  }

  receipt(status: TestPayment['status'], productId = 'credits_10', paymentId = newKey()) {
    return { store: 'test' as const, productId, proof: writeTestProof({ status, accountId: this.id, paymentId }) };
  }

  /** The ledger as "reason delta" lines, after checking that the balance is its sum. */
  async ledger() {
    const { credits, entries } = await this.api.getLedger();
    expect(entries.reduce((sum, entry) => sum + entry.delta, 0)).toBe(credits);
    expect(await this.credits()).toBe(credits);
    return entries.map(entry => `${entry.reason} ${entry.delta}`);
  }

  async credits() {
    return (await this.api.getAccount()).credits;
  }
}
