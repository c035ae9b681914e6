import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeDevice } from '../support/fake-device';
import { renderApp } from '../support/render-app';

const CAPTURE_PATH = '/report/capture?status=injured';
const PICKED_PHOTO = { uri: 'file:///cache/ImagePicker/1.jpeg', exif: {} };

const findEnabledButton = (name: string) => screen.findByRole('button', { name, disabled: false });
const pressButton = async (name: string) => userEvent.press(await findEnabledButton(name));
const getSavedForm = async (engine) => (await engine.reports.latestDraft())?.form;

it('prompts for permissions only after "Allow camera" is pressed', async () => {
  const device = createFakeDevice();
  const { camera, locator } = device;
  camera.phone.permission = locator.phone.permission = 'unasked';
  await renderApp(CAPTURE_PATH, device);
  await screen.findByText(/will then ask about location/);
  expect([camera.phone.prompts, locator.phone.prompts]).toEqual([0, 0]);

  await pressButton('Allow camera');
  await findEnabledButton('Take photo');
  expect([camera.phone.prompts, locator.phone.prompts]).toEqual([1, 1]);
});

it('runs the camera and GPS only while they are in use', async () => {
  const { device } = await renderApp(CAPTURE_PATH);
  const { camera, locator } = device;
  const exif = {
    GPSLatitude: 22.25,
    GPSLatitudeRef: 'N',
    GPSLongitude: 113.85,
    GPSLongitudeRef: 'E',
  };
  device.photoLibrary.phone.choice = [{ ...PICKED_PHOTO, exif }];
  await pressButton('Pick from library');
  await findEnabledButton('Take photo');
  expect([camera.phone.isRunning, locator.isWatching()]).toEqual([true, true]);
  await pressButton('Continue');
  await waitFor(() =>
    expect([camera.phone.isRunning, locator.isWatching()]).toEqual([false, false]),
  );
});

it('keeps shooting while photos are resized, and goes on only when all are kept, in order', async () => {
  const device = createFakeDevice();
  const { fit } = device.photoResizer;
  let finishResizing;
  const resizing = new Promise((resolve) => (finishResizing = resolve));
  device.photoResizer.fit = (...photo) => resizing.then(() => fit(...photo));
  const { engine } = await renderApp(CAPTURE_PATH, device);
  for (let photoCount = 0; photoCount < 5; photoCount += 1) await pressButton('Take photo');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await pressButton('Continue');
  expect(screen.queryByText('Details')).toBeNull();

  await act(async () => finishResizing());
  await screen.findByText('Details');
  await waitFor(async () => {
    const { photos } = await getSavedForm(engine);
    expect(photos.map(({ fileName }) => String(device.files.kept.get(fileName)))).toEqual(
      [1, 2, 3, 4, 5].map((shot) => `file:///cache/Camera/${shot}.jpg@2048`),
    );
  });
});

it('offers a retry when the camera fails to start', async () => {
  const device = createFakeDevice();
  device.camera.phone.isBroken = true;
  await renderApp(CAPTURE_PATH, device);
  await screen.findByText('The camera didn’t start');
  device.camera.phone.isBroken = false;
  await pressButton('Try again');
  expect(await findEnabledButton('Take photo')).toBeOnTheScreen();
});

it('reports a full disk', async () => {
  const device = createFakeDevice();
  device.files.keep = () =>
    Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));
  await renderApp(CAPTURE_PATH, device);
  await pressButton('Take photo');
  await screen.findByText('Your phone’s storage is full');
  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
});

it('comes back to the draft, with the pick and its withheld GPS, after Android ends the app behind the picker', async () => {
  const device = createFakeDevice();
  device.photoLibrary.pick = jest.fn(() => new Promise(() => undefined));
  await renderApp(CAPTURE_PATH, device);
  await pressButton('Pick from library');
  await waitFor(() => expect(device.photoLibrary.pick).toHaveBeenCalledWith(5));
  screen.unmount();

  const position = { lat: 22.175, lng: 114.125 };
  device.photoLibrary.phone.pending = [{ ...PICKED_PHOTO, readWithheldGps: async () => position }];
  const { engine } = await renderApp('/', { ...device });
  await pressButton('Read the photo’s location');
  await waitFor(async () =>
    expect(await getSavedForm(engine)).toMatchObject({
      status: 'injured',
      pin: position,
      photos: [position],
    }),
  );
});

it('confirms a removal without a nested Modal, which iOS would leave on screen', async () => {
  await renderApp(CAPTURE_PATH);
  for (const label of ['Take photo', 'View photo 1', 'Remove']) await pressButton(label);
  await findEnabledButton('Remove photo');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
