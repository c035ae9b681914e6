import { File } from 'expo-file-system';
import { phoneLanguageCache } from './phone-language-cache';

test('reads as empty before the first write', () => {
  expect(phoneLanguageCache.read()).toBe('');
});

test('reads the last language written', () => {
  phoneLanguageCache.write('zh-Hant');
  phoneLanguageCache.write('en');
  expect(phoneLanguageCache.read()).toBe('en');
});

test('does not throw on a full disk', () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  expect(() => phoneLanguageCache.write('zh-Hans')).not.toThrow();
});
