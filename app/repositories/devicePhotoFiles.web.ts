import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './PhotoFiles';

const photos = createStore('draft-photos', 'photos');
const objectUrls = new Map<string, string>();

async function read(photoId: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(photoId, photos);
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

function release(photoId: string): void {
  URL.revokeObjectURL(objectUrls.get(photoId) ?? '');
  objectUrls.delete(photoId);
}

async function remove(photoId: string): Promise<void> {
  release(photoId);
  await del(photoId, photos);
}

export const devicePhotoFiles: PhotoFiles = {
  read,
  remove,
  async keep(photoId, temporaryUri) {
    // Bytes, because Safari's private windows refuse to store a Blob.
    const bytes = await (await fetch(temporaryUri)).arrayBuffer();
    await set(photoId, bytes, photos);
    objectUrls.set(photoId, temporaryUri);
    return bytes.byteLength;
  },
  async uriOf(photoId) {
    const blob = objectUrls.has(photoId) ? null : await read(photoId);
    if (blob) objectUrls.set(photoId, URL.createObjectURL(blob));
    return objectUrls.get(photoId) ?? null;
  },
  async removeAllBut(photoIds) {
    const stored = await keys<string>(photos);
    await Promise.all(stored.filter(photoId => !photoIds.includes(photoId)).map(remove));
  },
  clearCaches: async () => [...objectUrls.keys()].forEach(release),
};
