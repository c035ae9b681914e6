import { estimateTrueTime } from '@tidecall/app/src/models/report/time-correction';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isLost, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';

function expectTimeNear(time: string, expected: number) {
  expect(Math.abs(Date.parse(time) - expected)).toBeLessThan(2 * SECOND_MS);
}

function expectTrueTimes(serverReport, trueTime: number) {
  expect(serverReport).toMatchObject({ state: 'submitted', timeEstimated: false });
  expectTimeNear(serverReport.observedAt, trueTime);
  expectTimeNear(serverReport.photos[0].takenAt, trueTime);
}

describe.each([
  ['16 minutes fast', 16 * MINUTE_MS],
  ['2 days slow', -2 * DAY_MS],
  ['40 days slow', -40 * DAY_MS],
])('with a clock that is %s', (_, skewMs) => {
  async function startSkewedPhone() {
    const phone = await startPhone();
    phone.setClockAhead(skewMs);
    return { phone, trueTime: phone.clock.now() };
  }

  test('an incident arrives with the true time on its record and its photo', async () => {
    const { phone, trueTime } = await startSkewedPhone();
    const report = await phone.submit(phone.incident());
    expectTrueTimes(phone.getServerReport(report), trueTime);
    expect(phone.model.inspect.alerts()).toHaveLength(1);
  });

  test('the time is true after an hour offline and a restart', async () => {
    const { phone, trueTime } = await startSkewedPhone();
    phone.link.set(isLost);
    const report = await phone.submit(phone.incident());
    await phone.clock.advance(HOUR_MS + SECOND_MS / 2);
    await phone.relaunch();
    await phone.sendNow();
    expectTimeNear(phone.getServerReport(report).observedAt, trueTime);
  });

  test('an offset that an earlier launch learned saves the second request', async () => {
    const { phone } = await startSkewedPhone();
    await phone.refresh();
    await phone.relaunch();
    await phone.submit(phone.incident());
    expect(phone.link.sent('record')).toHaveLength(1);
  });

  test.each([
    ['known', true],
    ['unknown', false],
  ])(
    'the time is true if the clock is set right while it waits, the offset %s',
    async (_, isKnown) => {
      const { phone, trueTime } = await startSkewedPhone();
      if (isKnown) await phone.refresh();
      phone.link.set(isLost);
      const report = await phone.submit(phone.incident());
      await phone.clock.advance(HOUR_MS / 2);
      phone.setClockAhead(0);
      if (isKnown) await phone.relaunch();
      await phone.sendNow();
      expectTrueTimes(phone.getServerReport(report), trueTime);
    },
  );

  test('a draft is accepted, with its true time, if the clock is set right before Submit', async () => {
    const { phone, trueTime } = await startSkewedPhone();
    const [identity, form] = [phone.engine.reports.newIdentity(), phone.incident()];
    await phone.engine.reports.saveDraft(identity, form);
    phone.setClockAhead(0);
    await phone.relaunch();
    expectTrueTimes(phone.getServerReport(await phone.submit(form, identity)), trueTime);
  });

  test('a later edit does not shift the time again', async () => {
    const { phone, trueTime } = await startSkewedPhone();
    const report = await phone.submit(phone.incident());
    await phone.edit(report, { count: '2' });
    await phone.edit(await phone.local(report), { count: '3' });
    expectTrueTimes(phone.getServerReport(report), trueTime);
    expect(phone.link.sent('full')).toHaveLength(1);
  });

  test('an update and its photo have the true time', async () => {
    const phone = await startPhone();
    const report = await phone.submit(phone.incident());
    phone.setClockAhead(skewMs);
    await phone.sendUpdate(report, { photos: [phone.photo()] });
    const [update] = phone.getServerReport(report).entries;
    expectTimeNear(update.observedAt, phone.clock.now());
    expectTimeNear(update.photos[0].takenAt, phone.clock.now());
  });
});

