import { FakeBackend } from '@analyser/contract/fake/FakeBackend';
import { randomBytes } from 'node:crypto';
import { createServices } from '../services/createServices';
import { startServices } from '../services/startServices';

export const PHONE_LINK = 'https://www.leboncoin.fr/ad/telephones/1000000001';
export const CAR_LINK = 'https://www.leboncoin.fr/ad/voitures/1000000002';

const randomHex = bytes => randomBytes(bytes).toString('hex');
const running = [];

afterEach(() => running.splice(0).forEach(stop => stop()));

/** A device in memory, connected to the contract's fake. What it stores outlives a launch. */
export class TestPhone {
  storage = new Map();
  secrets = new Map();
  /** Sizes in bytes, by photo id. */
  photos = new Map();
  /** Replaces calls to the backend; each is given the real call. */
  intercept = {};
  clipboard = '';
  isOnline = true;

  constructor(backend = new FakeBackend()) {
    const { storage, secrets, photos } = this;
    this.backend = backend;
    this.device = {
      serverUrl: 'https://server.test',
      locale: 'en',
      connect: getToken =>
        new Proxy(backend.connect(getToken), {
          get: (api, name) => input => (this.intercept[name] ?? (send => send()))(() => api[name](input)),
        }),
      storage: {
        get: async key => storage.get(key) ?? null,
        set: async entries => entries.forEach(([key, value]) => storage.set(key, value)),
        remove: async keys => keys.forEach(key => storage.delete(key)),
        keys: async () => [...storage.keys()],
      },
      secrets: {
        get: async name => secrets.get(name) ?? null,
        set: async (name, value) => secrets.set(name, value),
        remove: async name => secrets.delete(name),
      },
      photoFiles: {
        keep: async (id, uri) => photos.set(id, uri.includes('huge') ? 11_000_000 : 1_000).get(id),
        uriOf: async id => `file:///${id}.jpg`,
        read: async id => (photos.has(id) ? { size: photos.get(id) } : null),
        remove: async id => photos.delete(id),
        removeAllBut: async ids => photos.forEach((_size, id) => ids.includes(id) || photos.delete(id)),
        clearCaches: jest.fn(async () => undefined),
      },
      photoSource: { pick: jest.fn(async () => ['a.jpg', 'b.jpg']), compress: jest.fn(async uri => uri) },
      passkeys: { areAvailable: async () => false },
      storeBillings: [],
      watchNetwork: onChange => {
        this.onNetworkChange = onChange;
        onChange(this.isOnline);
        return () => undefined;
      },
      clipboard: { read: async () => this.clipboard, write: async text => (this.clipboard = text) },
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(),
      loggerFor: () => ({ info: jest.fn(), warn: jest.fn(), error: jest.fn() }),
      randomHex,
      newId: () => randomHex(16),
      now: () => Date.now(),
    };
  }

  /** The backend as this phone's user, bypassing the app. */
  get api() {
    return this.backend.connect(() => this.secrets.get('token') ?? null);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.onNetworkChange?.(isOnline);
  }

  /** A cold start of the services, with no screen. */
  async launch() {
    this.stop?.();
    const app = createServices(this.device);
    this.stop = startServices(app);
    running.push(this.stop);
    await settle();
    return app;
  }

  async signedIn() {
    const app = await this.launch();
    await app.signIn.signIn('automatic');
    await settle();
    return app;
  }
}

export const settle = () => jest.advanceTimersByTimeAsync(500);

export async function analyse(app, link = PHONE_LINK) {
  app.drafts.edit('new', { link });
  const adId = await app.ads.create(link, 'pickup');
  await settle();
  return adId;
}

export async function spendAllCredits(app) {
  for (let id = 1; app.stores.account.getState().account.credits > 0; id++) await analyse(app, `https://www.vinted.fr/items/${id}`);
}
