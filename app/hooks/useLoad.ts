import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useErrorText } from './useErrorText';

export interface Loaded<Value> {
  /** The last value stays while the next one loads. */
  value: Value | undefined;
  isLoading: boolean;
  error: string | null;
  reload: () => void;
}

interface Outcome<Value> {
  load: () => Promise<Value>;
  value?: Value;
  cause?: unknown;
}

/** Runs `load` whenever it changes or the connection does. A delay lets typing settle first. */
export function useLoad<Value>(load: () => Promise<Value>, delayMs = 0): Loaded<Value> {
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (result: Omit<Outcome<Value>, 'load'>): void => {
      if (isCurrent) setOutcome({ load, ...result });
    };
    const timer = setTimeout(
      () =>
        load().then(
          value => settle({ value }),
          (cause: unknown) => settle({ cause })
        ),
      delayMs
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [load, delayMs, attempt, isOnline]);

  const isLoading = outcome?.load !== load;
  const reload = (): void => {
    setOutcome(null);
    setAttempt(attempt + 1);
  };
  return { value: outcome?.value, isLoading, error: !isLoading && outcome.cause ? errorText(outcome.cause) : null, reload };
}
