import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { useContent } from '@tidecall/app/src/queries/content';
import { describePosition } from '@tidecall/core/position/describe';
import { DAY_MS } from '@tidecall/core/time';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo, DeviceEventEmitter, Modal, ScrollView, TextInput } from 'react-native';
import { pressControls } from '../support/press';
import { sampleForm } from '../support/sample-forms';
import { createSignedInApp } from '../support/signed-in-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

const FIX = { lat: 22.2471, lng: 113.8402, accuracyM: 8 };

/** Opens `step` of a saved draft, which is a complete sighting unless `changes` says otherwise. */
async function openDraft(step: string, changes = {}) {
  const app = await createSignedInApp('mei');
  const identity = app.engine.reports.newIdentity();
  await app.engine.reports.saveDraft(identity, sampleForm(changes));
  const { engine } = await app.renderPath(`/report/${step}?report=${identity.id}`);
  return { ...app, engine };
}

async function submitHookedTurtle() {
  const app = await createSignedInApp('mei');
  await app.renderPath('/');
  await pressControls(/^Entangled/);
  await screen.findByText('Finding your position…');
  await act(async () => app.device.locator.send(FIX));
  await pressControls('Continue to report', 'Take photo', 'Continue');
  for (const name of ['Fishing', 'Sea turtle', 'On my hook', 'At sea']) await pressControls(name);
  await pressControls('Submit');
  await screen.findByText('Submitted. No responder has confirmed yet');
  return app;
}

test('an incident reaches the server with the gear chosen on Details, and with haptics', async () => {
  const { model } = await submitHookedTurtle();
  expect(model.inspect.reports()).toMatchObject([
    { ...FIX, status: 'entangled', gear: 'hook', photos: [{ stored: 'full' }] },
  ]);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('a second status for an open case offers an update instead of a new report', async () => {
  const { model } = await submitHookedTurtle();
  await pressControls('Done', /^Dead/, /^Same animal\? Send an update/, 'Seems dead', 'Send');
  await screen.findByText('Update sent');
  expect(model.inspect.reports()).toMatchObject([{ entries: [{ change: 'seems_dead' }] }]);
});

test('the call script gives the gear, the time and the position', async () => {
  const { observedAt, pinEvidence } = sampleForm({}, Date.now() - DAY_MS);
  const pin = { ...FIX, source: 'typed', estimated: false, confirmed: true };
  const turtle = { status: 'entangled', group: 'turtle', gear: 'net' };
  await openDraft('emergency', { ...turtle, observedAt, pin, pinEvidence });
  for (const text of [
    /Sea turtle · In net or rope/,
    /^Seen: Yesterday/,
    describePosition(FIX, 'en'),
    /22°14.826'N/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a pin in Macau waters gets the default hotline and a note', async () => {
  await openDraft('emergency', {
    status: 'injured',
    pin: { ...sampleForm().pin, lng: 113.6, confirmed: true },
  });
  expect(screen.getByText(/No responder is listed for this area/)).toBeOnTheScreen();
});

test('the 24-hour hotline can be dialled beside a direct line with office hours', async () => {
  const { device } = await openDraft('emergency', { status: 'injured' });
  const [hotline] = BUNDLED_CONTENT.contacts;
  const directLine = { ...hotline, phone: '555', appliesTo: ['injured'], hours: '09:00-18:00' };
  act(() => useContent.setState({ contacts: [hotline, directLine] }));
  fireEvent.press(screen.getByText('Call 1823 (24 hours)'));
  act(() => useContent.setState({ contacts: [hotline] }));
  await waitFor(() => expect(device.dialer.phone.dialled).toEqual(['1823']));
});

test('opening the panel creates no draft', async () => {
  const { renderPath, device, engine } = await createSignedInApp('mei');
  await renderPath('/report/emergency?status=injured');
  await screen.findByText('Finding your position…');
  await act(async () => device.locator.send(FIX));
  await screen.findByText(describePosition(FIX, 'en'));
  expect(await engine.reports.list({ limit: 1 })).toEqual([]);
});

test('a change into an incident offers the call, and Confirmation flags it until submitted', async () => {
  await openDraft('details');
  await pressControls('Submit', 'Edit report', /^Change status/, /^Entangled/);
  await pressControls('Continue to report', 'Back');
  await screen.findByText('You didn’t submit your changes');
  expect(screen.getByText('Call now')).toBeOnTheScreen();
});

test('Continue returns to Details after a restart on the emergency panel', async () => {
  const { renderPath } = await createSignedInApp('mei');
  await renderPath('/report/emergency?status=injured&from=details');
  await pressControls('Continue to report');
  expect(await screen.findByText('Details')).toBeOnTheScreen();
});

test('an unknown whale suggests the call, with advice', async () => {
  await openDraft('details');
  await pressControls(/^Species/);
  await pressControls('A whale, species unknown');
  await pressControls('Submit');
  await screen.findByText('Please call the hotline too');
  expect(screen.getByText('Call now')).toBeOnTheScreen();
  expect(screen.getByText(/^Don’t follow it/)).toBeOnTheScreen();
  expect(screen.queryByText(/isn’t an emergency/)).toBeNull();
});

test('"Log another" begins a new sighting with the same species and activity', async () => {
  const { model, device } = await openDraft('details', {
    speciesId: 'sousa-chinensis',
    count: '4',
  });
  await pressControls('Submit', 'Log another', 'Skip');
  await act(async () => device.locator.send(FIX));
  await pressControls('Submit');
  await waitFor(() => expect(model.inspect.reports()).toHaveLength(2));
  expect(model.inspect.reports()).toContainEqual(
    expect.objectContaining({
      lat: FIX.lat,
      speciesId: 'sousa-chinensis',
      activity: 'sailing',
      count: 1,
    }),
  );
});

test('the keyboard scrolls the focused input into view', async () => {
  await openDraft('details');
  const focusedInput = { measureLayout: (_ancestor, onMeasured) => onMeasured(0, 900) };
  const spy = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  spy.mockRestore();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 856, animated: true });
});

test('a sheet focuses its input only once its window is shown', async () => {
  await openDraft('details');
  await pressControls(/^Type a place/);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('a sheet hides while another screen is open, and then returns', async () => {
  await openDraft('details');
  await pressControls(/^Change status/);
  act(() => router.push('/privacy'));
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  act(() => router.back());
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
});

test('the emergency panel opens no permission prompt by itself', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.locator.phone.permission = 'unasked';
  await renderPath('/report/emergency?status=injured');
  await screen.findByRole('button', { name: 'Next' });
  expect(device.locator.phone.prompts).toBe(0);
});

test('a dialer that fails to open shows the number to copy', async () => {
  const { renderPath, device } = await createSignedInApp('mei');
  device.dialer.phone.canDial = false;
  await renderPath('/report/emergency?status=injured');
  await pressControls('Call now');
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
  expect(await screen.findByRole('button', { name: 'Use precise location' })).toBeOnTheScreen();
});

test('a field error is announced to screen readers', async () => {
  const { renderPath } = await createSignedInApp('mei');
  await renderPath('/report/details?status=sighting');
  await userEvent.paste(await screen.findByLabelText('How many?'), '0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a whole number from 1 to 999',
  );
});
