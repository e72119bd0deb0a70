import { ApiError, type ErrorCode } from '@analyser/contract/schemas/errors';

/** The code with which the server refused a call, if that is what happened. */
export const refusalOf = (error: unknown): ErrorCode | null => (error instanceof ApiError ? error.code : null);

export type DeviceErrorCode =
  'too_many_photos' | 'corrupt_image' | 'image_too_large' | 'camera_denied' | 'library_denied' | 'passkey_failed' | 'deletion_unconfirmed';

/** A refusal that comes from the device and not from the server. */
export class DeviceError extends Error {
  constructor(readonly code: DeviceErrorCode) {
    super(code);
    this.name = 'DeviceError';
  }
}

export const deviceRefusalOf = (error: unknown): DeviceErrorCode | null => (error instanceof DeviceError ? error.code : null);
