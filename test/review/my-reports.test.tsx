import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import { sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';

const pressText = async (label: string) => fireEvent.press(await screen.findByText(label));

test('a pull brings a reviewer’s change, which is marked until its report is opened', async () => {
  const { renderPath, submitReport, acknowledgeReport } = await createSignedInApp('mei');
  const report = submitReport(sightingBody());
  await renderPath('/my-reports');
  await screen.findByText('Submitted');

  acknowledgeReport(report, 'A lovely record');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByLabelText('My Reports, 1 new');
  await pressText('New update');
  await screen.findByText('A lovely record');

  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByLabelText('My Reports');
  expect(screen.queryByText('New update')).toBeNull();
});

test('an unsent incident says so, and keeps Call now and Edit', async () => {
  const { renderPath, link, device, engine } = await createSignedInApp('mei');
  link.isUp = false;
  const form = sampleForm({ status: 'injured', photos: [keptPhoto(device)] });
  await engine.reports.submit(engine.reports.newIdentity(), form);
  await renderPath('/my-reports');

  await pressText('Queued: not sent yet');
  await pressText('Call now');
  await waitFor(() => expect(device.dialer.phone.dialled).toHaveLength(1));
  await pressText('Edit report');
  expect(await screen.findByDisplayValue('9123 4567')).toBeOnTheScreen();
});

test('Delete checks with the server before it says which outcome applies', async () => {
  const { renderPath, submitReport, acknowledgeReport } = await createSignedInApp('mei');
  const report = submitReport(sightingBody());
  await renderPath(`/my-reports/${report.id}`);
  await screen.findByText('Edit report');
  acknowledgeReport(report);
  await pressText('Delete report');
  expect(await screen.findByText(/will be kept for research/)).toBeOnTheScreen();
});

test('changes that can no longer be sent are shown beside Call now, until they are discarded', async () => {
  const { renderPath, submitReport, acknowledgeReport, engine } = await createSignedInApp('mei');
  const report = submitReport();
  await engine.reports.refresh('all');
  const { form } = await engine.reports.get(report.id);
  await engine.reports.saveDraft(report, { ...form, notes: 'It has drifted east' });
  acknowledgeReport(report);
  await renderPath(`/my-reports/${report.id}`);

  await screen.findByText('It has drifted east');
  expect(screen.getByText('Call now')).toBeOnTheScreen();
  await pressText('Discard changes');
  await pressText('Discard');
  await waitFor(() => expect(screen.queryByText('It has drifted east')).toBeNull());
});
