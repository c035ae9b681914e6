import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** As a phone's text-size setting does: type grows, spacing doesn't. */
export function setTextSize(page: Page, percent: number) {
  return page.evaluate(
    (size) => void (document.documentElement.style.fontSize = size),
    `${percent}%`,
  );
}

/** Runs axe's WCAG rules, with 7:1 contrast, in both themes. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))),
    );
    const { violations } = await new AxeBuilder({ page })
      .options({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        rules: { 'color-contrast-enhanced': { enabled: true } },
        resultTypes: ['violations'],
      })
      .setLegacyMode()
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(found, `${colorScheme} theme`).toEqual([]);
  }
}
