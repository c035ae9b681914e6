// Captures the README's screenshots from the preview, against the real server.
import { chromium, expect } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../dev/server/expo';
import { answer, chooseStatus, submit } from '../journeys/support/flow';
import { openPhone } from '../journeys/support/phone';
import { chromiumOptions } from '../support/chromium';
import { startTestServer } from '../support/test-server';

const OUTPUT_DIRECTORY = path.join(ROOT, 'docs/images');

const server = await startTestServer();
const browser = await chromium.launch(chromiumOptions());
const phone = await openPhone(browser, server.url, {
  signedInAs: await server.signUp('mei'),
  position: { lat: 22.178, lng: 114.082 },
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
});

async function saveScreenshot(name: string) {
  await phone.page.evaluate(() => document.fonts.ready);
  await sharp(await phone.page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

try {
  await saveScreenshot('start');

  await chooseStatus(phone, 'injured');
  await phone.choose('At sea');
  await phone.choose('Dolphin or whale');
  await saveScreenshot('emergency');

  await phone.goOffline();
  for (const label of [
    'Continue to report',
    'Take photo',
    'Continue',
    'Move the pin',
    'Zoom out',
  ]) {
    await phone.tap(label);
  }
  await saveScreenshot('chart');

  await phone.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await answer(phone);
  await submit(phone);
  await expect(phone.text('Next try in')).toBeVisible();
  await saveScreenshot('confirmation');

  await phone.goOnline();
  await expect(phone.text(/^Submitted/)).toBeVisible();
  await phone.tap('Done');
  await phone.openTab('Profile');
  await phone.choose('繁體中文');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  // A component can miss the change if another renders before Chromium has sent the event.
  await phone.page.reload();
  await phone.openTab('圖鑑');
  await expect(phone.text('中華白海豚')).toBeVisible();
  await saveScreenshot('guide');
} finally {
  await phone.close();
  await browser.close();
  await server.close();
}
