import { CHUNK_CONTENT_TYPE, TUS_VERSION } from '@tidecall/core/uploads';

interface Identified {
  id: string;
}

/** Sends single tus requests, and never throws on a status. */
export function createTusClient(url: string, accessToken?: string) {
  const commonHeaders = {
    'Tus-Resumable': TUS_VERSION,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const buildChunkHeaders = (offset: number) => ({
    ...commonHeaders,
    'Content-Type': CHUNK_CONTENT_TYPE,
    'Upload-Offset': String(offset),
  });

  async function send(method: string, path: string, headers = {}, bytes?: Buffer) {
    const response = await fetch(`${url}/${path}`, {
      method,
      headers: { ...commonHeaders, ...headers },
      body: bytes && new Uint8Array(bytes),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text && JSON.parse(text),
      path: response.headers.get('Location')!,
      offset: Number(response.headers.get('Upload-Offset') ?? NaN),
    };
  }

  return {
    send,
    buildChunkHeaders,
    create: (report: Identified, photo: Identified, length: number, headers = {}) =>
      send('POST', 'uploads', {
        'Upload-Length': String(length),
        'Upload-Metadata': `reportId ${btoa(report.id)},photoId ${btoa(photo.id)}`,
        ...headers,
      }),
    head: (path: string) => send('HEAD', path),
    patch: (path: string, offset: number, bytes: Buffer) =>
      send('PATCH', path, buildChunkHeaders(offset), bytes),
  };
}
