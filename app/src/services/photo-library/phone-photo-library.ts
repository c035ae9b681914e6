import { File } from 'expo-file-system';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
// Only the legacy interface asks Android for the original, with its GPS.
import { getAssetInfoAsync, requestPermissionsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { openPicker } from './open-picker';
import type { PhotoLibrary, PickedPhoto } from './photo-library';

// Above this level, getAssetInfoAsync needs READ_MEDIA_IMAGES, which Google Play refuses to pickers.
const MAX_MEDIA_LIBRARY_API_LEVEL = 32;
// Only the legacy intent's "Browse" gives an assetId. It would drop picks over a limit silently.
const LEGACY_PICKER = { legacy: true, selectionLimit: 0 };

/** iOS needs no original: it leaves GPS out only when the person tells the picker to. */
function canReadOriginals(): boolean {
  return Platform.OS === 'android' && Platform.Version <= MAX_MEDIA_LIBRARY_API_LEVEL;
}

async function readOriginalGps(assetId: string) {
  const { granted } = await requestPermissionsAsync();
  const location = granted ? (await getAssetInfoAsync(assetId))?.location : null;
  return location ? { lat: location.latitude, lng: location.longitude } : null;
}

function toPickedPhoto({ uri, exif, assetId }: ImagePickerAsset): PickedPhoto {
  const photo = { uri, exif: exif ?? {}, contentHash: new File(uri).md5 ?? undefined };
  return assetId && canReadOriginals()
    ? { ...photo, readWithheldGps: () => readOriginalGps(assetId) }
    : photo;
}

export const phonePhotoLibrary: PhotoLibrary = {
  async pick(limit) {
    const assets = await openPicker(canReadOriginals() ? LEGACY_PICKER : { selectionLimit: limit });
    return assets.map(toPickedPhoto);
  },
  async recoverPicked() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.map(toPickedPhoto) ?? [];
  },
};
