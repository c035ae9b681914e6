import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export async function openPicker(limit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
    orderedSelection: true,
    exif: true,
    // The resizer encodes every photo anyway, so the picker only copies it.
    quality: 1,
  });
  return assets ?? [];
}
