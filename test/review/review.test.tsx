import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sightingBody } from '../support/samples';
import { createSignedInApp } from '../support/signed-in-app';

const pressText = async (label: string) => fireEvent.press(await screen.findByText(label));
const getNoteInput = () => screen.getByLabelText('Note to the reporter (optional)');

test('"Call reporter" dials the contact phone', async () => {
  const { renderPath, submitReport, device } = await createSignedInApp('rosa');
  await renderPath(`/review/${submitReport().id}`);
  await pressText('Call reporter');
  await waitFor(() => expect(device.dialer.phone.dialled).toEqual(['+85291234567']));
});

test('a note survives being too long and a lost answer, and is recorded once', async () => {
  const { renderPath, submitReport, link, model } = await createSignedInApp('rosa');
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
  await waitFor(() => expect(screen.queryByText('Confirm')).toBeNull());
  const notes = model.inspect.reports()[0].history.flatMap(({ note }) => note ?? []);
  expect(notes).toEqual(['Thank you']);
  await pressText('Mark as responded');
  expect(getNoteInput()).toHaveDisplayValue('');
});

test('a report that is withdrawn while it is open stops showing', async () => {
  const { renderPath, submitReport, deleteReport, device } = await createSignedInApp('rosa');
  const report = submitReport();
  await renderPath(`/review/${report.id}`);
  await screen.findByText('Mei Chan');
  deleteReport(report);
  await act(async () => device.notifications.arrive());
  expect(await screen.findByText(/may have withdrawn it/)).toBeOnTheScreen();
  expect(screen.queryByText('Mei Chan')).toBeNull();
});

test('older reports come a page at a time', async () => {
  const { renderPath, submitReport } = await createSignedInApp('rosa');
  Array.from({ length: 53 }, () => submitReport(sightingBody()));
  await renderPath('/review');
  await screen.findByText('No incident is waiting');
  fireEvent.press(screen.getByLabelText('Show the map'));
  await pressText('All');
  await screen.findByText('The newest 50 reports');
  await pressText('Load older');
  expect(await screen.findByText('Reports on the map: 53')).toBeOnTheScreen();
});

test('an empty list shows an error once the server stops answering', async () => {
  const { renderPath, link } = await createSignedInApp('rosa');
  await renderPath('/review');
  await screen.findByText('No incident is waiting');
  link.isUp = false;
  await screen.findByText('This didn’t load');
  expect(screen.queryByText('No incident is waiting')).toBeNull();
});
