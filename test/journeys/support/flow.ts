import { expect } from '@playwright/test';
import { REF_CODE_PATTERN } from '@tidecall/core/reports/ref-code';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import type { Status } from '@tidecall/core/reports/vocabulary';
import type { Phone } from './phone';

/** Each answer is the English label of its choice. */
interface Answers {
  setting?: string;
  group?: string;
  activity?: string;
}

export const chooseStatus = (phone: Phone, status: Status) =>
  phone.tap(new RegExp(`^${STATUS_NAMES[status].en}`));

export const expectScreen = (phone: Phone, name: string | RegExp) =>
  expect(phone.page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();

export const shownRefCode = (phone: Phone) => phone.text(REF_CODE_PATTERN).innerText();

/** From Start. */
export async function openCapture(phone: Phone, status: Status) {
  await chooseStatus(phone, status);
  if (status !== 'sighting') await phone.tap('Continue to report');
}

/** From Start. An incident takes one photo on the way, unless told not to. */
export async function openDetails(phone: Phone, status: Status, photo = status !== 'sighting') {
  await openCapture(phone, status);
  if (photo) await phone.tap('Take photo');
  await phone.tap(photo || status !== 'sighting' ? 'Continue' : 'Skip');
  await expectScreen(phone, 'Details');
}

/** On Details: the three choices that have no default. */
export async function answer(phone: Phone, answers: Answers = {}) {
  const { setting = 'At sea', group = 'Dolphin or whale', activity = 'Sailing' } = answers;
  for (const choice of [group, setting, activity]) await phone.choose(choice);
}

/** From Details to Confirmation, signed in. Gives the reference code. */
export async function submit(phone: Phone) {
  await phone.tap('Submit');
  await expectScreen(phone, /^(Your report|Thank you)$/);
  return shownRefCode(phone);
}

/** From Start to Confirmation, signed in. Gives the reference code. "Done" then leads to Start. */
export async function fileReport(phone: Phone, status: Status, answers?: Answers) {
  await openDetails(phone, status);
  await answer(phone, answers);
  return submit(phone);
}
