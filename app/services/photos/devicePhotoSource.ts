import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync, type ImagePickerResult } from 'expo-image-picker';
import { DeviceError } from '../../utils/errors';
import type { PhotoSource } from './PhotoSource';

/** High enough to keep small print readable. */
const JPEG_QUALITY = 0.85;

async function takePhoto(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new DeviceError('camera_denied');
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** The system's picker needs no permission, so none is asked for; a device policy can still refuse it. */
function choosePhotos(selectionLimit: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, orderedSelection: true, selectionLimit }).catch(
    (error: { code?: string }) => {
      throw new DeviceError(error.code?.includes('PERMISSION') ? 'library_denied' : 'corrupt_image');
    }
  );
}

export const devicePhotoSource: PhotoSource = {
  async pick(origin, limit) {
    const { assets } = await (origin === 'camera' ? takePhoto() : choosePhotos(limit));
    return assets?.map(asset => asset.uri) ?? [];
  },

  async compress(uri, longSide) {
    // The picker may report a size of 0, so the decoded image is measured.
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > longSide) {
      image = await context.resize(image.width > image.height ? { width: longSide } : { height: longSide }).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  },
};
