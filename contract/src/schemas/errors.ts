import { z } from 'zod';
import { idSchema } from './scalars.ts';

export const ERROR_STATUS = {
  invalid_request: 400,
  unsupported_site: 400,
  unauthorized: 401,
  /** The token ran out but its account lives on: the device keeps its drafts. `unauthorized` wipes them. */
  token_expired: 401,
  sign_in_failed: 401,
  unknown_passkey: 401,
  no_credits: 402,
  forbidden: 403,
  not_found: 404,
  duplicate_ad: 409,
  analysis_running: 409,
  nothing_new: 409,
  content_needed: 409,
  too_many_entries: 409,
  too_large: 413,
  image_too_large: 413,
  unsupported_image: 415,
  corrupt_image: 422,
  nothing_readable: 422,
  receipt_refused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  purchases_unavailable: 503,
  store_unreachable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  /** With `duplicate_ad`: the ad that the user already has. */
  adId: idSchema.optional(),
  /** With `unsupported_image`: the format that was recognised. */
  format: z.string().optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Thrown by the server's services, the client and the fake alike. Its message never holds a user's text. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Partial<Omit<ErrorBody, 'code'>>;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    super(details.message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** No answer came, so the request may or may not have reached the server. */
export class ConnectionError extends Error {
  constructor() {
    super('No connection');
    this.name = 'ConnectionError';
  }
}
