import { isNativeError } from 'node:util/types';
import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorTrace {
  type: string;
  code?: string;
  frames: string[];
  cause?: ErrorTrace;
}

/** Messages quote their input (Drizzle's holds every parameter), so only the kind of error and its place are kept. */
function traceOf(thrown: unknown): ErrorTrace {
  const { name = 'Error', message = '', stack = '', code, cause } = Object(thrown) as Partial<NodeJS.ErrnoException>;
  const messageAt = stack.indexOf(message);
  const frames = messageAt < 0 ? [] : stack.slice(messageAt + message.length).split('\n');
  return { type: name, code, frames: frames.slice(1).map(frame => frame.trim()), cause: cause ? traceOf(cause) : undefined };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: traceOf, req: () => undefined, res: () => undefined },
      hooks: {
        // Pino and Fastify both fall back on an error's message as the line's own.
        logMethod(args, write) {
          const [fields, text] = args;
          const err = isNativeError(fields) ? fields : (Object(fields) as { err?: Error }).err;
          if (err && (text === undefined || text === err.message)) write.call(this, { err }, 'error');
          else write.apply(this, args);
        },
      },
    },
    destination
  );
}
