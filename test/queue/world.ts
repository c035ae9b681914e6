import { randomUUID } from 'node:crypto';
import type { Registration } from '@tidecall/core/accounts/schemas';
import { createFakeModel } from '../fake-api/fake-model';
import { manualClock } from '../support/manual-clock';

export const registrationOf = (name: string): Registration => ({
  displayName: name,
  phone: '+85291234567',
  email: `${name}@example.org`,
  password: `${name} at high tide`,
  language: 'en',
});

/** The fake server and its reviewer, on a clock that any number of phones can share. */
export function createWorld() {
  const clock = manualClock();
  const model = createFakeModel({ now: () => new Date(clock.now()) });
  function acknowledge(id: string) {
    const { accessToken, user } = model.register(registrationOf('rosa'));
    model.grantReviewer(user.id);
    const { state } = model.getReport(accessToken, id);
    model.moveState(accessToken, id, { id: randomUUID(), from: state, to: 'acknowledged' });
  }
  return { clock, model, acknowledge };
}
