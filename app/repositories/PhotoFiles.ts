/** The photos of drafts, kept where a restart does not lose them. */
export interface PhotoFiles {
  /** Takes over a temporary file and gives its size in bytes. */
  keep(photoId: string, temporaryUri: string): Promise<number>;
  uriOf(photoId: string): Promise<string | null>;
  read(photoId: string): Promise<Blob | null>;
  remove(photoId: string): Promise<void>;
  removeAllBut(photoIds: string[]): Promise<void>;
  /** The picker's temporary copies and the images loaded from the server. */
  clearCaches(): Promise<void>;
}
