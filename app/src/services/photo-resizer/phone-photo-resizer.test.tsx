import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { isStorageFull } from '../files/storage-full';
import { phonePhotoResizer } from './phone-photo-resizer';

const mockJpeg = { uri: 'file:///cache/ImageManipulator/1.jpg', width: 2048, height: 1536 };
const mockImage = { ...mockJpeg, saveAsync: async () => mockJpeg, release: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(async () => mockImage), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => ({ renderAsync: async () => source, release: jest.fn() }),
  },
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const LIMITS = { longEdgePx: 2048, maxBytes: 1_000_000 };

const stubSavedBytes = (bytes: number[]) =>
  File.mockImplementation(() => ({ bytes: async () => Uint8Array.from(bytes), delete: jest.fn() }));

it('decodes a photo no larger than it will be saved', async () => {
  stubSavedBytes([0xff, 0xd8, 0x00, 0xff, 0xd9]);
  expect(await phonePhotoResizer.fit(PICKED_URI, LIMITS)).toEqual(mockJpeg);
  expect(Image.loadAsync).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 2048, maxHeight: 2048 });
});

it.each([
  ['truncated', [0xff, 0xd8, 0x00]],
  ['empty', []],
])('reports a full disk when the saved JPEG is %s', async (_case, bytes) => {
  stubSavedBytes(bytes);
  expect(await phonePhotoResizer.fit(PICKED_URI, LIMITS).catch(isStorageFull)).toBe(true);
});
