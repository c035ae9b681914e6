import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { randomUUID } from 'node:crypto';
import { createFakeModel } from '../fake-api/fake-model';
import { createFakeDevice } from './fake-device';
import { modelAdapter, routeOf, type HttpRequest } from './model-adapter';
import { renderApp } from './render-app';
import { incidentBody } from './samples';

const PASSWORD = 'at high tide';

/** Creates a fake device backed by the fake API, signed in as Mei (reporter) or Rosa (reviewer). */
export async function createSignedInApp(userName: 'mei' | 'rosa') {
  const model = createFakeModel();
  const register = (displayName: string, phone: string) =>
    model.register({ displayName, phone, password: PASSWORD, language: 'en' });
  const users = {
    mei: register('Mei Chan', '+85291230001'),
    rosa: register('Rosa Lam', '+85291230002'),
  };
  model.grantReviewer(users.rosa.user.id);

  const link = { isUp: true, dropResponseForRoute: '' };
  const requests: HttpRequest[] = [];
  const device = createFakeDevice({
    async httpAdapter(request) {
      if (!link.isUp) throw new Error('Network unreachable: link.isUp is false');
      requests.push(request);
      const response = await modelAdapter(model)(request);
      if (routeOf(request).route === link.dropResponseForRoute)
        throw new Error(`Response dropped for ${link.dropResponseForRoute}`);
      return response;
    },
  });
  const engine = await openEngine(device);
  const signIn = (name = userName) =>
    engine.session.signIn({ login: users[name].user.phone, password: PASSWORD });
  await signIn();

  return {
    model,
    link,
    device,
    engine,
    signIn,
    renderPath: (path: string) => renderApp(path, device),
    getRequestBodies: (route: string) =>
      requests.filter((each) => routeOf(each).route === route).map(({ data }) => JSON.parse(data)),
    submitReport: (body = incidentBody()) => model.submitReport(users.mei.accessToken, body).report,
    deleteReport: ({ id }) => model.deleteReport(users.mei.accessToken, id),
    acknowledgeReport: ({ id, state }, note?: string) =>
      model.moveState(users.rosa.accessToken, id, {
        id: randomUUID(),
        from: state,
        to: 'acknowledged',
        note,
      }),
  };
}
