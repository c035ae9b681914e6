import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from './sharing';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
};

// On Android the receiving app may read a file after the share sheet has closed, so it must stay.
const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const phoneSharing: Sharing = {
  async shareFile({ uri, headers }, baseName, type) {
    getSharedDirectory().create({ idempotent: true });
    const destination = new File(getSharedDirectory(), `${baseName}.${type}`);
    const file = await File.downloadFileAsync(uri, destination, { headers, idempotent: true });
    await shareAsync(file.uri, FILE_TYPES[type]);
  },

  async deleteSharedFiles() {
    const sharedName = getSharedDirectory().name;
    for (const entry of Paths.cache.list()) {
      // Release 1.0.0 wrote its exports directly into the cache directory.
      if (entry.name === sharedName || entry.name.endsWith('.csv')) entry.delete();
    }
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async openMapsApp({ lat, lng }, label) {
    const position = `${lat.toFixed(5)},${lng.toFixed(5)}`;
    const name = encodeURIComponent(label);
    await openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${position}&q=${name}`
        : `geo:${position}?q=${position}(${name})`,
    );
  },
};
