import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { FakeModel } from '../fake-api/fake-model';
import { Refusal } from '../fake-api/refusal';

export type HttpRequest = InternalAxiosRequestConfig;

export function httpAnswer(config: HttpRequest, status: number, body?: unknown, headers = {}) {
  const data = typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
  return { config, status, statusText: '', headers, data } as AxiosResponse;
}

/** `post /reports/:id/photos`, and the id. */
export function routeOf({ method, url = '' }: HttpRequest) {
  const id = /^\/(?:reports|uploads)\/([^/]+)/.exec(url)?.[1] ?? '';
  return { route: `${method} ${id ? url.replace(id, ':id') : url}`, id };
}

/** An `httpAdapter` that calls the fake model with no socket, so it also works under Jest. */
export function modelAdapter(model: FakeModel) {
  return async (request: HttpRequest) => {
    const { route, id } = routeOf(request);
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    const body = typeof request.data === 'string' ? JSON.parse(request.data) : request.data;
    const given = Object.entries(request.params ?? {}).filter(([, value]) => value !== undefined);
    const query = Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
    const headers = Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const responseHeaders = { date: model.now().toUTCString() };
    const setHeaders = (added: object) => void Object.assign(responseHeaders, added);
    const routes: Record<string, () => unknown> = {
      'get /health': () => ({ ok: true }),
      'get /content': () => model.getContent(query.since),
      'post /auth/register': () => model.register(body),
      'post /auth/login': () => model.login(body),
      'post /auth/refresh': () => model.refresh(body),
      'post /auth/logout': () => model.logout(body),
      'post /auth/forgot-password': () => model.forgotPassword(body),
      'post /auth/reset-password': () => model.resetPassword(body),
      'get /me': () => model.getProfile(token),
      'put /me': () => model.changeProfile(token, body),
      'delete /me': () => model.deleteAccount(token),
      'put /me/device': () => model.registerDevice(token, body),
      'get /reports': () => model.listReports(token, query),
      'post /reports': () => model.submitReport(token, body).report,
      'get /reports/:id': () => model.getReport(token, id, query),
      'delete /reports/:id': () => model.deleteReport(token, id),
      'post /reports/:id/state': () => model.moveState(token, id, body),
      'post /reports/:id/entries': () => model.addEntry(token, id, body).report,
      'put /reports/:id/findings': () => model.updateFindings(token, id, body),
      'put /reports/:id/lead': () => model.setLead(token, id, body),
      'get /reports/:id/nearby': () => model.listNearbyReports(token, id),
      'get /summary': () => model.getSummary(token, query),
      'post /uploads': () => setHeaders(model.createUpload(token, headers)),
      'patch /uploads/:id': () =>
        setHeaders(model.appendToUpload(token, id, headers, new Uint8Array(body))),
      async 'post /reports/:id/photos'() {
        const [[photoId], [kind], [file]] = ['id', 'kind', 'file'].map((name) => body.getAll(name));
        const bytes = new Uint8Array(await file.arrayBuffer());
        return model.uploadPhoto(token, id, { id: photoId, kind }, bytes);
      },
    };
    try {
      const answer = await routes[route]!();
      return httpAnswer(request, answer === undefined ? 204 : 200, answer, responseHeaders);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message, fields } = error;
      return httpAnswer(request, status, { error: { code, message, fields } }, responseHeaders);
    }
  };
}
