import { SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { hangs } from '../link/scripted-link';
import { startPhone } from './test-phone';

/** Three photos, of which the first has hung for long enough to count as stalled. */
async function submitWithStalledUpload() {
  const phone = await startPhone();
  const form = phone.incident(3);
  phone.link.set(hangs, ({ photoId, what }) => what === 'full' && photoId === form.photos[0].id);
  const report = await phone.submit(form);
  await phone.clock.advance(15 * SECOND_MS);
  return { phone, report };
}

test("an upload that hangs is shown as stalled, and its report's other photos pass it", async () => {
  const { phone, report } = await submitWithStalledUpload();
  expect(await phone.delivery(report)).toMatchObject({ photosSent: 2 });
  expect(phone.summary().transfers).toMatchObject([{ kind: 'full', isStalled: true }]);
});

test('"Send now" restarts a stalled upload', async () => {
  const { phone, report } = await submitWithStalledUpload();
  await phone.sendNow();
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