/** The clock lost 8 minutes while the app was closed. Its token is valid, so the record goes first. */
async function startUnnoticedSlowPhone() {
  const phone = await startPhone();
  await phone.relaunch({ inBackground: true });
  await phone.clock.advance(10 * MINUTE_MS);
  phone.setClockAhead(-8 * MINUTE_MS);
  await phone.relaunch();
  return { phone, trueTime: phone.clock.now() };
}

test('a record that was stored misdated is corrected before its photo is uploaded', async () => {
  const { phone, trueTime } = await startUnnoticedSlowPhone();
  const report = await phone.submit(phone.incident());
  expectTrueTimes(phone.getServerReport(report), trueTime);
  expect(phone.listRequestKinds().slice(-4)).toEqual(['record', 'record', 'preview', 'full']);
});

test('a misdated record that is acknowledged first gets a correction', async () => {
  const { phone, trueTime } = await startUnnoticedSlowPhone();
  phone.link.set(losesAnswer, 'record');
  const report = await phone.submit(phone.incident());
  phone.acknowledge(report.id);
  await phone.sendNow();

  const corrected = applyCorrections(phone.getServerReport(report));
  expectTimeNear(corrected.observedAt, trueTime);
  expectTimeNear(corrected.entries[0].photos[0].takenAt, trueTime);
});

test('a misdated record is corrected also if it is edited before any response', async () => {
  const { phone, trueTime } = await startUnnoticedSlowPhone();
  phone.link.set(losesAnswer, 'record');
  const report = await phone.submit(phone.incident());
  await phone.edit(report, { count: '2' });
  await phone.sendNow();
  expectTrueTimes(phone.getServerReport(report), trueTime);
});

test('a time that nothing can establish is sent as an estimate', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  phone.setClockAhead(-40 * DAY_MS);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(10 * MINUTE_MS);
  phone.setClockAhead(0);
  await phone.relaunch();
  await phone.sendNow();
  expect(phone.getServerReport(report)).toMatchObject({
    state: 'submitted',
    timeEstimated: true,
    photos: [{ timeEstimated: true }],
  });
});

test('the time is true if the clock was set back by the interval between two launches', async () => {
  const skewMs = 16 * MINUTE_MS;
  const phone = await startPhone();
  phone.setClockAhead(skewMs);
  await phone.refresh();
  phone.link.set(isLost);
  await phone.clock.advance(skewMs);
  phone.setClockAhead(0);
  await phone.relaunch();
  const trueTime = phone.clock.now();
  const report = await phone.submit(phone.incident());
  await phone.sendNow();
  expectTrueTimes(phone.getServerReport(report), trueTime);
});

test('a time is uncertain if the clock was set back by the duration of a sleep', () => {
  const trueTime = Date.UTC(2027, 0, 7);
  const sleepMs = 16 * MINUTE_MS;
  const reading = { launchId: 'a', deviceTime: trueTime, uptime: 0 };
  const serverTime = trueTime + SECOND_MS;
  const estimate = estimateTrueTime(
    {
      ...reading,
      offsetMs: -sleepMs,
      isOffsetFromSameLaunch: true,
      earliestTime: trueTime - sleepMs,
    },
    { launchId: 'a', deviceTime: serverTime, uptime: SECOND_MS, serverTime },
  );
  expect(estimate).toEqual({ time: trueTime, isUncertain: true });
});

test('a constant skew is removed exactly, however long the phone slept', () => {
  const duration = fc.integer({ min: 0, max: 10 * DAY_MS });
  const skew = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
  const trueTime = Date.UTC(2027, 0, 7);
  const property = fc.property(skew, duration, duration, (skewMs, awakeMs, asleepMs) => {
    const serverTime = trueTime + awakeMs + asleepMs;
    const reading = { launchId: 'a', deviceTime: trueTime + skewMs, uptime: 0 };
    const { time } = estimateTrueTime(
      { ...reading, offsetMs: 0, earliestTime: null },
      { launchId: 'a', deviceTime: serverTime + skewMs, uptime: awakeMs, serverTime },
    );
    expect(Math.abs(time - trueTime)).toBeLessThanOrEqual(MINUTE_MS);
  });
  fc.assert(property, { seed: 1 });
});
