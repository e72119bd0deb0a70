import { PATHS } from '../../server/src/paths.ts';
import { connect } from '../../server/tests/support/buyer.ts';
import { useMarketplace } from '../../server/tests/support/marketplaceStandIn.ts';
import { useServer } from '../../server/tests/support/testServer.ts';
import { launchChromium, Phone } from './Phone.ts';

/** The real server with the web build, a marketplace on loopback and Chromium. An uncaught error in a page fails its test. */
export function useApp(env = {}) {
  const marketplace = useMarketplace();
  const server = useServer(() => ({ ...marketplace.env(), WEB_DIR: process.env.WEB_DIR ?? PATHS.builtApp, ...env }));
  const pageErrors = [];
  let browser;
  beforeAll(async () => (browser = await launchChromium()));
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser?.close());

  async function newPhone(options = {}) {
    const phone = await Phone.open(browser, server.url, options);
    phone.page.on('pageerror', error => pageErrors.push(error.stack));
    return phone;
  }

  async function signedInPhone(options = {}) {
    const phone = await newPhone(options);
    const access = phone.page.waitForResponse(response => response.url().endsWith('/api/tokens') && response.ok());
    await phone.signIn();
    const { token, account } = await (await access).json();
    return { phone, token, account, api: connect(server.url, token) };
  }

  return { server, marketplace, newPhone, signedInPhone };
}

export const BOTH_SIGN_INS = [
  ['a device key', { passkeys: false }],
  ['a passkey', { passkeys: true }],
];

/** What the server holds on the user's newest ad. */
export async function newestAd(api) {
  const { ads } = await api.listAds({});
  return (await api.getAd({ adId: ads[0].id })).detail;
}
