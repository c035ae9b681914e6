import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { phoneSharing } from './phone-sharing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('opens the platform’s maps app at a labelled position', async () => {
  await phoneSharing.openMapsApp({ lat: 22.25, lng: 113.85 }, 'YBWNNMZP');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=22.25000,113.85000&q=YBWNNMZP',
      android: 'geo:22.25000,113.85000?q=22.25000,113.85000(YBWNNMZP)',
    }),
  );
});

test('deletes shared files, also those of release 1.0.0, and nothing else in the cache', async () => {
  for (const name of ['tidecall-reports-2027-01-01.csv', 'capture.jpg'])
    new File(Paths.cache, name).create();
  await phoneSharing.shareFile({ uri: 'https://tidecall.test/photo', headers: {} }, 'photo', 'jpg');
  await phoneSharing.deleteSharedFiles();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['capture.jpg']);
});
