import { profileSchema, signInSchema } from '@tidecall/core/accounts/schemas';
import { contentChangesSchema } from '@tidecall/core/content/schemas';
import {
  reportPageSchema,
  reportSchema,
  storedPhotoSchema,
} from '@tidecall/core/reports/answer-schemas';
import type { ReportQuery } from '@tidecall/core/reports/request-schemas';
import { z } from 'zod';
import type { UploadPart } from '../files/photo-files';
import type { OpenRoutes, TidecallApi } from './tidecall-api';
import type { Call, Transport } from './transport';

/** Runs `request` with a usable access token, and once more with a new one if that is refused. */
export type Authorise = <Result>(request: (token: string) => Promise<Result>) => Promise<Result>;

const nothing = z.void();
const tokensSchema = signInSchema.omit({ user: true });
const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
const reportUrl = (id: string) => `/reports/${encodeURIComponent(id)}`;

function queryParams({ state, status, mine, ...rest }: Partial<ReportQuery>) {
  const commaList = (values?: string[]) => values?.join(',') || undefined;
  return {
    ...rest,
    state: commaList(state),
    status: commaList(status),
    mine: mine ? 1 : undefined,
  };
}

export function createOpenRoutes({ send, isReachable }: Transport): OpenRoutes {
  const post = <Body>(url: string, data: object, answer: Call<Body>['answer']) =>
    send({ method: 'post', url, data, answer });
  return {
    register: (registration) => post('/auth/register', registration, signInSchema),
    login: (credentials) => post('/auth/login', credentials, signInSchema),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }, tokensSchema),
    logout: (refreshToken) => post('/auth/logout', { refreshToken }, nothing),
    requestPasswordReset: (login) => post('/auth/forgot-password', { login }, nothing),
    resetPassword: (reset) => post('/auth/reset-password', reset, signInSchema),
    getContent: (since) =>
      send({ method: 'get', url: '/content', params: { since }, answer: contentChangesSchema }),
    isReachable,
  };
}

export function createHttpApi(transport: Transport, authorise: Authorise): TidecallApi {
  const send = <Body>(call: Call<Body>) =>
    authorise((token) =>
      transport.send({ ...call, headers: { ...call.headers, ...bearer(token) } }),
    );
  const source = (url: string, params: object) =>
    authorise(async (token) => ({ uri: transport.addressOf(url, params), headers: bearer(token) }));

  return {
    ...createOpenRoutes(transport),
    getProfile: () => send({ method: 'get', url: '/me', answer: profileSchema }),
    updateProfile: (data) => send({ method: 'put', url: '/me', data, answer: profileSchema }),
    deleteAccount: () => send({ method: 'delete', url: '/me', answer: nothing }),
    registerDevice: (data) => send({ method: 'put', url: '/me/device', data, answer: nothing }),
    submitReport: (data, signal) =>
      send({ method: 'post', url: '/reports', data, signal, answer: reportSchema }),
    uploadPhoto({ reportId, photoId, kind, file, onProgress }, signal) {
      const data: { append(name: string, value: string | UploadPart): void } = new FormData();
      data.append('id', photoId);
      data.append('kind', kind);
      data.append('file', file);
      return send({
        method: 'post',
        url: `${reportUrl(reportId)}/photos`,
        headers: { 'Content-Type': 'multipart/form-data' },
        data,
        signal,
        onUploadProgress: (share) => onProgress?.(share),
        answer: storedPhotoSchema,
      });
    },
    getReport: (id, signal) =>
      send({ method: 'get', url: reportUrl(id), signal, answer: reportSchema }),
    listReports(query, signal) {
      const params = queryParams(query);
      return send({ method: 'get', url: '/reports', params, signal, answer: reportPageSchema });
    },
    moveReport: (id, data) =>
      send({ method: 'post', url: `${reportUrl(id)}/state`, data, answer: reportSchema }),
    deleteReport: (id, signal) =>
      send({ method: 'delete', url: reportUrl(id), signal, answer: nothing }),
    photoSource: (reportId, photoId, size) =>
      source(`${reportUrl(reportId)}/photos/${encodeURIComponent(photoId)}`, { size }),
    exportSource: (filter) => source('/export/reports.csv', queryParams(filter)),
  };
}
