import type { CrashReporter } from './createLogger';

/** Crashlytics has no web version. */
export const startCrashReporting = (): CrashReporter | null => null;
