import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from './sharing';

export const phoneSharing: Sharing = {
  async shareCsv({ uri, headers }, fileName) {
    const file = await File.downloadFileAsync(uri, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
