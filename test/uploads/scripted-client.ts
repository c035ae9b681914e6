import { createHttpApi } from '@tidecall/app/src/services/api/http-api';
import { createTransport } from '@tidecall/app/src/services/api/transport';
import { createFakeModel } from '../fake-api/fake-model';
import { scriptedLink } from '../link/scripted-link';
import { manualClock } from '../support/manual-clock';
import { modelAdapter } from '../support/model-adapter';
import { createNodeDevice } from '../support/node-device';

/** The app's API client, signed in, on a manual clock and a scripted link to the fake server. */
export function createScriptedClient() {
  const clock = manualClock(Date.now());
  const model = createFakeModel();
  const link = scriptedLink(clock, modelAdapter(model));
  const device = createNodeDevice({ clock, httpAdapter: link.adapter });
  const { accessToken } = model.register({
    displayName: 'Mei Chan',
    phone: '+85291234567',
    password: 'low tide at six',
  });
  const api = createHttpApi(createTransport(device), (request) => request(accessToken));

  /** Advances the clock by `ms`, and returns the result or the error of `call`. */
  async function settleWithin(ms: number, call: Promise<unknown>): Promise<any> {
    let outcome: unknown = 'pending';
    void call.catch((error) => error).then((value) => (outcome = value));
    await clock.advance(ms);
    return outcome;
  }
  return { api, clock, device, link, model, settleWithin };
}
