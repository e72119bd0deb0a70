import * as picker from 'expo-image-picker';
import { TestPhone } from '../../tests/TestPhone';
import { devicePhotoSource } from './devicePhotoSource';

jest.mock('expo-image-picker');

let phone, photos;

beforeEach(async () => {
  jest.clearAllMocks();
  phone = new TestPhone();
  phone.device.photoSource = devicePhotoSource;
  ({ photos } = await phone.signedIn());
});

test('a denied camera is not launched', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(photos.pick('camera', 6)).rejects.toMatchObject({ code: 'camera_denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library is limited to the room left, and never to 0, which means no limit', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(photos.pick('library', 0)).rejects.toMatchObject({ code: 'too_many_photos' });
  expect(await photos.pick('library', 2)).toEqual([]);
  expect(picker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 2 }]]);
});

test('a signed address is renewed once it has expired or been refused', async () => {
  const image = await phone.api.uploadImage({ file: { size: 1 } });
  const first = `https://server.test${image.url}`;
  expect(await photos.signedUri(image, false)).toBe(first);
  expect(await photos.signedUri(image, true)).not.toBe(first);
  jest.setSystemTime(new Date(image.expiresAt));
  expect(await photos.signedUri(image, false)).not.toBe(first);
});
