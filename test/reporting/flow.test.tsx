import { act, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { createSignedInApp } from '../support/signed-in-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

const FIX = { lat: 22.2471, lng: 113.8402, accuracyM: 8 };

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function submitIncident() {
  const app = await createSignedInApp('mei');
  await app.renderPath('/');
  await pressControl('button', /^Live stranded/);
  await screen.findByText('Finding your position…');
  await act(async () => app.device.locator.send(FIX));
  for (const label of ['Continue to report', 'Take photo', 'Continue']) {
    await pressControl('button', label);
  }
  await pressControl('radio', 'Sea turtle');
  await pressControl('radio', 'Beach');
  await pressControl('button', 'Submit');
  await screen.findByText('Submitted. No responder has confirmed yet');
  return app;
}

test('an incident travels from Start to the server', async () => {
  const { model } = await submitIncident();
  expect(model.inspect.reports()).toMatchObject([
    { ...FIX, status: 'live_stranded', setting: 'shore', photos: [{ stored: 'full' }] },
  ]);
});

test('the status choice and Submit give haptic feedback', async () => {
  await submitIncident();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('the emergency panel opens no permission prompt by itself', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.locator.phone.permission = 'unasked';
  await renderPath('/report/emergency?status=injured');
  await screen.findByRole('button', { name: 'Allow location' });
  expect(device.locator.phone.prompts).toBe(0);
});

test('a dialer that fails to open shows the number to copy', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.dialer.phone.canDial = false;
  await renderPath('/report/emergency?status=injured');
  await pressControl('button', 'Call now');
  expect(await screen.findByRole('button', { name: 'Copy number' })).toBeOnTheScreen();
});

test('with location switched off, Details offers the settings', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.locator.phone.isSwitchedOn = false;
  await renderPath('/report/details?status=sighting');
  await screen.findByText('Location is switched off');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('with approximate location, Details offers precise location', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.locator.phone.permission = 'approximate';
  await renderPath('/report/details?status=sighting');
  await screen.findByText('Finding your position…');
  await act(async () => device.locator.send({ ...FIX, accuracyM: 2000 }));
  expect(await screen.findByRole('button', { name: 'Allow precise location' })).toBeOnTheScreen();
});

test('a field error is announced to screen readers', async () => {
  const { renderPath } = await createSignedInApp('mei');
  await renderPath('/report/details?status=sighting');
  await userEvent.paste(await screen.findByLabelText('How many?'), '0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a whole number from 1 to 999',
  );
});
