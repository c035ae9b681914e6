import { create, type AxiosRequestConfig } from 'axios';
import { z, type ZodType } from 'zod';
import type { Clock } from '../clock/clock';
import { ApiError, failedWith } from './api-error';
import { readAnswer } from './read-answer';
import { watchForStall } from './stall-watch';

export interface TransportDevice {
  apiUrl: string;
  clock: Clock;
  /** Left out, it is XMLHttpRequest where there is one, else Node's HTTP. */
  httpAdapter?: AxiosRequestConfig['adapter'];
}

export interface Call<Body> {
  method: 'get' | 'post' | 'put' | 'delete';
  url: string;
  answer: ZodType<Body>;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onUploadProgress?: (share: number) => void;
}

export interface Transport {
  send<Body>(call: Call<Body>): Promise<Body>;
  addressOf(url: string, params: object): string;
  isReachable: () => Promise<boolean>;
}

const healthSchema = z.object({});

export function createTransport({ apiUrl, clock, httpAdapter }: TransportDevice): Transport {
  const http = create({
    baseURL: apiUrl,
    // Never fetch: Expo's cannot stream a file from its uri.
    adapter: httpAdapter ?? ['xhr', 'http'],
    maxRedirects: 0,
    validateStatus: () => true,
  });

  async function send<Body>({ answer, signal, onUploadProgress, ...request }: Call<Body>) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    const watch = watchForStall(clock, isReachable, abort);
    try {
      const response = await http.request<unknown>({
        ...request,
        signal: controller.signal,
        onDownloadProgress: () => watch.progressed(),
        onUploadProgress:
          onUploadProgress &&
          (({ loaded, progress = 0 }) => {
            watch.progressed(loaded);
            onUploadProgress(progress);
          }),
      });
      return readAnswer(response, answer, clock.now());
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError('no_link', { cause });
    } finally {
      watch.stop();
      signal?.removeEventListener('abort', abort);
    }
  }

  function isReachable(): Promise<boolean> {
    return send({ method: 'get', url: '/health', answer: healthSchema }).then(
      () => true,
      (error) => !failedWith(error, 'no_link'),
    );
  }

  return { send, isReachable, addressOf: (url, params) => http.getUri({ url, params }) };
}
