import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { getAssetInfoAsync, requestPermissionsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { phonePhotoLibrary } from './phone-photo-library';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ md5: '9e107d9d' })) }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getAssetInfoAsync: jest.fn(),
}));

const uri = 'file:///cache/ImagePicker/1.jpeg';
const picked = (asset = {}) => ({
  canceled: false,
  assets: [{ uri, type: 'image', assetId: null, exif: null, ...asset }],
});

it('gives nothing when the picker is closed, or nothing was left pending', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getPendingResultAsync.mockResolvedValue(null);
  expect(await phonePhotoLibrary.pick(5)).toEqual([]);
  expect(await phonePhotoLibrary.recoverPicked()).toEqual([]);
});

it('recovers a pick, or its failure, after Android ended the app', async () => {
  getPendingResultAsync.mockResolvedValueOnce(picked());
  expect(await phonePhotoLibrary.recoverPicked()).toEqual([
    { uri, exif: {}, contentHash: '9e107d9d' },
  ]);
  getPendingResultAsync.mockResolvedValueOnce({ code: 'E_CAN_NOT_SAVE', message: 'ENOSPC' });
  await expect(phonePhotoLibrary.recoverPicked()).rejects.toThrow('ENOSPC');
});

it('does not offer withheld GPS from Android 13, where it needs READ_MEDIA_IMAGES', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  launchImageLibraryAsync.mockResolvedValue(picked({ assetId: '1000000034' }));
  expect(await phonePhotoLibrary.pick(5)).toEqual([{ uri, exif: {}, contentHash: '9e107d9d' }]);
});

it('asks for the library only on Android, and only when told to read withheld GPS', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
  launchImageLibraryAsync.mockResolvedValue(picked({ assetId: '1000000034' }));
  getAssetInfoAsync.mockResolvedValue({ location: { latitude: 22.25, longitude: 113.85 } });
  const [photo] = await phonePhotoLibrary.pick(5);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject(
    Platform.select({ ios: { selectionLimit: 5 }, android: { legacy: true } }),
  );
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await photo.readWithheldGps?.()).toEqual(
    Platform.select({ android: { lat: 22.25, lng: 113.85 } }),
  );
});
