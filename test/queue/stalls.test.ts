import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { hangs, type Passage } from '../link/scripted-link';
import { startPhone } from './test-phone';

const PHOTO_BYTES = 1_000_000;
const handOver = ({ request }: Passage, progress: number) =>
  request.onUploadProgress!({ loaded: progress * PHOTO_BYTES, progress } as never);

test('an upload that takes ten minutes but keeps moving is never cut, and shows its share', async () => {
  const phone = await startPhone();
  phone.link.set(async (passage) => {
    for (let step = 1; step <= 30; step += 1) {
      await phone.clock.sleep(20 * SECOND_MS);
      handOver(passage, step / 30);
    }
    return passage.deliver();
  }, 'full');
  const report = await phone.submit(phone.incident());

  await phone.clock.advance(5 * MINUTE_MS);
  expect(phone.summary().transfers).toEqual([
    { reportId: report.id, kind: 'full', subject: report.form.photos[0]!.id, share: 0.5 },
  ]);
  await phone.clock.advance(5 * MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
  expect(phone.link.sent('full')).toHaveLength(1);
});

async function withPhotoInSocketBuffer(drainMs: number) {
  const phone = await startPhone();
  phone.link.set((passage) => {
    handOver(passage, 1);
    return phone.clock.sleep(drainMs).then(passage.deliver);
  }, 'full');
  return { phone, report: await phone.submit(phone.incident()) };
}

test('a photo that the socket swallowed whole may drain in silence, through "Send now" too', async () => {
  const { phone, report } = await withPhotoInSocketBuffer(4 * MINUTE_MS);
  await phone.clock.advance(2 * MINUTE_MS);
  await phone.sendNow();
  await phone.clock.advance(2 * MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
  expect(phone.link.sent('full')).toHaveLength(1);
});

test('it is given up within two minutes if the link dies', async () => {
  const { phone } = await withPhotoInSocketBuffer(Infinity);
  phone.link.set(hangs);
  await phone.clock.advance(2 * MINUTE_MS);
  expect(phone.link.sent('full')[0]!.request.signal!.aborted).toBe(true);
});

test('it is sent again if only its own connection has died', async () => {
  const { phone, report } = await withPhotoInSocketBuffer(Infinity);
  phone.link.heal();
  await phone.clock.advance(10 * MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('a record that hangs on the old network starts again on the new one', async () => {
  const phone = await startPhone();
  phone.link.set(hangs);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(6 * SECOND_MS);
  phone.link.heal();
  phone.device.network.reconnect();
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test('a reconnection just after Submit costs a hanging record five seconds, not its timeout', async () => {
  const phone = await startPhone();
  phone.link.set(hangs);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(SECOND_MS);
  phone.link.heal();
  phone.device.network.reconnect();
  await phone.clock.advance(4 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('pressing "Send now" again and again does not keep a slow record from arriving', async () => {
  const phone = await startPhone();
  phone.link.set(async (passage) => {
    await phone.clock.sleep(12 * SECOND_MS);
    return passage.request.signal!.aborted ? hangs(passage) : passage.deliver();
  }, 'record');
  const report = await phone.submit(phone.incident());
  for (let tap = 0; tap < 20; tap += 1) {
    await phone.clock.advance(SECOND_MS);
    phone.engine.queue.sendNow();
  }
  expect(await phone.stage(report)).toBe('submitted');
});
