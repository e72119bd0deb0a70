import { LIMITS } from '@analyser/contract/rules/limits';
import { ApiError, ERROR_STATUS, type ErrorCode } from '@analyser/contract/schemas/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isOutage, lostItsOwner } from '../db/databaseErrors.ts';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is malformed.',
  unsupported_site: 'Unsupported site',
  unauthorized: 'Sign in first.',
  token_expired: 'The token has expired. Sign in again.',
  sign_in_failed: 'Sign-in failed, try again',
  unknown_passkey: 'No account has this passkey.',
  no_credits: 'No credits left.',
  forbidden: 'This request is not allowed.',
  not_found: 'Not found.',
  duplicate_ad: 'This ad is already in your history.',
  analysis_running: 'An analysis of this ad is already running.',
  nothing_new: 'Nothing has changed since the latest version.',
  content_needed: 'The page could not be fetched. Supply its text or screenshots.',
  too_many_entries: `An ad holds at most ${LIMITS.entriesPerAd} seller entries.`,
  too_large: 'The request is too large.',
  image_too_large: 'The image is too large.',
  unsupported_image: 'This image format is not supported.',
  corrupt_image: 'The image could not be decoded.',
  nothing_readable: 'Nothing readable was found in the text or screenshots.',
  receipt_refused: 'The receipt was refused.',
  rate_limited: 'Too many requests. Try again later.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The server is unavailable for the moment. Try again.',
  purchases_unavailable: 'Purchases are unavailable on this server.',
  store_unreachable: 'The store could not be reached. Send the receipt again later.',
};

const OPERATOR_FAULTS = new Set<ErrorCode>(['internal', 'unavailable', 'store_unreachable']);

/** Only messages that we wrote, or that a schema did, are passed on: others can quote the request. */
function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation
      .slice(0, 3)
      .map(issue => `${issue.instancePath.slice(1) || error.validationContext}: ${issue.message}`);
    return new ApiError('invalid_request', { message: problems.join('; ') });
  }
  if (error.statusCode === ERROR_STATUS.too_large) return new ApiError('too_large');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request');
  if (lostItsOwner(error)) return new ApiError('not_found');
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = toApiError(error);
  if (OPERATOR_FAULTS.has(code)) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  void reply
    .status(ERROR_STATUS[code])
    .type('application/json')
    .send({ code, message: MESSAGES[code], ...details });
}

export const errors = fastifyPlugin(async app => {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
});
