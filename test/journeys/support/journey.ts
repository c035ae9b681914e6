import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/test-server';
import { openPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  server: TestServer;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

/** Each journey has a real server of its own, and fails if the app throws. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },
  openPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await openPhone(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.crashes)).toEqual([]);
  },
});

export { expect };
