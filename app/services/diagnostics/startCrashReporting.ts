import type * as Firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import type { CrashReporter } from './createLogger';
import { redact } from './redact';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: { allRejections: boolean; onUnhandled: (id: number, reason: unknown) => void }): void;
};

/** Null in a build without Firebase's files. Crashlytics queues reports on disk, so nothing here waits for the network. */
export function startCrashReporting(): CrashReporter | null {
  if (!Constants.expoConfig?.extra?.crashReports) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Other builds do not link Firebase, so they must not load it.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Firebase;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return null;
  const report: CrashReporter = error => recordError(crashlytics, error);

  // getCrashlytics() has just installed a handler that sends uncaught errors whole. This one goes in front of it.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => sendUncaught(redact('uncaught_error', error), isFatal));
  // Crashlytics only watches the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => report(redact('unhandled_rejection', reason)),
  });
  return report;
}
