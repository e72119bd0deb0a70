import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesProvider';
import { refusalOf } from '../utils/errors';
import { isExpected, useErrorText } from './useErrorText';
import { useToast } from './useToast';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects, and ignores a second tap while the first is under way. */
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, in the buyer's language. */
  error: string | null;
  cause: unknown;
  reset: () => void;
}

/** Something that the buyer sets off. An empty balance opens Credits; a failure with no place on the screen can be a toast. */
export function useAction<Args extends unknown[]>(perform: (...args: Args) => Promise<unknown>, { toastError = false } = {}): Action<Args> {
  const { logger } = useServices();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const toast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [cause, setCause] = useState<unknown>(null);

  const run = async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setCause(null);
    try {
      await perform(...args);
    } catch (error) {
      if (!isExpected(error)) logger.error('action_failed', error);
      if (refusalOf(error) === 'no_credits') navigation.navigate('Credits', { reason: 'empty' });
      else if (toastError) toast('danger', errorText(error));
      else setCause(error);
    }
    isRunning.current = false;
    setBusy(false);
  };

  return { run, isBusy, cause, error: cause ? errorText(cause) : null, reset: () => setCause(null) };
}
