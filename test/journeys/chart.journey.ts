import { metresBetween } from '@tidecall/core/position/distance';
import { parsePosition } from '@tidecall/core/position/parse-position';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { expectAccessible, setTextSize } from './support/access';
import { openDetails } from './support/flow';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';

const SHEK_O_BEACH = { lat: 22.2287, lng: 114.2508 };
const LANGUAGE_CASES = [
  {
    language: 'en',
    locale: 'en-HK',
    skip: 'Skip',
    open: 'Type a place or coordinates',
    query: 'shek o',
    name: 'Shek O Beach',
  },
  {
    language: 'zh-Hant',
    locale: 'zh-HK',
    skip: '略過',
    open: '輸入地名或坐標',
    query: '石澳',
    name: '石澳泳灘',
  },
];

for (const { language, locale, skip, open, query, name } of LANGUAGE_CASES) {
  test(`offline with location denied, two taps and a name put the pin on a beach in ${language}`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({ permissions: [], locale });
    await phone.goOffline();
    await phone.tap(new RegExp(`^${STATUS_NAMES.sighting[language]}`));
    await phone.tap(skip);

    await phone.tap(open);
    await expect(phone.page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await phone.page.keyboard.type(query);
    await phone.tap(new RegExp(`^${name}`));

    const pin = parsePosition(await phone.text(/^22°.*E$/).innerText());
    expect(metresBetween(pin, SHEK_O_BEACH)).toBeLessThan(150);
  });
}

function getChartLabel({ page }: Phone, name: string) {
  return page.getByRole('dialog').getByTestId('chart').getByText(name, { exact: true }).first();
}

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Leaves the button held down. */
async function startDrag({ page }: Phone, [x, y]: number[], [deltaX, deltaY]: number[]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 10 });
}

test('a pin is placed on the chart by tap, zoom, drag and pan', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [] });
  const { page, tap, text } = phone;
  const picker = page.getByRole('dialog');
  const pin = picker.getByTestId('chart-pin');
  await openDetails(phone, 'sighting');
  await tap('Place the pin');

  await test.step('a tap while zoomed out is vague', async () => {
    const dot = getChartLabel(phone, 'Tung Ping Chau').locator('xpath=preceding-sibling::*[1]');
    await page.mouse.click(...(await getCentre(dot)));
    await expect(text(/Within 2\.\d km · Zoom in and tap again/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('a drag at the closest zoom has the accuracy of the coastline', async () => {
    for (let zoomCount = 0; zoomCount < 6; zoomCount += 1) await tap('Zoom in');
    await startDrag(phone, await getCentre(pin), [-150, 0]);
    await page.mouse.up();
    await expect(text(/\d00 m west of the middle of Tung Ping Chau/)).toBeVisible();
    await expect(text('Within 240 m')).toBeVisible();
  });

  await test.step('a pan moves the drawing, and redraws it only on release', async () => {
    const getDrawing = () =>
      picker
        .getByTestId('chart')
        .locator('svg')
        .evaluateAll((sheets) => sheets.map((sheet) => sheet.innerHTML).join());
    const drawingBefore = await getDrawing();
    const [pinX] = await getCentre(pin);
    await startDrag(phone, [20, 150], [300, 0]);
    await expect.poll(async () => (await getCentre(pin))[0]).toBeGreaterThan(pinX + 250);
    expect(await getDrawing()).toBe(drawingBefore);
    await page.mouse.up();
    await expect.poll(getDrawing).not.toBe(drawingBefore);
  });

  await tap('Use this position');
  await expect(text('Within 240 m · placed by hand')).toBeVisible();
});

test('position entry stays legible at 200% text and 320 px', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [], viewport: { width: 320, height: 568 } });
  const { page, tap, text, field } = phone;
  await openDetails(phone, 'sighting');
  await setTextSize(page, 200);
  await tap('Place the pin');

  await test.step("the chart's names grow", async () => {
    await expect(getChartLabel(phone, 'Lantau')).toHaveCSS('font-size', '24px');
  });

  await test.step("a vague pin's accuracy and advice are in view", async () => {
    await page.mouse.click(...(await getCentre(page.getByRole('dialog').getByTestId('chart'))));
    await expect(text(/Within .* km · Zoom in and tap again/)).toBeInViewport({ ratio: 1 });
  });

  await test.step('a typed position shows whole', async () => {
    await tap('Find a place');
    const input = field('Place name or coordinates');
    await input.fill("22°10.500'N 114°07.500'E");
    await expect(input).toBeInViewport({ ratio: 1 });
    const overflow = await input.evaluate((element) => [
      element.scrollWidth - element.clientWidth,
      element.scrollHeight - element.clientHeight,
    ]);
    expect(overflow).toEqual([0, 0]);
  });
});
