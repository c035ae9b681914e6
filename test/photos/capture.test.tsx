import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { createFakeDevice } from '../support/fake-device';
import { renderApp } from '../support/render-app';

const CAPTURE_PATH = '/report/capture?status=injured';
const PICKED_PHOTO = { uri: 'file:///cache/ImagePicker/1.jpeg', exif: {} };
const GPS_TAGS = {
  GPSLatitude: 22.25,
  GPSLatitudeRef: 'N',
  GPSLongitude: 113.85,
  GPSLongitudeRef: 'E',
};

const findEnabledButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });
const pressButton = async (name: string | RegExp) => userEvent.press(await findEnabledButton(name));
const getSavedForm = async (engine) => (await engine.reports.list({ limit: 1 }))[0]?.form;

/** Holds every resize until the returned function is called. */
function pauseResizer({ photoResizer }) {
  const { fit } = photoResizer;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  photoResizer.fit = (...photo) => resumed.then(() => fit(...photo));
  return () => act(async () => resume());
}

it('prompts for permissions only after "Next" is pressed', async () => {
  const device = createFakeDevice();
  const { camera, locator } = device;
  camera.phone.permission = locator.phone.permission = 'unasked';
  await renderApp(CAPTURE_PATH, device);
  await screen.findByText(/will then ask about location/);
  expect([camera.phone.prompts, locator.phone.prompts]).toEqual([0, 0]);

  await pressButton('Next');
  await findEnabledButton('Take photo');
  expect([camera.phone.prompts, locator.phone.prompts]).toEqual([1, 1]);
});

it('runs the camera and GPS only while they are in use', async () => {
  const { device } = await renderApp(CAPTURE_PATH);
  const { camera, locator } = device;
  device.photoLibrary.phone.choice = [{ ...PICKED_PHOTO, exif: GPS_TAGS }];
  await pressButton('Pick from library');
  await findEnabledButton('Take photo');
  expect([camera.phone.isRunning, locator.isWatching()]).toEqual([true, true]);
  await pressButton('Continue');
  await waitFor(() =>
    expect([camera.phone.isRunning, locator.isWatching()]).toEqual([false, false]),
  );
});

it('prompts for each shot while earlier ones are resized, and goes on only when all are kept, in order', async () => {
  const device = createFakeDevice();
  const resumeResizer = pauseResizer(device);
  const { engine } = await renderApp(CAPTURE_PATH, device);
  for (const prompt of [/whole animal/, /Its head/, /wounds/, /surroundings/, /marks or tags/]) {
    await screen.findByText(prompt);
    await pressButton('Take photo');
  }
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await pressButton('Continue');
  expect(screen.queryByText('Details')).toBeNull();

  await resumeResizer();
  await screen.findByText('Details');
  await waitFor(async () => {
    const { photos } = await getSavedForm(engine);
    expect(photos.map(({ fileName }) => String(device.files.kept.get(fileName)))).toEqual(
      [1, 2, 3, 4, 5].map((shot) => `file:///cache/Camera/${shot}.jpg@2048`),
    );
  });
});

it('completes the system’s Back only when the photo is saved', async () => {
  const device = createFakeDevice();
  const resumeResizer = pauseResizer(device);
  await renderApp('/report/details?status=sighting', device);
  await pressButton('Add a photo');
  await pressButton('Take photo');
  await act(async () => router.back());
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();

  await resumeResizer();
  await findEnabledButton('Add a photo');
  expect(await findEnabledButton('View photo 1')).toBeOnTheScreen();
});

it('keeps one copy of a photo that is picked twice', async () => {
  const { device } = await renderApp(CAPTURE_PATH);
  for (const uri of ['file:///cache/ImagePicker/1.jpeg', 'file:///cache/ImagePicker/2.jpeg']) {
    device.photoLibrary.phone.choice = [{ uri, exif: {}, contentHash: '9e107d9d' }];
    await pressButton('Pick from library');
    await findEnabledButton('View photo 1');
  }
  await screen.findByText('You already added that photo');
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

it('warns on Details of a picked photo whose GPS error is 3.5 km', async () => {
  const { device } = await renderApp(CAPTURE_PATH);
  const exif = { ...GPS_TAGS, GPSHPositioningError: '3500/1' };
  device.photoLibrary.phone.choice = [{ ...PICKED_PHOTO, exif }];
  for (const label of ['Pick from library', 'Continue']) await pressButton(label);
  expect(await screen.findByText('This position is only approximate')).toBeOnTheScreen();
});

it('refuses a sixth photo', async () => {
  const { device } = await renderApp(CAPTURE_PATH);
  device.photoLibrary.phone.choice = Array(6).fill(PICKED_PHOTO);
  await pressButton('Pick from library');
  await screen.findByText('You have all 5 photos');
  expect(screen.getByText('The rest weren’t added.')).toBeOnTheScreen();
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

it('saves a shot that met a full disk once there is space', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.files, 'keep')
    .mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  const discard = jest.spyOn(device.photoResizer, 'discard');
  await renderApp(CAPTURE_PATH, device);
  await pressButton('Take photo');
  await screen.findByText('Your phone’s storage is full');
  expect(discard).not.toHaveBeenCalled();
  await pressButton('Try again');
  expect(await findEnabledButton('View photo 1')).toBeOnTheScreen();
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

describe('"Get ready for sea"', () => {
  it.each([
    ['denied', /place the pin by hand/],
    ['approximate', /Turn on precise location/],
  ])('counts %s location as not ready, and leads to Settings', async (answer, advice) => {
    const device = createFakeDevice();
    Object.assign(device.locator.phone, { permission: 'unasked', answer });
    await renderApp('/', device);
    await pressButton(/^Get ready for sea/);
    await screen.findByText(advice);
    await pressButton('Open settings');
    expect(device.locator.phone.settingsOpened).toEqual(['app']);
    await pressButton('Close');
    expect(await screen.findByText('1 of 3 steps done')).toBeOnTheScreen();
  });

  it('is brought back by Profile after it was hidden', async () => {
    await renderApp('/');
    await pressButton('Hide “Get ready for sea”');
    expect(screen.queryByText('2 of 3 steps done')).toBeNull();
    await act(async () => router.navigate('/profile'));
    for (const label of ['Get ready for sea', 'Close']) await pressButton(label);
    await act(async () => router.navigate('/'));
    expect(await screen.findByText('2 of 3 steps done')).toBeOnTheScreen();
  });
});
