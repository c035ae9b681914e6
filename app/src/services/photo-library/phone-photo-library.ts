import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
// Only the legacy interface asks Android for the original, with its GPS.
import { getAssetInfoAsync, requestPermissionsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { openPicker } from './open-picker';
import type { PhotoLibrary, PickedPhoto } from './photo-library';

// Below this level, getAssetInfoAsync also needs WRITE_EXTERNAL_STORAGE, which the app omits.
const MIN_ANDROID_API_LEVEL = 33;

async function readOriginalGps(assetId: string) {
  const { granted } = await requestPermissionsAsync(false, ['photo']);
  const location = granted ? (await getAssetInfoAsync(assetId))?.location : null;
  return location ? { lat: location.latitude, lng: location.longitude } : null;
}

function pickedPhotoOf({ uri, exif, assetId }: ImagePickerAsset): PickedPhoto {
  const photo = { uri, exif: exif ?? {} };
  // iOS leaves GPS out only when the person tells the picker to.
  const canReadOriginal = Platform.OS === 'android' && Platform.Version >= MIN_ANDROID_API_LEVEL;
  return assetId && canReadOriginal
    ? { ...photo, readWithheldGps: () => readOriginalGps(assetId) }
    : photo;
}

export const phonePhotoLibrary: PhotoLibrary = {
  pick: async (limit) => (await openPicker(limit)).map(pickedPhotoOf),
  async recoverPicked() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.map(pickedPhotoOf) ?? [];
  },
};
