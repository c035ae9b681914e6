import { incidentBody } from '../support/samples';
import { expectAccessible } from './support/access';
import {
  acknowledgeReport,
  getReportCard,
  sendReport,
  getHistoryList,
  getFirstPhoto,
} from './support/filed-reports';
import { expect, test } from './support/journey';
import { signIn } from './support/phone';

test('Check 9: a submitted report that is deleted leaves My Reports, and its photos leave storage', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const report = await sendReport(mei);
  expect(await server.photoFiles()).toHaveLength(1);
  const phone = await openPhone({ signedInAs: mei });

  await phone.openTab('My Reports');
  await expect(getReportCard(phone, report)).toContainText('Submitted');
  await getReportCard(phone, report).click();
  await phone.tap('Delete report');
  await expect(phone.text('The report and its photos will be erased')).toBeVisible();
  await phone.tap('Delete');

  await expect(phone.text('No reports yet')).toBeVisible();
  await expect.poll(server.photoFiles).toEqual([]);
  expect((await mei.get('/reports?mine=1')).body.items).toEqual([]);
});

test('signing in on a new phone restores a report with its history and photo', async ({
  server,
  openPhone,
}) => {
  const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
  const report = await sendReport(mei, incidentBody({ speciesId: 'sousa-chinensis', count: 4 }));
  await acknowledgeReport(rosa, report, 'A vet is on the way');
  const phone = await openPhone({ path: '/my-reports' });

  await phone.tap('Sign in');
  await signIn(phone.page, mei);
  await expect(getReportCard(phone, report)).toContainText('Chinese white dolphin × 4');
  await expectAccessible(phone.page);
  await getReportCard(phone, report).click();
  await expect(getHistoryList(phone)).toContainText('A vet is on the way');
  await getFirstPhoto(phone).scrollIntoViewIfNeeded();
  await expect(getFirstPhoto(phone)).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(phone.page);
});
