import { randomUUID } from 'node:crypto';
import type { Registration } from '@tidecall/core/accounts/schemas';
import type { State } from '@tidecall/core/reports/vocabulary';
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

  function signInReviewer() {
    const { accessToken, user } = model.register(registrationOf('rosa'));
    model.grantReviewer(user.id);
    return accessToken;
  }

  function moveState(id: string, to: State) {
    const token = signInReviewer();
    model.moveState(token, id, { id: randomUUID(), from: model.getReport(token, id).state, to });
  }

  return {
    clock,
    model,
    acknowledge: (id: string) => moveState(id, 'acknowledged'),
    closeReport(id: string) {
      model.updateFindings(signInReviewer(), id, { outcome: 'not_found' });
      moveState(id, 'closed');
    },
    sendMessage: (id: string, text: string) =>
      model.addEntry(signInReviewer(), id, { id: randomUUID(), kind: 'message', text }),
    getServerReport: ({ id }: { id: string }) =>
      model.inspect.reports().find((report) => report.id === id)!,
  };
}
