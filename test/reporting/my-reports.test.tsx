import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@tidecall/core/time';
import { RefreshControl } from 'react-native';
import { manualClock } from '../support/manual-clock';
import { httpAnswer } from '../support/model-adapter';
import { pressControls } from '../support/press';
import { renderApp } from '../support/render-app';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import { sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';

/** An app whose phone already holds a report that the server has. */
async function createAppWithReport(body = sightingBody({ speciesHint: 'whale', speciesId: null })) {
  const app = await createSignedInApp('mei');
  const report = app.submitReport(body);
  await app.engine.reports.refresh('all');
  return { ...app, report, detailPath: `/my-reports/${report.id}` };
}

/** An app with an incident in its queue, which starts sending when a screen is rendered. */
async function createAppWithQueuedIncident() {
  const app = await createSignedInApp('mei');
  const identity = app.engine.reports.newIdentity();
  const form = sampleForm({ status: 'injured', photos: [keptPhoto(app.device)] });
  await app.engine.reports.submit(identity, form);
  return { ...app, id: identity.id, detailPath: `/my-reports/${identity.id}` };
}

/** Relaunches the app at `path`, on a link where every photo upload hangs. */
function renderWithHungUploads(path: string, device) {
  const httpAdapter = (request) =>
    request.url.endsWith('/photos')
      ? new Promise((_, reject) => request.signal.addEventListener('abort', reject))
      : device.httpAdapter(request);
  return renderApp(path, { ...device, httpAdapter });
}

test('a pull brings a reviewer’s change, which is marked until its report is opened', async () => {
  const { renderPath, submitReport, acknowledgeReport } = await createSignedInApp('mei');
  const report = submitReport(sightingBody());
  await renderPath('/my-reports');
  await screen.findByText('Submitted');

  acknowledgeReport(report, 'A lovely record');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByLabelText('My Reports, 1 new');
  await pressControls('New update');
  await screen.findAllByText('A lovely record');

  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByLabelText('My Reports');
  expect(screen.queryByText('New update')).toBeNull();
});

test('an unconfirmed incident says so, and keeps Call now and Edit', async () => {
  const { renderPath, link, device } = await createAppWithQueuedIncident();
  link.isUp = false;
  await renderPath('/my-reports');

  await pressControls('Queued: not confirmed yet');
  await pressControls('Call now');
  await waitFor(() => expect(device.dialer.phone.dialled).toHaveLength(1));
  await pressControls('Edit report');
  expect(await screen.findByDisplayValue('9123 4567')).toBeOnTheScreen();
});

test('a TLS failure that a wrong date can explain asks the reporter to set it', async () => {
  const { device, detailPath } = await createAppWithQueuedIncident();
  const httpAdapter = () => Promise.reject(new Error('Chain validation failed'));
  await renderApp(detailPath, { ...device, httpAdapter });
  expect(await screen.findByText('Check this phone’s date and time')).toBeOnTheScreen();
});

test('a stalled upload offers "Send now"', async () => {
  const { device, detailPath } = await createAppWithQueuedIncident();
  const clock = manualClock(Date.now());
  await renderWithHungUploads(detailPath, { ...device, clock });
  await screen.findByText('Sending…');
  await act(() => clock.advance(20 * SECOND_MS));
  await screen.findByText('Sending has stalled.');
  expect(screen.getByText('Send now')).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).toBeNull();
});

test('a phone that is a day fast lists a new report as today’s', async () => {
  const observedAt = new Date().toISOString();
  const { device } = await createAppWithReport(sightingBody({ observedAt }));
  await renderApp('/my-reports', { ...device, clock: manualClock(Date.now() + DAY_MS) });
  expect(await screen.findByText(/^Today /)).toBeOnTheScreen();
});

test('a photo whose file is lost is not said to be on its way', async () => {
  const { renderPath, device, detailPath } = await createAppWithQueuedIncident();
  device.files.kept.clear();
  await renderPath(detailPath);
  await screen.findByText(/^Photo 1 is no longer on this phone/);
  expect(screen.queryByText(/on their way/)).toBeNull();
});

test('offline, Report detail says when it was last checked', async () => {
  const { renderPath, link, detailPath } = await createAppWithReport();
  link.isUp = false;
  await renderPath(detailPath);
  await screen.findByText(/^Last checked: /);
  expect(screen.queryByText(/No responder has confirmed yet/)).toBeNull();
});

