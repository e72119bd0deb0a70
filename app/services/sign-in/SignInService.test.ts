import { ApiError } from '@analyser/contract/schemas/errors';
import { TestPhone } from '../../tests/TestPhone';
import { SignInService } from './SignInService';

/** The fake has no passkeys, so this server answers with the method that it was shown. */
function setUp(passkeys) {
  const { device, secrets } = new TestPhone();
  device.passkeys = {
    areAvailable: async () => true,
    getLocal: async () => null,
    create: jest.fn(async () => ({ id: 'new' })),
    hide: jest.fn(async () => undefined),
    ...passkeys,
  };
  const api = {
    getServerInfo: async () => ({ passkeyDomain: 'server.test' }),
    createChallenge: async () => ({ challengeId: 'challenge', options: {} }),
    signIn: async ({ proof }) => (proof.credential?.id === 'dead' ? Promise.reject(new ApiError('unknown_passkey')) : proof.method),
  };
  const begin = jest.fn();
  return { begin, secrets, passkeys: device.passkeys, service: new SignInService(api, { begin }, device, device.loggerFor()) };
}

test.each([
  ['a passkey on the device', { getLocal: async () => ({ id: 'known' }) }, 'passkey'],
  ['no passkey yet', {}, 'new_passkey'],
  ['the passkey of a deleted account', { getLocal: async () => ({ id: 'dead' }) }, 'new_passkey'],
  ['no authenticator', { areAvailable: async () => false }, 'device_key'],
  ['nowhere to keep a passkey', { create: async () => null }, 'device_key'],
])('the one button signs in with %s', async (_situation, passkeys, method) => {
  const { service, begin } = setUp(passkeys);
  await service.signIn('automatic');
  expect(begin).toHaveBeenCalledWith(method);
});

test('a cancelled prompt makes no second account', async () => {
  const { service, secrets, passkeys } = setUp({ choose: () => Promise.reject(new Error('UserCancelled')) });
  secrets.set('passkeyUsed', 'yes');
  await expect(service.signIn('automatic')).rejects.toMatchObject({ code: 'passkey_failed' });
  expect(passkeys.create).not.toHaveBeenCalled();
  expect(secrets.has('deviceKey')).toBe(false);
});
