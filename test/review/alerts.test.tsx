import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { incidentBody, sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';

const BANNER = 'Entangled or hooked: Dolphin or whale';

const submitCarcasses = (submitReport, length: number) =>
  Array.from({ length }, () => submitReport(incidentBody({ status: 'dead' })));

test('the banner finds a live animal among more than a page of other reports', async () => {
  const { renderPath, submitReport } = await createSignedInApp('rosa');
  submitCarcasses(submitReport, 2);
  submitReport();
  submitCarcasses(submitReport, 100);
  submitReport(sightingBody());
  await renderPath('/profile');
  expect(await screen.findByText(/\+102 more/)).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('a dismissed banner stays away after a restart, while the tab keeps counting', async () => {
  const { renderPath, submitReport, device } = await createSignedInApp('rosa');
  submitCarcasses(submitReport, 2);
  await renderPath('/profile');
  fireEvent.press(await screen.findByLabelText('Dismiss the alert'));
  await waitFor(() => expect(screen.queryByLabelText('New incident')).not.toBeOnTheScreen());

  screen.unmount();
  await renderApp('/profile', { ...device });
  await screen.findByLabelText('Review, 2 new');
  expect(screen.queryByLabelText('New incident')).toBeNull();
});

test('a tapped push for several alerts shows "To answer"', async () => {
  const { renderPath, device } = await createSignedInApp('rosa');
  await renderPath('/review');
  fireEvent.press(await screen.findByText('All'));
  await screen.findByText('No reports yet');
  await act(async () => device.notifications.tap({ tab: 'review' }));
  expect(await screen.findByText('No incident is waiting')).toBeOnTheScreen();
});

test('a tapped push opens its report, from a cold start too', async () => {
  const { renderPath, submitReport, device } = await createSignedInApp('rosa');
  const [first, second] = [submitReport(), submitReport()];
  device.notifications.phone.launchedBy = { reportId: first.id, 'google.sent_time': 1 };
  await renderPath('/');
  expect(await screen.findByText(`Report ${first.refCode}`)).toBeOnTheScreen();

  await act(async () => device.notifications.tap({ reportId: second.id }));
  expect(await screen.findByText(`Report ${second.refCode}`)).toBeOnTheScreen();
});

test('each token is registered once signal allows, and again after signing out and in', async () => {
  const { renderPath, link, device, engine, signIn, getRequestBodies } =
    await createSignedInApp('rosa');
  const expectTokens = (...tokens: string[]) =>
    waitFor(() =>
      expect(getRequestBodies('put /me/device').map(({ token }) => token)).toEqual(tokens),
    );
  link.isUp = false;
  await renderPath('/review');
  await screen.findByText('This didn’t load');
  link.isUp = true;
  await expectTokens('first-token');

  await act(async () => device.notifications.renewToken('second-token'));
  await expectTokens('first-token', 'second-token');

  await act(() => engine.session.signOut());
  await waitFor(() => expect(getRequestBodies('post /auth/logout')).toHaveLength(1));
  await act(() => signIn());
  await expectTokens('first-token', 'second-token', 'second-token');
});

test('a reporter who allows notifications registers a token, and a tapped push opens their report', async () => {
  const { renderPath, submitReport, getRequestBodies, device } = await createSignedInApp('mei');
  const report = submitReport();
  await renderPath('/my-reports');
  await screen.findByText('Entangled or hooked');
  await waitFor(() => expect(getRequestBodies('put /me/device')).toHaveLength(1));
  expect(screen.queryByText(BANNER)).toBeNull();

  await act(async () => device.notifications.tap({ ownReportId: report.id }));
  expect(await screen.findByText(`Report ${report.refCode}`)).toBeOnTheScreen();
});

test('Review warns while notifications are off, and leads to the prompt and then to Settings', async () => {
  const { renderPath, device } = await createSignedInApp('rosa');
  const phone = Object.assign(device.notifications.phone, {
    permission: 'unasked',
    answer: 'denied',
  });
  await renderPath('/review');

  fireEvent.press(await screen.findByText('Continue'));
  fireEvent.press(await screen.findByText('Open settings'));
  await waitFor(() => expect(phone).toMatchObject({ prompts: 1, settingsOpened: 1 }));
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('Review warns of Do Not Disturb, and opens the urgent channel’s settings', async () => {
  const { renderPath, device } = await createSignedInApp('rosa');
  device.notifications.phone.permission = 'do_not_disturb';
  await renderPath('/review');
  await screen.findByText('Do Not Disturb is on');
  fireEvent.press(screen.getByText('Open settings'));
  await waitFor(() => expect(device.notifications.phone.channelSettingsOpened).toBe(1));
});
