import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { MediaStore, StoredFile } from './MediaStore.ts';

export interface S3Location {
  endpoint: string | undefined;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
  bucket: string;
  root: string;
}

const MAX_KEYS_PER_DELETE = 1_000;

export class S3MediaStore implements MediaStore {
  private readonly client: S3;
  private readonly bucket: string;
  private readonly prefix: string;

  constructor({ bucket, root, ...connection }: S3Location) {
    this.client = new S3({
      ...connection,
      forcePathStyle: true,
      // Many compatible stores refuse the checksums that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: 5_000, socketTimeout: 30_000 },
    });
    this.bucket = bucket;
    this.prefix = `${root}/`;
  }

  async put(key: string, jpeg: Buffer): Promise<void> {
    await this.client.putObject({ Bucket: this.bucket, Key: this.prefix + key, Body: jpeg, ContentType: 'image/jpeg' });
  }

  async get(key: string): Promise<Buffer | null> {
    try {
      const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: this.prefix + key });
      return Body ? Buffer.from(await Body.transformToByteArray()) : null;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(keys: string[]): Promise<void> {
    for (let start = 0; start < keys.length; start += MAX_KEYS_PER_DELETE) {
      const batch = keys.slice(start, start + MAX_KEYS_PER_DELETE).map(key => ({ Key: this.prefix + key }));
      const { Errors } = await this.client.deleteObjects({ Bucket: this.bucket, Delete: { Objects: batch, Quiet: true } });
      // The call answers 200 even when some of its deletions fail.
      if (Errors?.length) throw new Error(`The store kept ${Errors.length} objects`);
    }
  }

  async removeFolder(folder: string): Promise<void> {
    for await (const files of this.list(`${folder}/`)) await this.remove(files.map(file => file.key));
  }

  async *list(under = ''): AsyncIterable<StoredFile[]> {
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket, Prefix: this.prefix + under });
    for await (const { Contents = [] } of pages) {
      yield Contents.flatMap(({ Key, LastModified }) =>
        Key && LastModified ? [{ key: Key.slice(this.prefix.length), storedAt: LastModified }] : []
      );
    }
  }
}
