import type { Submission } from '@tidecall/core/reports/request-schemas';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Person } from '../../support/cast';
import { incidentBody, makeJpeg } from '../../support/samples';
import type { Phone } from './phone';

/** Sends a report and all of its photos, as another phone would have. */
export async function sendReport(reporter: Person, report: Submission = incidentBody()) {
  expect((await reporter.post('/reports', report)).status).toBe(201);
  for (const { id } of report.photos) await reporter.upload(report.id, id, await makeJpeg());
  return report;
}

export async function acknowledgeReport(reviewer: Person, report: Submission, note?: string) {
  const move = { id: randomUUID(), from: 'submitted', to: 'acknowledged', note };
  expect((await reviewer.post(`/reports/${report.id}/state`, move)).status).toBe(200);
}

/** The report's card in whichever list is showing. */
export const getReportCard = ({ page }: Phone, { refCode }: { refCode: string }) =>
  page.getByRole('button', { name: refCode }).and(page.locator(':not([role=alert] *)'));

export const getHistoryList = ({ page }: Phone) => page.getByRole('list', { name: 'History' });

export const getFirstPhoto = ({ page }: Phone) =>
  page
    .getByRole('button', { name: /^Photo 1 of/ })
    .locator('img')
    .last();
