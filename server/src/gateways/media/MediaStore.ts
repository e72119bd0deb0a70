export interface StoredFile {
  key: string;
  storedAt: Date;
}

/** Keys are `folder/name`, with a folder per user. Removing what is not there succeeds. */
export interface MediaStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(keys: string[]): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Every file, in batches. */
  list(): AsyncIterable<StoredFile[]>;
}
