import { REF_CODE_PATTERN } from '@tidecall/core/reports/ref-code';
import { expectAccessible, setTextSize } from './support/access';
import { answer, chooseStatus, expectScreen, submit } from './support/flow';
import { expect, test } from './support/journey';
import type { Phone } from './support/phone';
import { waitForSubmittedReport } from './support/submitted-report';
import { expectTopTips } from './support/tips';

const MIN_TARGET_SIZE = 56;

/** Files an incident, and calls `checkScreen` on each of the five screens of the flow. */
async function checkFlowScreens(phone: Phone, checkScreen: () => Promise<void>) {
  await expectScreen(phone, 'Tidecall');
  await checkScreen();
  await chooseStatus(phone, 'entangled');
  await phone.choose('Sea turtle');
  await checkScreen();
  await phone.tap('Continue to report');
  await phone.tap('Take photo');
  await expect(phone.page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await checkScreen();
  await phone.tap('Continue');
  await phone.tap('Submit');
  await expect(phone.text('Choose one')).toBeVisible();
  await checkScreen();
  await answer(phone);
  await submit(phone);
  await expect(phone.text('Next try in')).toBeVisible();
  await checkScreen();
}

function measureControls({ page }: Phone) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('textbox'));
  return controls.evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      ...element.getBoundingClientRect().toJSON(),
    })),
  );
}

test('an angler reports a hooked turtle offline, in Traditional Chinese', async ({
  server,
  openPhone,
}) => {
  const kit = await server.signUp('kit');
  const phone = await openPhone({ signedInAs: kit, locale: 'zh-HK' });
  await phone.goOffline();
  await phone.tap(/^被纏或中鈎/);
  await phone.choose('在海上');
  await phone.choose('海龜');
  await phone.choose('中了我的魚鈎');
  const situation = { status: 'entangled', setting: 'sea', group: 'turtle' } as const;
  await expectTopTips(phone, { ...situation, gear: 'hook' }, 'zh-Hant');
  await phone.tap('繼續報告');
  await phone.tap('拍照');
  await phone.tap('繼續');
  await phone.choose('捕魚／釣魚');
  await phone.tap('提交');
  await expect(phone.text('尚未傳送，仍未通知任何人')).toBeVisible();

  await phone.goOnline();
  expect(await waitForSubmittedReport(kit)).toMatchObject({ ...situation, activity: 'fishing' });
});

test(`the flow passes axe in both themes, with targets of ${MIN_TARGET_SIZE} dp or more`, async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: await server.signUp('mei') });
  await phone.goOffline();
  await checkFlowScreens(phone, async () => {
    await expectAccessible(phone.page);
    const undersized = (await measureControls(phone)).filter(
      ({ width, height }) => Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
    );
    expect(undersized).toEqual([]);
  });
});

test('every control and the reference code fit a 320 px screen at 200% text size', async ({
  server,
  openPhone,
}) => {
  const viewport = { width: 320, height: 568 };
  const phone = await openPhone({ signedInAs: await server.signUp('mei'), viewport });
  await setTextSize(phone.page, 200);
  await phone.goOffline();
  await checkFlowScreens(phone, async () => {
    const overflowing = (await measureControls(phone)).filter(
      ({ left, right }) => left < 0 || right > viewport.width,
    );
    expect(overflowing).toEqual([]);
  });

  const codeLines = await phone.text(REF_CODE_PATTERN).evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(({ width }) => ({
      isClipped: width > element.getBoundingClientRect().width + 1,
    }));
  });
  expect(codeLines).toEqual([{ isClipped: false }]);
});
