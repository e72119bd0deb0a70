import { useServices } from '../contexts/ServicesProvider';
import type { SignInRoute } from '../services/sign-in/SignInService';
import { deviceRefusalOf } from '../utils/errors';
import { useAction, type Action } from './useAction';

export function useSignIn(): Action<[SignInRoute]> & { hasPasskeyFailed: boolean } {
  const { signIn } = useServices();
  const action = useAction((route: SignInRoute) => signIn.signIn(route));
  return { ...action, hasPasskeyFailed: deviceRefusalOf(action.cause) === 'passkey_failed' };
}
