import { getLocalFacts } from '@tidecall/app/src/features/report-view/report-facts';
import { getLatestPosition } from '@tidecall/core/reports/current-report';
import { MINUTE_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost } from '../link/scripted-link';
import { startPhone } from '../queue/test-phone';

const UPDATE_POSITION = { lat: 22.2, lng: 114.2, accuracyM: 8 };
const EDITED_LAT = 22.3;

const ACTIONS = {
  move: (phone, report) => phone.sendUpdate(report, { change: 'moved', position: UPDATE_POSITION }),
  editPin: (phone, report) => phone.edit(report, { pin: { ...report.form.pin, lat: EDITED_LAT } }),
  editCount: (phone, report) => phone.edit(report, { count: '7' }),
};

test.each([
  ['editPin', 'move', UPDATE_POSITION.lat],
  ['move', 'editCount', UPDATE_POSITION.lat],
  ['move', 'editPin', EDITED_LAT],
] as const)(
  'after %s, then %s offline, the reporter sees the position that the team gets',
  async (sentAction, queuedAction, expectedLat) => {
    const phone = await startPhone();
    const report = await phone.submit(phone.incident());
    await ACTIONS[sentAction](phone, report);
    await phone.clock.advance(MINUTE_MS);
    phone.link.set(isLost);
    await ACTIONS[queuedAction](phone, report);
    expect(getLocalFacts(await phone.local(report)).spot.lat).toBe(expectedLat);

    await phone.sendNow();
    expect(getLocalFacts(await phone.local(report)).spot.lat).toBe(expectedLat);
    expect(getLatestPosition(phone.getServerReport(report)).lat).toBe(expectedLat);
  },
);

test('an update’s photo without a position takes the latest one', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  await ACTIONS.move(phone, report);
  await phone.sendUpdate(report, { photos: [{ ...phone.photo(), lat: null, lng: null }] });
  expect(phone.getServerReport(report).entries.at(-1).photos).toMatchObject([
    { lat: UPDATE_POSITION.lat, locationEstimated: true },
  ]);
});
