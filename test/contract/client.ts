import { randomUUID } from 'node:crypto';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { apiClient } from '../support/api-client';
import { buildUpdateBody, makeJpeg } from '../support/samples';

export const SMALL_JPEG = await makeJpeg();

export const aRegistration = (changes: object = {}) => ({
  displayName: 'Mei Chan',
  phone: '+85291234567',
  email: `${randomUUID()}@example.org`,
  password: 'low tide at six',
  language: 'en',
  ...changes,
});

/** For `toMatchObject` on an answer. */
export const refusal = (status: number, code: string, fields?: object) => ({
  status,
  body: { error: { code, ...(fields && { fields }) } },
});

export const buildValidationError = (fields: object) => refusal(422, 'validation_failed', fields);

interface Identified {
  id: string;
}

export function clientOf(url: string, accessToken?: string) {
  const http = apiClient(url, accessToken);
  return {
    ...http,
    submit: (report: object) => http.post('/reports', report),
    read: async ({ id }: Identified) => (await http.get(`/reports/${id}`)).body,
    remove: ({ id }: Identified) => http.delete(`/reports/${id}`),
    move: ({ id }: Identified, from: string, to: string, more: object = {}) =>
      http.post(`/reports/${id}/state`, { id: randomUUID(), from, to, ...more }),
    sendUpdate: ({ id }: Identified, changes: object = {}) =>
      http.post(`/reports/${id}/entries`, buildUpdateBody(changes)),
    sendText: ({ id }: Identified, kind: 'message' | 'note', text: string) =>
      http.post(`/reports/${id}/entries`, { id: randomUUID(), kind, text }),
    setFindings: ({ id }: Identified, findings: object) =>
      http.put(`/reports/${id}/findings`, findings),
    setLead: ({ id }: Identified, lead: Identified | null) =>
      http.put(`/reports/${id}/lead`, { leadId: lead && lead.id }),
    upload: (report: Identified, photo: Identified, kind?: PhotoKind, bytes = SMALL_JPEG) =>
      http.upload(report.id, photo.id, bytes, kind),
  };
}

export async function signUp(url: string, changes?: object) {
  const registration = aRegistration(changes);
  const { body } = await clientOf(url).post('/auth/register', registration);
  const { accessToken, refreshToken, user } = body;
  return { ...clientOf(url, accessToken), ...registration, id: user.id, accessToken, refreshToken };
}

export type Client = ReturnType<typeof clientOf>;
