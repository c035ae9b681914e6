import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { describePosition } from '@tidecall/core/position/describe';
import { formatMapLink } from '@tidecall/core/position/format';
import { DAY_MS } from '@tidecall/core/time';
import { randomUUID } from 'node:crypto';
import { buildUpdateBody, incidentBody, sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';

const pressText = async (label: string) => fireEvent.press(await screen.findByText(label));
const pressLabel = async (label: string) => fireEvent.press(await screen.findByLabelText(label));
const getNoteInput = () => screen.getByLabelText('Note to the reporter (optional)');

/** Rosa's app, with tokens for acting as the reporter and as a second reviewer. */
async function createReviewerApp() {
  const app = await createSignedInApp('rosa');
  const register = (displayName: string, phone: string) =>
    app.model.register({ displayName, phone, password: 'at low tide', language: 'en' });
  const reporter = register('Kit Wong', '+85291230003');
  const colleague = register('李文', '+85291230004');
  app.model.grantReviewer(colleague.user.id);
  return {
    ...app,
    reporterToken: reporter.accessToken,
    colleagueToken: colleague.accessToken,
    refresh: () => act(async () => app.device.notifications.arrive()),
    getEntries: () => app.model.inspect.reports()[0].entries,
    submitWithUpdates(updates, body = incidentBody()) {
      app.model.submitReport(reporter.accessToken, body);
      for (const update of updates)
        app.model.addEntry(reporter.accessToken, body.id, buildUpdateBody(update));
      return body;
    },
  };
}

describe('a report’s page', () => {
  test('follows the latest correction in its title and in "Call reporter"', async () => {
    const { renderPath, submitWithUpdates, device } = await createReviewerApp();
    const correctedFields = { status: 'dead', contactPhone: '+85298765432' };
    await renderPath(
      `/review/${submitWithUpdates([{ change: 'correction', correctedFields }]).id}`,
    );
    await pressText('Call reporter');
    expect(screen.getByRole('heading', { name: 'Dead' })).toBeOnTheScreen();
    await waitFor(() => expect(device.dialer.phone.dialled).toEqual(['+85298765432']));
  });

  test('dates the state by when it was reached, and marks an estimated time seen', async () => {
    const { renderPath, submitReport } = await createReviewerApp();
    const observedAt = new Date(Date.now() - DAY_MS).toISOString();
    await renderPath(
      `/review/${submitReport(sightingBody({ observedAt, timeEstimated: true })).id}`,
    );
    const [stateTime, seenTime] = await screen.findAllByText(/(Today|Yesterday) \d\d:\d\d/);
    expect(stateTime).toHaveTextContent(/^Today/);
    expect(seenTime).toHaveTextContent(/^Seen there: Yesterday .* \(estimated\)$/);
  });

  test('keeps a note that is too long or whose response is lost, and records it once', async () => {
    const { renderPath, submitReport, link, model } = await createReviewerApp();
    await renderPath(`/review/${submitReport(sightingBody()).id}`);
    await pressText('Acknowledge');
    fireEvent.changeText(getNoteInput(), '謝'.repeat(1001));
    await pressText('Confirm');
    await screen.findByText('This is too long');

    link.isUp = false;
    fireEvent.changeText(getNoteInput(), 'Thank you');
    await pressText('Confirm');
    await screen.findAllByText(/Can’t reach Tidecall/);
    expect(getNoteInput()).toHaveDisplayValue('Thank you');

    Object.assign(link, { isUp: true, dropResponseForRoute: 'post /reports/:id/state' });
    await pressText('Confirm');
    await screen.findByText('Mark as responded');
    await waitFor(() => expect(screen.queryByText('Confirm')).not.toBeOnTheScreen());
    const notes = model.inspect.reports()[0].history.flatMap(({ note }) => note ?? []);
    expect(notes).toEqual(['Thank you']);
    await pressText('Mark as responded');
    expect(getNoteInput()).toHaveDisplayValue('');
  });

  test('offers to send a note as a message when another reviewer closes first', async () => {
    const { renderPath, submitReport, model, colleagueToken, getEntries } =
      await createReviewerApp();
    const { id } = submitReport(sightingBody());
    await renderPath(`/review/${id}`);
    await pressText('Acknowledge');
    fireEvent.changeText(getNoteInput(), 'Keep your distance');
    model.updateFindings(colleagueToken, id, { outcome: 'not_found' });
    model.moveState(colleagueToken, id, { id: randomUUID(), from: 'submitted', to: 'closed' });
    await pressText('Confirm');

    await screen.findByText(/^Closed by 李文/);
    await pressText('Send my note as a message');
    await waitFor(() =>
      expect(getEntries().at(-1)).toMatchObject({ kind: 'message', text: 'Keep your distance' }),
    );
  });

  test('shows a failure that comes after its sheet is closed', async () => {
    const { renderPath, submitReport, link } = await createReviewerApp();
    const { id, refCode } = submitReport(sightingBody());
    await renderPath(`/review/${id}`);
    await pressText('Acknowledge');
    link.isUp = false;
    fireEvent.press(screen.getByText('Confirm'));
    fireEvent.press(screen.getByLabelText('Close'));
    expect(await screen.findByText(`${refCode}: your change may not be saved`)).toBeOnTheScreen();
  });

  test('keeps edited findings if the reviewer declines to discard them', async () => {
    const { renderPath, submitReport } = await createReviewerApp();
    await renderPath(`/review/${submitReport().id}`);
    await pressText('Add findings');
    fireEvent.changeText(screen.getByLabelText('Case number'), 'CM27-01');
    await pressLabel('Close');
    await pressText('Keep editing');
    expect(screen.getByLabelText('Case number')).toHaveDisplayValue('CM27-01');
  });

  test('keeps a team note apart from a message', async () => {
    const { renderPath, submitReport, getEntries } = await createReviewerApp();
    await renderPath(`/review/${submitReport().id}`);
    await pressText('Add a team note');
    fireEvent.changeText(screen.getByLabelText('Note for the team'), 'Unlikely to survive');
    await pressLabel('Close');

    await pressText('Message reporter');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    fireEvent.changeText(screen.getByLabelText('Message'), 'We are on our way');
    await pressText('Send to the reporter');
    await screen.findByText('We are on our way');
    await pressText('Add a team note');
    await pressText('Save for the team');
    await screen.findByText('Unlikely to survive');
    expect(getEntries().map(({ kind }) => kind)).toEqual(['message', 'note']);
  });

  test('shares the latest position, and the reporter’s number only if ticked', async () => {
    const { renderPath, submitWithUpdates, device } = await createReviewerApp();
    const position = { lat: 22.25, lng: 113.85 };
    const { id, refCode } = submitWithUpdates([{ change: 'moved', ...position }]);
    await renderPath(`/review/${id}`);
    await pressLabel('Share');
    await pressText('Share this text');
    await pressText('Include the reporter’s number');
    await pressText('Share this text');

    const { sharedTexts } = device.sharing.phone;
    await waitFor(() => expect(sharedTexts[1]).toContain('Reporter: +852 9123 4567'));
    expect(sharedTexts[0].split('\n')).toEqual([
      'Entangled or hooked: Dolphin or whale',
      'Latest update: It has moved',
      describePosition(position, 'en'),
      `22°15.000'N 113°51.000'E`,
      '22.25000, 113.85000',
      expect.stringMatching(/^Seen \(Hong Kong time\): \d{4}-\d\d-\d\d \d\d:\d\d$/),
      `Reference: ${refCode}`,
      formatMapLink(position),
    ]);
  });

  test('shares a photo under its reference code', async () => {
    const { renderPath, submitWithUpdates, model, reporterToken, device } =
      await createReviewerApp();
    const { id, refCode, photos } = submitWithUpdates([]);
    model.uploadPhoto(reporterToken, id, { id: photos[0].id }, new Uint8Array(1));
    await renderPath(`/review/${id}`);
    await pressLabel('Share');
    fireEvent.press(screen.getByRole('button', { name: 'Share photo 1' }));
    await waitFor(() =>
      expect(device.sharing.phone.sharedFiles).toMatchObject([
        { uri: expect.stringContaining(photos[0].id), fileName: `${refCode}-1.jpg` },
      ]),
    );
  });

  test('opens the maps app at the latest position', async () => {
    const { renderPath, submitWithUpdates, device } = await createReviewerApp();
    const position = { lat: 22.25, lng: 113.85 };
    await renderPath(`/review/${submitWithUpdates([{ change: 'moved', ...position }]).id}`);
    await pressText('Open in a maps app');
    expect(device.sharing.phone.openedPositions).toEqual([position]);
  });

  test('unlinks a linked report', async () => {
    const { renderPath, submitReport, model, colleagueToken } = await createReviewerApp();
    const [lead, follower] = [submitReport(), submitReport()];
    model.setLead(colleagueToken, follower.id, { leadId: lead.id });
    await renderPath(`/review/${lead.id}`);
    await pressLabel(`Unlink ${follower.refCode}`);
    await screen.findByRole('checkbox');
    expect(model.getReport(colleagueToken, follower.id).leadId).toBeNull();
  });

  test('stops showing a report that is withdrawn', async () => {
    const { renderPath, submitReport, deleteReport, refresh } = await createReviewerApp();
    const report = submitReport();
    await renderPath(`/review/${report.id}`);
    await screen.findByText('Mei Chan');
    deleteReport(report);
    await refresh();
    expect(await screen.findByText(/may have withdrawn it/)).toBeOnTheScreen();
    expect(screen.queryByText('Mei Chan')).toBeNull();
  });

  test('says "Not allowed" when a step is refused to a revoked reviewer', async () => {
    const { renderPath, submitReport, model, engine } = await createReviewerApp();
    await renderPath(`/review/${submitReport(sightingBody()).id}`);
    await pressText('Acknowledge');
    model.revokeReviewer(engine.session.getState().user.id);
    await pressText('Confirm');
    expect(await screen.findByRole('heading', { name: 'Not allowed' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('has a sighting under "To answer" only if it can’t wait', async () => {
    const { renderPath, submitReport } = await createReviewerApp();
    const ordinary = submitReport(sightingBody());
    submitReport(sightingBody({ speciesHint: 'whale' }));
    await renderPath('/review');
    await screen.findByText('A whale, species unknown');
    expect(screen.queryByText(new RegExp(ordinary.refCode))).toBeNull();
  });

  test('names a report that needs a newer app, and shows the others', async () => {
    const { renderPath, submitReport, model } = await createReviewerApp();
    const readable = submitReport();
    const { listReports } = model;
    model.listReports = (...parameters) => {
      const page = listReports(...parameters);
      const unreadable = { ...readable, id: randomUUID(), refCode: 'YBWNNMZP', status: 'oiled' };
      return { ...page, items: [unreadable, ...page.items] };
    };
    await renderPath('/review');
    await screen.findByText('Update Tidecall to open YBWNNMZP.');
    expect(screen.getByText(new RegExp(readable.refCode))).toBeOnTheScreen();
  });

  test('loads a page at a time', async () => {
    const { renderPath, submitReport } = await createReviewerApp();
    Array.from({ length: 53 }, () => submitReport(sightingBody()));
    await renderPath('/review');
    await screen.findByText('No incident is waiting');
    await pressLabel('Show the map');
    await pressText('All');
    await screen.findByText('The first 50 reports');
    await pressText('Load more');
    expect(await screen.findByText('Reports on the map: 53')).toBeOnTheScreen();
  });

  test('shows an error in place of "No incident is waiting" once the server is unreachable', async () => {
    const { renderPath, link, refresh } = await createReviewerApp();
    await renderPath('/review');
    await screen.findByText('No incident is waiting');
    link.isUp = false;
    await refresh();
    await screen.findByText('This didn’t load');
    expect(screen.queryByText('No incident is waiting')).toBeNull();
  });

  test('says "Not allowed" to a revoked reviewer, and its tab goes', async () => {
    const { renderPath, model, engine, refresh } = await createReviewerApp();
    await renderPath('/review');
    await screen.findByText('No incident is waiting');
    model.revokeReviewer(engine.session.getState().user.id);
    await refresh();
    await screen.findByText(/^Not allowed/);
    expect(screen.queryByText('Review')).toBeNull();
  });
});

test('the reporter reads the outcome as a sentence, with the confirmed species', async () => {
  const { renderPath, submitReport, model, colleagueToken, engine, signIn } =
    await createReviewerApp();
  const { id, refCode } = submitReport();
  model.updateFindings(colleagueToken, id, { outcome: 'released', speciesId: 'chelonia-mydas' });
  model.moveState(colleagueToken, id, { id: randomUUID(), from: 'queued', to: 'closed' });
  await engine.session.signOut();
  await signIn('mei');
  await renderPath('/my-reports');
  fireEvent.press(await screen.findByText(new RegExp(refCode)));
  await screen.findByText('Thanks to your report, the animal is free and back at sea.');
  expect(screen.getByText('Confirmed species: Green turtle')).toBeOnTheScreen();
});
