import type { Page, Route } from '@playwright/test';
import { chooseStatus } from './support/flow';
import { expect, test } from './support/journey';

// For each module that must load late, a string literal in its source.
const MODULE_MARKERS = {
  schemas: 'ValiError',
  queue: 'FROM jobs',
  httpClient: 'AxiosError',
  animations: '[Reanimated]',
  otherLanguage: '海訊遇到問題',
};

/** Stops the coverage, and returns the names of the markers in functions that have run. */
async function collectEvaluatedModules(page: Page) {
  const functions = (await page.coverage.stopJSCoverage()).flatMap(({ source, functions }) =>
    // The first function is the whole script.
    functions.slice(1).map(({ ranges: [{ startOffset, endOffset, count }] }) => ({
      text: source!.slice(startOffset, endOffset),
      count,
    })),
  );
  const entries = Object.entries(MODULE_MARKERS).map(([name, marker]) => {
    const matches = functions.filter(({ text }) => text.includes(marker));
    expect(matches.length, `functions that contain ${marker}`).toBeGreaterThan(0);
    return { name, isEvaluated: matches.some(({ count }) => count > 0) };
  });
  return entries.filter(({ isEvaluated }) => isEvaluated).map(({ name }) => name);
}

test('Start and the emergency panel are drawn before schemas, the queue or other languages are evaluated', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: 'about:blank' });
  // SQLite's code never arrives, so the database never opens.
  await phone.context.route('**/*.wasm', () => undefined);
  await phone.page.coverage.startJSCoverage();
  await phone.page.goto('/');
  await chooseStatus(phone, 'injured');
  await expect(phone.text('Call now')).toBeVisible();
  await expect(phone.text('Within 8 m')).toBeVisible();
  expect(await collectEvaluatedModules(phone.page)).toEqual([]);
});

test('the statuses do not move when the database opens and two cards appear', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await chooseStatus(phone, 'injured');
  await phone.choose('On shore');
  await phone.tap('Back');
  await expect(phone.text('Finish your report')).toBeVisible();
  const pendingRoute = new Promise<Route>((resolve) => phone.context.route('**/*.wasm', resolve));
  await phone.page.goto('/');
  const lastStatus = phone.page.getByRole('button', { name: /^Dead/ });
  const initialBox = await lastStatus.boundingBox();

  await (await pendingRoute).continue();
  await expect(phone.text('Finish your report')).toBeInViewport();
  await expect(phone.text('Get ready for sea')).toBeVisible();
  expect(await lastStatus.boundingBox()).toEqual(initialBox);
});
