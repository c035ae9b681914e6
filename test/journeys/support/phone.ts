import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildPreview } from '../../support/preview-build';
import { servePreview } from '../../support/preview-site';

export const OFF_TAI_O = { lat: 22.2471, lng: 113.8402 };

export interface PhoneOptions extends BrowserContextOptions {
  position?: { lat: number; lng: number; accuracyM?: number };
  signedInAs?: { authId: string; password: string };
  path?: string;
}

const asFix = ({ lat, lng, accuracyM = 8 }) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

/** Fills in the sign-in form, in whichever language it shows. */
export async function signIn(page: Page, { authId, password }) {
  await page.locator('[autocomplete=username]').fill(authId);
  const passwordBox = page.locator('[autocomplete=current-password]');
  await passwordBox.fill(password);
  await passwordBox.press('Enter');
  await expect(passwordBox).toBeHidden();
}

/** Read by dev/app/seed-sign-in.ts before the first screen. */
function createSignInSeed(origin: string, { authId, password }) {
  const seed = { name: 'seeded-credentials', value: JSON.stringify({ login: authId, password }) };
  return { cookies: [], origins: [{ origin, localStorage: [seed] }] };
}

/** A fresh install of the app in Chromium. Location and camera are allowed unless `permissions` says otherwise. */
export async function openPhone(browser: Browser, apiUrl: string, options: PhoneOptions = {}) {
  const { position = OFF_TAI_O, signedInAs, path: firstPath, ...contextOptions } = options;
  const folder = await buildPreview();
  const site = await servePreview(folder, apiUrl);
  const context = await browser.newContext({
    baseURL: site.url,
    viewport: { width: 360, height: 640 },
    locale: 'en-HK',
    timezoneId: 'Asia/Hong_Kong',
    permissions: ['geolocation', 'camera'],
    geolocation: asFix(position),
    storageState: signedInAs && createSignInSeed(site.url, signedInAs),
    ...contextOptions,
  });
  const page = await context.newPage();
  const crashes: string[] = [];
  page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));

  // A phone holds the app's own files, so they load with no network too.
  const serveAppFilesLocally = () =>
    context.route(new RegExp(`^${site.url}/(?!api/)`), (route) => {
      const file = path.join(folder, decodeURIComponent(new URL(route.request().url()).pathname));
      return route.fulfill({
        path: path.extname(file) && existsSync(file) ? file : path.join(folder, 'index.html'),
      });
    });
  if (contextOptions.offline) await serveAppFilesLocally();
  await page.goto(firstPath ?? '/');
  if (signedInAs) await page.getByRole('heading').first().waitFor();

  return {
    page,
    context,
    crashes,
    /** Airplane mode: the connectivity flag goes down too. */
    goOffline: () => serveAppFilesLocally().then(() => context.setOffline(true)),
    goOnline: () => context.setOffline(false),
    /** The phone says that it is connected while nothing passes. */
    cutLink: () => void (site.link.up = false),
    restoreLink: () => void (site.link.up = true),
    moveTo: (next) => context.setGeolocation(asFix(next)),
    tap: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    choose: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),
    field: (name: string | RegExp) =>
      page.getByLabel(name, { exact: true }).filter({ visible: true }),
    /** Screens further back stay in the page, hidden, so this finds only what is showing. */
    text: (words: string | RegExp) =>
      page.getByText(words).and(page.locator(':visible:not([aria-hidden=true] *)')).first(),
    close: () => context.close().finally(site.close),
  };
}
export type Phone = Awaited<ReturnType<typeof openPhone>>;
