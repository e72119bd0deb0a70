import { ApiError } from '@analyser/contract/schemas/errors';

const isFrame = (line: string): boolean => line.startsWith('    at ');

/** A copy of `error` with its kind and stack frames, and `code` in place of a message that could quote an ad or a seller. */
export function redact(code: string, error: unknown): Error {
  if (!(error instanceof Error)) return new Error(code);
  const redacted = new Error(`${code} (${error instanceof ApiError ? error.code : error.name})`);
  // The stack opens with the message, whose own lines may look like frames.
  const afterMessage = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  redacted.stack = [String(redacted), ...afterMessage.filter(isFrame)].join('\n');
  return redacted;
}
