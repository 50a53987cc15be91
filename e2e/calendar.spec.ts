import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';
import { stepPeriod } from './support/stepPeriod';

test('the Thai calendar counts Buddhist years and keeps the leap day', async ({ page, owner }) => {
  await openAs(page, owner, '/assessment/new', 'th');
  const { from } = stepPeriod(page, 'th');
  await from.fill('15/1/2568');
  const opener = page.getByRole('button', { name: 'ปฏิทิน: ตั้งแต่' });
  await opener.press('Enter');
  await page.getByRole('button', { name: 'ปีก่อนหน้า' }).click();
  await page.getByRole('button', { name: 'เดือนถัดไป' }).click();
  await expectAccessible(page);

  const leapDay = page.getByRole('radio', { name: '29 กุมภาพันธ์ 2567' });
  const thursday = page.getByRole('dialog').getByText('พฤ', { exact: true });
  expect((await leapDay.boundingBox())!.x).toBe((await thursday.boundingBox())!.x);
  await leapDay.press('Space');
  await expect(from).toHaveValue('29 ก.พ. 2567');
  await expect(opener).toBeFocused();
});
