import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The real library runs over the native module's methods, as its Java and Objective-C declare them.
const nativeModule = {
  start: jest.fn(async (_options) => null),
  stop: jest.fn(async () => null),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const mockFiles = new Map();
const mockUpload = jest.fn(async (_content, _url, _options) => ({ status: 201, body: '' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  Directory: jest.fn(),
  File: jest.fn((...parts) => {
    const name = parts.at(-1);
    return {
      get exists() {
        return mockFiles.has(name);
      },
      create: () => mockFiles.set(name, ''),
      write: (content) => mockFiles.set(name, content),
      delete: () => mockFiles.delete(name),
      upload: (url, options) => mockUpload(mockFiles.get(name) ?? name, url, options),
    };
  }),
}));

const { phoneBackground } = require('./phone-background');

const flushPromises = () => new Promise(setImmediate);
const testOn = (platform: string) => (Platform.OS === platform ? test : () => undefined);

/** Android's service runs the headless task once it has called `startForeground`. */
async function finishServiceStart() {
  await flushPromises();
  if (Platform.OS === 'android') void registerHeadlessTask.mock.lastCall[1]()();
  await flushPromises();
}

beforeEach(() => jest.clearAllMocks());

test('the run time lasts until it is released', async () => {
  const release = phoneBackground.acquireRunTime(jest.fn());
  await finishServiceStart();
  expect(nativeModule.start.mock.lastCall[0].foregroundServiceType).toEqual(['shortService']);
  expect(nativeModule.stop).not.toHaveBeenCalled();
  release();
  await flushPromises();
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

test('a refusal counts as an expiration', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));
  const onExpiration = jest.fn();
  phoneBackground.acquireRunTime(onExpiration);
  await flushPromises();
  expect(onExpiration).toHaveBeenCalledTimes(1);
});

testOn('android')('the service is not stopped before it has started', async () => {
  phoneBackground.acquireRunTime(jest.fn())();
  await flushPromises();
  expect(nativeModule.stop).not.toHaveBeenCalled();
  await finishServiceStart();
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

testOn('ios')("the system's expiration event is passed on", async () => {
  const onExpiration = jest.fn();
  const release = phoneBackground.acquireRunTime(onExpiration);
  await finishServiceStart();
  DeviceEventEmitter.emit('expiration', {});
  release();
  await flushPromises();
  expect(onExpiration).toHaveBeenCalledTimes(1);
});

const REQUEST = { method: 'POST', url: 'https://tidecall.example/reports', headers: {} };

testOn('ios')('JSON is uploaded from a temporary file', async () => {
  const body = { type: 'json', value: { notes: '擱淺' } };
  expect(await phoneBackground.uploadSession.upload({ ...REQUEST, body })).toBe(201);
  expect(mockUpload).toHaveBeenCalledWith(
    '{"notes":"擱淺"}',
    REQUEST.url,
    expect.objectContaining({ httpMethod: 'POST', sessionType: 'background' }),
  );
  expect(mockFiles.size).toBe(0);
});

testOn('ios')('a multipart upload names its field "file"', async () => {
  const body = { type: 'multipart', fields: { kind: 'preview' }, jpegUri: 'file:///a.jpg' };
  await phoneBackground.uploadSession.upload({ ...REQUEST, body });
  expect(mockUpload).toHaveBeenCalledWith(
    body.jpegUri,
    REQUEST.url,
    expect.objectContaining({ uploadType: 1, fieldName: 'file', parameters: body.fields }),
  );
});
