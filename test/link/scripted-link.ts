import type { AxiosResponse } from 'axios';
import { parseUploadMetadata } from '../fake-api/fake-uploads';
import type { ManualClock } from '../support/manual-clock';
import { httpAnswer, routeOf, type HttpRequest } from '../support/model-adapter';

export interface Passage {
  /** `record`, `preview`, `full`, `delete`, `probe`, or else the route. Each tus request is `full`. */
  what: string;
  reportId: string;
  photoId?: string;
  at: number;
  request: HttpRequest;
  /** Hands the request to the server. */
  deliver(changes?: Partial<HttpRequest>): Promise<AxiosResponse>;
}

/** What becomes of one request. */
export type Fate = (passage: Passage) => Promise<AxiosResponse>;

export const arrives: Fate = ({ deliver }) => deliver();
export const isLost: Fate = () =>
  Promise.reject(new Error('The Internet connection appears to be offline.'));
/** Fails in a way that does not tell whether the request arrived. */
export const isReset: Fate = () => Promise.reject(new Error('The network connection was lost.'));
export const losesAnswer: Fate = (passage) => passage.deliver().then(() => isReset(passage));
/** Delivers the first `fraction` of a chunk's bytes and then fails. Other requests just fail. */
export function isCutAt(fraction: number): Fate {
  return async (passage) => {
    const { data } = passage.request;
    if (passage.request.method === 'patch') {
      await passage.deliver({ data: data.slice(0, Math.floor(data.byteLength * fraction)) });
    }
    return isReset(passage);
  };
}
export const hangs: Fate = () => new Promise(() => undefined);
export function isAnswered(status: number, body?: unknown, headers = {}): Fate {
  return async ({ request }) => httpAnswer(request, status, body, headers);
}
export function isRefused(status: number, code: string, fields?: object): Fate {
  return isAnswered(status, { error: { code, message: code, fields } });
}
export const meetsLoginPage = isAnswered(200, '<html><title>Ferry Wi-Fi</title></html>');

const NAMES: Record<string, string> = {
  'post /reports': 'record',
  'delete /reports/:id': 'delete',
  'get /health': 'probe',
};

function describe(request: HttpRequest) {
  const { route, id } = routeOf(request);
  const { data } = request;
  if (data instanceof FormData) {
    return { what: String(data.get('kind')), reportId: id, photoId: String(data.get('id')) };
  }
  if (route === 'post /uploads') {
    const { reportId, photoId } = parseUploadMetadata(String(request.headers['Upload-Metadata']));
    return { what: 'full', reportId, photoId };
  }
  if (route === 'patch /uploads/:id') {
    const [reportId, photoId] = id.split('_');
    return { what: 'full', reportId, photoId };
  }
  const what = NAMES[route] ?? route;
  return { what, reportId: what === 'record' ? JSON.parse(data).id : id };
}

/** A link with no socket, on a manual clock, where a test decides the fate of each request. */
export function scriptedLink(
  clock: ManualClock,
  serve: (request: HttpRequest) => Promise<AxiosResponse>,
) {
  const log: Passage[] = [];
  let rules: { fate: Fate; applies: (passage: Passage) => boolean }[] = [];

  return {
    log,
    sent: (...kinds: string[]) => log.filter(({ what }) => kinds.includes(what)),
    /** The newest rule that applies wins. `only` names a kind of request, or picks them out. */
    set(fate: Fate, only?: string | ((passage: Passage) => boolean)) {
      const applies =
        typeof only === 'function' ? only : ({ what }: Passage) => what === (only ?? what);
      rules.unshift({ fate, applies });
    },
    heal: () => void (rules = []),
    adapter(request: HttpRequest) {
      // A request that is on its way arrives even if the phone has given up on it.
      const deliver: Passage['deliver'] = (changes) =>
        clock.during(serve({ ...request, ...changes, signal: undefined }));
      const passage = { ...describe(request), at: clock.now(), request, deliver };
      log.push(passage);
      const fate = rules.find(({ applies }) => applies(passage))?.fate ?? arrives;
      return new Promise<AxiosResponse>((resolve, reject) => {
        request.signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
        fate(passage).then(resolve, reject);
      });
    },
  };
}
