import { APP_VERSION_HEADER } from '@tidecall/core/app-version';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { create, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { Clock } from '../clock/clock';
import type { NetworkMonitor } from '../network/network-monitor';
import { ApiError, isLinkFailure } from './api-error';
import { classifyNetworkError } from './network-error';
import { IDLE_TIMEOUT_MS, startIdleTimeout } from './request-timeout';
import {
  classifyErrorResponse,
  classifyUnreadableResponse,
  parseErrorBody,
  type HttpResponse,
} from './response-error';

export interface TransportDevice {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  network: NetworkMonitor;
  /** Left out, it is XMLHttpRequest where there is one, else Node's HTTP. */
  httpAdapter?: AxiosRequestConfig['adapter'];
}

export interface Call<Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: string;
  /** Parses a 2xx response. It must throw on any that is not Tidecall's. */
  parse: (response: HttpResponse) => Result;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** The longest time with no response data. */
  timeoutMs?: number;
}

/** A response from Tidecall's server, as opposed to a proxy or a captive portal. */
export interface ResponseEvent {
  isSuccess: boolean;
  /** The server's clock minus the phone's, or null if this response does not establish it. */
  clockOffsetMs: number | null;
}

export interface Transport {
  send: <Result>(call: Call<Result>) => Promise<Result>;
  buildUrl: (path: string, params?: object) => string;
  /** Sent with every request. */
  commonHeaders: Record<string, string>;
  isReachable: () => Promise<boolean>;
  onResponse: (listener: (event: ResponseEvent) => void) => () => void;
}

const HEALTH_PATH = '/health';
const NO_CONTENT = 204;
const healthSchema = v.object({ ok: v.boolean() });

export function parseNoContent({ status }: HttpResponse): void {
  if (status !== NO_CONTENT) throw new Error(`Expected status ${NO_CONTENT}, got ${status}`);
}

function measureClockOffset({ status, headers }: HttpResponse, sentAt: number, now: number) {
  // The header is rounded down to the second.
  const serverTime = Date.parse(String(headers.date)) + SECOND_MS / 2;
  // Otherwise the app was suspended, or its clock was set, during the request.
  const isFresh = now >= sentAt && now - sentAt <= MINUTE_MS;
  // A response with no body could be a captive portal's.
  return isFresh && status !== NO_CONTENT && !Number.isNaN(serverTime) ? serverTime - now : null;
}

export function createTransport(device: TransportDevice): Transport {
  const { apiUrl, appVersion, clock, network, httpAdapter } = device;
  const listeners = new Set<(event: ResponseEvent) => void>();
  let lastServerTime = -Infinity;
  const commonHeaders = { [APP_VERSION_HEADER]: appVersion };
  const http = create({
    baseURL: apiUrl,
    headers: commonHeaders,
    // Never fetch: Expo's cannot stream a file from its uri.
    adapter: httpAdapter ?? ['xhr', 'http'],
    maxRedirects: 0,
    validateStatus: () => true,
  });

  async function fetchResponse(call: Omit<Call<unknown>, 'parse'>): Promise<HttpResponse> {
    const { signal, timeoutMs = IDLE_TIMEOUT_MS, ...request } = call;
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    let timeoutError: ApiError | undefined;
    const timeout = startIdleTimeout({
      clock,
      timeoutMs,
      probeServer: request.url === HEALTH_PATH ? undefined : probeServer,
      onTimeout(error) {
        timeoutError = error;
        abort();
      },
    });
    const wasOffline = network.isOffline();
    try {
      return await http.request<unknown>({
        ...request,
        signal: controller.signal,
        onDownloadProgress: () => timeout.restart(),
      });
    } catch (cause) {
      if (timeoutError) throw timeoutError;
      const isDateConfirmed = Math.abs(clock.now() - lastServerTime) < DAY_MS;
      throw classifyNetworkError(cause, { wasOffline: await wasOffline, isDateConfirmed });
    } finally {
      timeout.stop();
      signal?.removeEventListener('abort', abort);
    }
  }

  function emitResponse(response: HttpResponse, sentAt: number) {
    const clockOffsetMs = measureClockOffset(response, sentAt, clock.now());
    if (clockOffsetMs !== null) lastServerTime = clock.now() + clockOffsetMs;
    listeners.forEach((listener) => listener({ isSuccess: response.status < 300, clockOffsetMs }));
  }

  async function send<Result>({ parse, ...request }: Call<Result>): Promise<Result> {
    const sentAt = clock.now();
    const response = await fetchResponse(request);
    if (response.status >= 300) {
      if (parseErrorBody(response)) emitResponse(response, sentAt);
      throw classifyErrorResponse(response, clock.now());
    }
    let result: Result;
    try {
      result = parse(response);
    } catch (cause) {
      throw cause instanceof ApiError ? cause : classifyUnreadableResponse(response, cause);
    }
    emitResponse(response, sentAt);
    return result;
  }

  function probeServer() {
    return send({
      method: 'get',
      url: HEALTH_PATH,
      parse: ({ data }) => v.parse(healthSchema, data),
    });
  }

  return {
    send,
    commonHeaders,
    buildUrl: (url, params) => http.getUri({ url, params }),
    isReachable: () =>
      probeServer().then(
        () => true,
        (error: unknown) => !isLinkFailure(error),
      ),
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