test('deleting the only report offline leaves an empty list', async () => {
  const { renderPath, link, detailPath } = await createAppWithReport();
  link.isUp = false;
  await renderPath(detailPath);
  await pressControls('Delete report', 'Delete');
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('Delete says that an acknowledged report’s unsent photo will not be sent', async () => {
  const { device, acknowledgeReport, id, detailPath } = await createAppWithQueuedIncident();
  await renderWithHungUploads(detailPath, device);
  await screen.findByText(/^Report received/);
  acknowledgeReport({ id, state: 'queued' });
  await pressControls('Delete report');
  expect(await screen.findByText(/^1 photo has not been sent in full/)).toBeOnTheScreen();
});

test('a report that needs a newer app is counted in My Reports', async () => {
  const { submitReport, device } = await createSignedInApp('mei');
  submitReport(sightingBody());
  const httpAdapter = async (request) => {
    const response = await device.httpAdapter(request);
    return { ...response, data: response.data.replace('"sighting"', '"beached"') };
  };
  await renderApp('/my-reports', { ...device, httpAdapter });
  expect(await screen.findByText(/^1 report needs a newer Tidecall/)).toBeOnTheScreen();
});

test('Start shows an unsubmitted edit, and discarding it keeps the report', async () => {
  const { renderPath, engine, report } = await createAppWithReport();
  const { form } = await engine.reports.get(report.id);
  await engine.reports.saveDraft(report, { ...form, notes: 'It has drifted east' });
  await renderPath('/');
  await pressControls('Discard changes', 'Discard');
  await waitFor(() =>
    expect(screen.queryByText('You didn’t submit your changes')).not.toBeOnTheScreen(),
  );
  expect((await engine.reports.get(report.id)).form.notes).toBe(form.notes);
});

test('an edit after acknowledgement is sent as a correction', async () => {
  const { renderPath, model, acknowledgeReport, report, detailPath } = await createAppWithReport();
  acknowledgeReport(report);
  await renderPath(detailPath);
  await screen.findByText('A responder has acknowledged your report');
  await pressControls('Edit report');
  fireEvent.changeText(await screen.findByLabelText('How many?'), '7');
  await pressControls('Submit');
  await screen.findByText('Update sent');
  expect(model.inspect.reports()[0].entries).toMatchObject([{ correctedFields: { count: 7 } }]);
});

test('an update’s words are kept when its screen is left', async () => {
  const { renderPath, model, detailPath } = await createAppWithReport();
  await renderPath(detailPath);
  await pressControls('Send an update');
  fireEvent.changeText(await screen.findByLabelText('Notes (optional)'), 'Heading east');
  await pressControls('Back', 'Finish your update');
  await pressControls('It has moved');
  await pressControls('Send');
  await screen.findByText('Update sent');
  expect(model.inspect.reports()[0].entries).toMatchObject([
    { change: 'moved', text: 'Heading east' },
  ]);
});

test('an update can carry the phone’s position', async () => {
  const { renderPath, model, device, detailPath } = await createAppWithReport();
  const fix = { lat: 22.2471, lng: 113.8402, accuracyM: 8 };
  await renderPath(detailPath);
  await pressControls('Send an update', 'Here');
  await screen.findByText('Finding your position…');
  await act(async () => device.locator.send(fix));
  await pressControls('Use this position');
  await pressControls('It has moved');
  await pressControls('Send');
  await screen.findByText('Update sent');
  expect(model.inspect.reports()[0].entries).toMatchObject([fix]);
});

test('a push brings the team’s note to the top of the page', async () => {
  const { renderPath, device, acknowledgeReport, report } = await createAppWithReport();
  await renderPath('/');
  await pressControls(/^Your report/);
  await screen.findByText('Submitted. No responder has confirmed yet');
  acknowledgeReport(report, 'Which way is it heading?');
  act(() => void device.notifications.arrive());
  expect(await screen.findByLabelText('From the team')).toHaveTextContent(
    /Which way is it heading/,
  );
});

test('an open case offers notifications, and never prompts by itself', async () => {
  const { renderPath, device, detailPath } = await createAppWithReport();
  device.notifications.phone.permission = 'unasked';
  await renderPath(detailPath);
  await pressControls('Notify me about this report');
  await waitFor(() =>
    expect(screen.queryByText('Notify me about this report')).not.toBeOnTheScreen(),
  );
  expect(device.notifications.phone.prompts).toBe(1);
});

test('an account deleted on another phone can be erased from this one', async () => {
  const { device } = await createAppWithReport();
  const httpAdapter = async (request) => {
    const code = request.url.endsWith('/auth/refresh') ? 'account_deleted' : 'not_signed_in';
    return httpAnswer(request, 401, { error: { code, message: code } });
  };
  const { engine } = await renderApp('/my-reports', { ...device, httpAdapter });
  await pressControls('Erase them from this phone');
  await waitFor(() => expect(engine.session.getState().user).toBeNull());
});

test('an open list drops a queued report when someone else signs in', async () => {
  const { renderPath, link, signIn } = await createAppWithQueuedIncident();
  link.isUp = false;
  await renderPath('/my-reports');
  await screen.findByText('Injured');

  link.isUp = true;
  await act(() => signIn('rosa'));
  await screen.findByText('No reports yet');
  expect(screen.queryByText('Injured')).not.toBeOnTheScreen();
});
