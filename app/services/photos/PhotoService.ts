import { LIMITS } from '@analyser/contract/rules/limits';
import type { Api } from '@analyser/contract/schemas/api';
import type { StoredImage } from '@analyser/contract/schemas/entry';
import type { PhotoFiles } from '../../repositories/PhotoFiles';
import { DeviceError } from '../../utils/errors';
import type { Logger } from '../diagnostics/createLogger';
import type { PhotoOrigin, PhotoSource } from './PhotoSource';

export interface UploadProgress {
  done: number;
  total: number;
}

export type UploadListener = (progress: UploadProgress) => void;

interface PhotoDevice {
  photoSource: PhotoSource;
  photoFiles: PhotoFiles;
  serverUrl: string;
  newId: () => string;
  now: () => number;
}

/** Well inside the day after which the server erases an upload that nothing has taken. */
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

/** Photos from the picker to the server, and back as signed addresses. */
export class PhotoService {
  private readonly uploads = new Map<string, { image: Promise<StoredImage>; startedAt: number }>();

  constructor(
    private readonly api: Api,
    private readonly device: PhotoDevice,
    private readonly logger: Logger
  ) {}

  async pick(origin: PhotoOrigin, room: number): Promise<string[]> {
    if (room <= 0) throw new DeviceError('too_many_photos');
    return this.device.photoSource.pick(origin, room);
  }

  /** Compresses a picked image, keeps it on the device and gives its photo id. */
  async keep(uri: string): Promise<string> {
    const { photoSource, photoFiles, newId } = this.device;
    const compressed = await photoSource.compress(uri, LIMITS.imageLongSide).catch(() => {
      throw new DeviceError('corrupt_image');
    });
    const photoId = newId();
    if ((await photoFiles.keep(photoId, compressed)) <= LIMITS.imageBytes) return photoId;
    this.remove(photoId);
    throw new DeviceError('image_too_large');
  }

  localUri(photoId: string): Promise<string | null> {
    return this.device.photoFiles.uriOf(photoId);
  }

  /** An expired address is asked for again, as is one that the server has just refused. */
  async signedUri(image: StoredImage, wasRefused: boolean): Promise<string> {
    const isUsable = !wasRefused && Date.parse(image.expiresAt) > this.device.now();
    const { url } = isUsable ? image : await this.api.getImage({ imageId: image.id });
    return this.device.serverUrl + url;
  }

  /** Gives the server's image ids. A photo is sent once, however many previews and tries use it. */
  upload(photoIds: string[], onProgress?: UploadListener): Promise<string[]> {
    const total = photoIds.length;
    let done = 0;
    if (total > 0) onProgress?.({ done, total });
    return Promise.all(
      photoIds.map(async photoId => {
        const { id } = await this.uploadOnce(photoId);
        onProgress?.({ done: ++done, total });
        return id;
      })
    );
  }

  /** Takes an upload back from the server, which would otherwise erase it a day later. */
  withdraw(photoId: string): void {
    const upload = this.uploads.get(photoId);
    upload?.image.then(({ id }) => this.api.discardImage({ imageId: id })).catch(error => this.logger.warn('discard_failed', error));
  }

  remove(photoId: string): void {
    this.uploads.delete(photoId);
    this.device.photoFiles.remove(photoId).catch(error => this.logger.warn('photo_removal_failed', error));
  }

  removeAllBut(photoIds: string[]): Promise<void> {
    this.uploads.clear();
    return this.device.photoFiles.removeAllBut(photoIds);
  }

  private uploadOnce(photoId: string): Promise<StoredImage> {
    const now = this.device.now();
    const earlier = this.uploads.get(photoId);
    if (earlier && now - earlier.startedAt < UPLOAD_REUSE_MS) return earlier.image;
    const image = this.send(photoId);
    this.uploads.set(photoId, { image, startedAt: now });
    image.catch(() => this.uploads.delete(photoId));
    return image;
  }

  private async send(photoId: string): Promise<StoredImage> {
    const file = await this.device.photoFiles.read(photoId);
    if (!file) throw new DeviceError('corrupt_image');
    return this.api.uploadImage({ file });
  }
}
