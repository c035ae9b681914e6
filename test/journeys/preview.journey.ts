import { expectScreen } from './support/flow';
import { expect, test } from './support/journey';

test('a second tab of the preview waits until the first is closed', async ({ openPhone }) => {
  const phone = await openPhone();
  await expectScreen(phone, 'Tidecall');
  const secondTab = await phone.context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('The preview is open in another tab')).toBeVisible();

  await phone.page.close();
  await expect(secondTab.getByText('Live stranded')).toBeVisible();
});
