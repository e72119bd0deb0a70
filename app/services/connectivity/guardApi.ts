import type { Api } from '@analyser/contract/schemas/api';
import { ENDPOINTS, type EndpointName } from '@analyser/contract/schemas/endpoints';
import { ApiError, ConnectionError } from '@analyser/contract/schemas/errors';
import type { Stores } from '../../stores/createStores';
import { refusalOf } from '../../utils/errors';

type Call = (input: unknown) => Promise<unknown>;

/**
 * What holds for every call: offline it is refused at once; a dead token ends the sign-in;
 * and a reply that outlives its sign-in is dropped, so that nothing returns to a wiped device.
 */
export function guardApi(
  api: Api,
  stores: Pick<Stores, 'account' | 'device'>,
  onTokenRefused: (code: 'unauthorized' | 'token_expired') => Promise<void>
): Api {
  const guard =
    (name: EndpointName): Call =>
    async input => {
      if (!stores.device.getState().isOnline) throw new ConnectionError();
      const { token } = stores.account.getState();
      if (!token && !('open' in ENDPOINTS[name])) throw new ApiError('unauthorized');
      const isSameSignIn = (): boolean => stores.account.getState().token === token;
      const reply = await (api[name] as Call)(input).catch(async (error: unknown) => {
        const code = refusalOf(error);
        if (token && isSameSignIn() && (code === 'unauthorized' || code === 'token_expired')) await onTokenRefused(code);
        throw error;
      });
      if (!isSameSignIn()) throw new ApiError('unauthorized');
      return reply;
    };
  return Object.fromEntries((Object.keys(ENDPOINTS) as EndpointName[]).map(name => [name, guard(name)])) as Api;
}
