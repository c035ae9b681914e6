import type { ReportQuery } from '@tidecall/core/reports/request-schemas';
import {
  parseContentChanges,
  parseProfile,
  parseSignIn,
  parseSummary,
  parseTokens,
  reporterView,
  reviewerView,
} from './parse-responses';
import type { OpenRoutes, TidecallApi } from './tidecall-api';
import { parseNoContent, type Call, type Transport } from './transport';
import {
  buildChunkCall,
  buildChunkHeaders,
  buildCreationCall,
  buildMultipartCall,
} from './upload-calls';

/** Runs `request` with a usable access token, and once more with a new one if that is refused. */
export type Authorise = <Result>(request: (token: string) => Promise<Result>) => Promise<Result>;

/** Asks for the reporter's view, which a reviewer would not get of their own report. */
const AS_REPORTER = { mine: 1 };

const buildBearerHeader = (token: string) => ({ Authorization: `Bearer ${token}` });
const buildReportPath = (id: string, suffix = '') => `/reports/${encodeURIComponent(id)}${suffix}`;

function buildQueryParams({ mine, ...query }: Partial<ReportQuery>) {
  const params = Object.entries(query).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(',') || undefined : value,
  ]);
  return { ...Object.fromEntries(params), ...(mine && AS_REPORTER) };
}

export function createOpenRoutes({ send, isReachable, onResponse }: Transport): OpenRoutes {
  const post = <Result>(url: string, data: object, parse: Call<Result>['parse']) =>
    send({ method: 'post', url, data, parse });
  return {
    register: (registration) => post('/auth/register', registration, parseSignIn),
    login: (credentials) => post('/auth/login', credentials, parseSignIn),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }, parseTokens),
    logout: (refreshToken) => post('/auth/logout', { refreshToken }, parseNoContent),
    requestPasswordReset: (login) => post('/auth/forgot-password', { login }, parseNoContent),
    resetPassword: (reset) => post('/auth/reset-password', reset, parseSignIn),
    getContent: (since) =>
      send({ method: 'get', url: '/content', params: { since }, parse: parseContentChanges }),
    isReachable,
    onResponse,
  };
}

export function createHttpApi(transport: Transport, authorise: Authorise): TidecallApi {
  const send = <Result>(call: Call<Result>, signal?: AbortSignal) =>
    authorise((token) =>
      transport.send({
        ...call,
        signal,
        headers: { ...call.headers, ...buildBearerHeader(token) },
      }),
    );
  const get = <Result>(
    url: string,
    params: object,
    parse: Call<Result>['parse'],
    signal?: AbortSignal,
  ) => send({ method: 'get', url, params, parse }, signal);
  const sendAsReviewer = (method: 'post' | 'put', url: string, data: object) =>
    send({ method, url, data, parse: reviewerView.parseReport });
  const authoriseSource = (path: string, params: object) =>
    authorise(async (token) => ({
      uri: transport.buildUrl(path, params),
      headers: { ...transport.commonHeaders, ...buildBearerHeader(token) },
    }));

  return {
    ...createOpenRoutes(transport),
    getProfile: () => get('/me', {}, parseProfile),
    updateProfile: (data) => send({ method: 'put', url: '/me', data, parse: parseProfile }),
    deleteAccount: () => send({ method: 'delete', url: '/me', parse: parseNoContent }),
    registerDevice: (data) =>
      send({ method: 'put', url: '/me/device', data, parse: parseNoContent }),

    submitReport: (data, signal) =>
      send({ method: 'post', url: '/reports', data, parse: reporterView.parseReport }, signal),
    addUpdate(id, data, signal) {
      const url = buildReportPath(id, '/entries');
      return send({ method: 'post', url, data, parse: reporterView.parseReport }, signal);
    },
    getReport: (id, signal) =>
      get(buildReportPath(id), AS_REPORTER, reporterView.parseReport, signal),
    listReports: (query, signal) =>
      get('/reports', buildQueryParams(query), reporterView.parsePage, signal),
    deleteReport: (id, signal) =>
      send({ method: 'delete', url: buildReportPath(id), parse: parseNoContent }, signal),

    uploadPhoto: (upload, signal) => send(buildMultipartCall(upload), signal),
    openUpload: (description, signal) => send(buildCreationCall(description), signal),
    sendChunk: (upload, chunk, signal) => send(buildChunkCall(upload, chunk), signal),
    getChunkTarget: (upload) => ({
      url: transport.buildUrl(upload.path),
      headers: buildChunkHeaders(upload),
    }),
    photoSource: (reportId, photoId, size) =>
      authoriseSource(buildReportPath(reportId, `/photos/${encodeURIComponent(photoId)}`), {
        size,
      }),

    getReviewerReport: (id, signal) =>
      get(buildReportPath(id), {}, reviewerView.parseReport, signal),
    listReviewerReports: (query, signal) =>
      get('/reports', buildQueryParams(query), reviewerView.parsePage, signal),
    listNearbyReports: (id, signal) =>
      get(buildReportPath(id, '/nearby'), {}, reviewerView.parseList, signal),
    moveReport: (id, move) => sendAsReviewer('post', buildReportPath(id, '/state'), move),
    addEntry: (id, entry) => sendAsReviewer('post', buildReportPath(id, '/entries'), entry),
    updateFindings: (id, patch) => sendAsReviewer('put', buildReportPath(id, '/findings'), patch),
    setLead: (id, leadId) => sendAsReviewer('put', buildReportPath(id, '/lead'), { leadId }),
    getSummary: (query, signal) => get('/summary', query, parseSummary, signal),
    exportSource: (filter) => authoriseSource('/export/reports.csv', buildQueryParams(filter)),
  };
}
