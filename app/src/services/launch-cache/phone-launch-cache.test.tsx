import { File } from 'expo-file-system';
import { phoneLaunchCache } from './phone-launch-cache';

test('reads as empty before the first write', () => {
  expect(phoneLaunchCache.read('language')).toBe('');
});

test('reads the last language written', () => {
  phoneLaunchCache.write('language', 'zh-Hant');
  phoneLaunchCache.write('language', 'en');
  expect(phoneLaunchCache.read('language')).toBe('en');
});

test('does not throw on a full disk', () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  expect(() => phoneLaunchCache.write('language', 'zh-Hans')).not.toThrow();
});
