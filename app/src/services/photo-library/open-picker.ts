import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

export async function openPicker(
  options: Pick<ImagePickerOptions, 'selectionLimit' | 'legacy'>,
): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    ...options,
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    exif: true,
    // The resizer encodes every photo anyway, so the picker only copies it.
    quality: 1,
  });
  return assets ?? [];
}
