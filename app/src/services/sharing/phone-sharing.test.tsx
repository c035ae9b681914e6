import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { phoneSharing } from './phone-sharing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('opens the platform’s maps app at a labelled position', async () => {
  await phoneSharing.openMapsApp({ lat: 22.25, lng: 113.85 }, 'YBWNNMZP');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=22.25000,113.85000&q=YBWNNMZP',
      android: 'geo:22.25000,113.85000?q=22.25000,113.85000(YBWNNMZP)',
    }),
  );
});
