import { consoleTransport, logger, type transportFunctionType } from 'react-native-logs';
import { redact } from './redact';

/** `code` is a fixed word such as `render_failed`, never anything that a user or a seller wrote. */
export interface Logger {
  info(code: string): void;
  warn(code: string, error?: unknown): void;
  error(code: string, error?: unknown): void;
}

export interface RootLogger extends Logger {
  extend(name: string): Logger;
}

export type CrashReporter = (error: Error) => void;

type Entry = [code: string, error?: unknown];

const redactEntry = (name: string | null | undefined, [code, error]: Entry): Error => redact(name ? `${name}/${code}` : code, error);

/** Writes to the console, and hands errors to `reportCrash`. Neither sees an error's message. */
export function createLogger(reportCrash: CrashReporter | null): RootLogger {
  const crashTransport: transportFunctionType<object> = ({ level, extension, rawMsg }) => {
    if (level.text === 'error') reportCrash?.(redactEntry(extension, rawMsg as Entry));
  };
  return logger.createLogger({
    severity: __DEV__ ? 'info' : 'warn',
    transport: [consoleTransport, crashTransport],
    formatFunc: (level, name, entry: Entry) => `${level}: ${redactEntry(name, entry).message}`,
  });
}
