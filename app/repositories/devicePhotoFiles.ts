import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoFiles } from './PhotoFiles';

const folder = (): Directory => new Directory(Paths.document, 'draft-photos');
const nameOf = (photoId: string): string => `${photoId}.jpg`;
const fileOf = (photoId: string): File => new File(folder(), nameOf(photoId));

function existing(photoId: string): File | null {
  const file = fileOf(photoId);
  return file.exists ? file : null;
}

/** The picker and the resizer each have a folder; images shared to the app are copied loose. */
const isTemporaryPhoto = (item: File | Directory): boolean =>
  item instanceof File ? /\.(jpe?g|png|webp|heic|gif)$/i.test(item.name) : ['ImagePicker', 'ImageManipulator'].includes(item.name);

export const devicePhotoFiles: PhotoFiles = {
  async keep(photoId, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(fileOf(photoId));
    return fileOf(photoId).size;
  },
  uriOf: async photoId => existing(photoId)?.uri ?? null,
  read: async photoId => existing(photoId),
  remove: async photoId => existing(photoId)?.delete(),
  async removeAllBut(photoIds) {
    const kept = photoIds.map(nameOf);
    for (const file of folder().exists ? folder().list() : []) if (!kept.includes(file.name)) file.delete();
  },
  async clearCaches() {
    const places = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
    for (const item of places.flatMap(place => place.list()).filter(isTemporaryPhoto)) item.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
