import { expect } from '@playwright/test';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { topTips, type Situation } from '@tidecall/core/content/top-tips';
import type { Language } from '@tidecall/core/language';
import type { Phone } from './phone';

const UNDECIDED = { setting: null, group: null, gear: null };

/** Asserts that the three do's and three don'ts for `situation` are visible in `language`. */
export async function expectTopTips(
  phone: Phone,
  situation: Partial<Situation>,
  language: Language = 'en',
) {
  const { dos, donts } = topTips(BUNDLED_CONTENT.tips, { ...UNDECIDED, ...situation });
  expect([dos.length, donts.length]).toEqual([3, 3]);
  for (const tip of [...dos, ...donts]) await expect(phone.text(tip.text[language])).toBeVisible();
}
