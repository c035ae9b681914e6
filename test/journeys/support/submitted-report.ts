import { expect } from '@playwright/test';
import type { Person } from '../../support/cast';

/** A person's newest report as the server holds it, once all of it has arrived. */
export async function waitForSubmittedReport(person: Person) {
  const fetchNewestReport = async () => (await person.get('/reports?mine=1')).body.items[0];
  await expect
    .poll(async () => (await fetchNewestReport())?.state, { timeout: 60_000 })
    .toBe('submitted');
  return (await person.get(`/reports/${(await fetchNewestReport()).id}`)).body;
}
