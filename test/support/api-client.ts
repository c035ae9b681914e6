import type { PhotoKind } from '@tidecall/core/reports/vocabulary';

export type ApiClient = ReturnType<typeof apiClient>;

/** Speaks HTTP and never throws on a status. An answer's `body` is parsed JSON, or else a Buffer. */
export function apiClient(url: string, accessToken?: string) {
  /** Sends a string or a form as it is, and anything else as JSON. */
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path),
    upload(reportId: string, photoId: string, jpeg: Buffer, kind?: PhotoKind) {
      const form = new FormData();
      form.set('id', photoId);
      if (kind) form.set('kind', kind);
      form.set('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
      return send('POST', `/reports/${reportId}/photos`, form);
    },
  };
}
