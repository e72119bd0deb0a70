import { Authenticator } from '../support/Authenticator.ts';
import { connect } from '../support/buyer.ts';
import { useServer } from '../support/testServer.ts';

const DAY = 24 * 3600_000;

const server = useServer();

const signInWith = async proof => server.api.signIn({ proof: await proof, locale: 'fr' });
const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });

describe('with a passkey', () => {
  let passkey, access;
  beforeEach(async () => {
    passkey = new Authenticator(server.url);
    access = await signInWith(passkey.register(server.api));
  });

  it('signs up once, then finds the same account', async () => {
    expect(access.account).toMatchObject({ signInMethod: 'passkey', credits: 3, locale: 'fr' });
    expect((await signInWith(passkey.assert(server.api))).account).toEqual(access.account);
  });

  it('refuses an answer that is replayed or late', async () => {
    const [replayed, late] = [await passkey.assert(server.api), await passkey.assert(server.api)];
    await signInWith(replayed);
    await expectRefusal(signInWith(replayed), 'sign_in_failed');
    server.advanceClock(6 * 60_000);
    await expectRefusal(signInWith(late), 'sign_in_failed');
  });

  it('refuses an answer given to another site', async () => {
    passkey.origin = 'https://look-alike.example';
    await expectRefusal(signInWith(passkey.assert(server.api)), 'sign_in_failed');
  });

  it.each(['assert', 'register'])('lets no other key %s under the same credential id', async ceremony => {
    const impostor = Object.assign(new Authenticator(server.url), { id: passkey.id });
    await expectRefusal(signInWith(impostor[ceremony](server.api)), 'sign_in_failed');
  });

  it.each(['assert', 'register'])('refuses to %s with a malformed credential', async ceremony => {
    await expectRefusal(signInWith({ ...(await passkey[ceremony](server.api)), credential: { response: 7 } }), 'sign_in_failed');
  });

  it('deletes the account on the passkey alone, which is then unknown', async () => {
    await server.api.requestDeletion({ proof: await passkey.assert(server.api) });

    await expectRefusal(connect(server.url, access.token).getAccount(), 'unauthorized');
    await expectRefusal(signInWith(passkey.assert(server.api)), 'unknown_passkey');
  });
});

it('offers passkeys on localhost, and not on an address', async () => {
  expect(await server.api.getServerInfo()).toEqual({ passkeyDomain: 'localhost' });
  expect(await connect(server.url.replace('localhost', '127.0.0.1'), null).getServerInfo()).toEqual({ passkeyDomain: null });
});

it('stores neither the token nor the device key', async () => {
  const { token, deviceKey, account } = await server.signIn();
  const stored = JSON.stringify(await server.query`select * from users join tokens on user_id = id where id = ${account.id}`);

  expect([account.id, token, deviceKey].map(text => stored.includes(text))).toEqual([true, false, false]);
});

it('takes a deletion code as people type it, and never an empty one', async () => {
  const buyer = await server.signIn();
  const request = code => server.api.requestDeletion({ proof: { method: 'deletion_code', code } });

  await request(` ${buyer.account.deletionCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `);

  await expectRefusal(buyer.api.getAccount(), 'unauthorized');
  await expectRefusal(request('--'), 'not_found');
});

it('tells an expired token from one whose account is gone', async () => {
  const phone = await server.signIn();
  server.advanceClock(91 * DAY);
  await server.backend.services.upkeep.run();
  await expectRefusal(phone.api.getAccount(), 'token_expired');

  await (await server.signIn({ deviceKey: phone.deviceKey })).api.deleteAccount();
  await expectRefusal(phone.api.getAccount(), 'unauthorized');
});
