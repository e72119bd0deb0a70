export type PhotoOrigin = 'camera' | 'library';

export interface PhotoSource {
  /** Gives no address when the buyer cancels, and throws a `DeviceError` when access is denied. */
  pick(origin: PhotoOrigin, limit: number): Promise<string[]>;
  /** Gives a temporary JPEG no longer than `longSide`. */
  compress(uri: string, longSide: number): Promise<string>;
}
