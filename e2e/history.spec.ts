import { electricity, newDraft, newFinalized, newMember } from '../apps/api/test/client';
import { SMALL_PHONE } from './support/chromium';
import { expect, openAs, test, type Owner } from './support/fixtures';
import { doubleTextSize, expectAccessible, screenshot } from './support/screens';

const year = (number: number, fields = {}) => ({
  title: `Year ${number}`,
  periodStart: `${number}-01-01`,
  periodEnd: `${number}-12-31`,
  ...fields,
});

const finalizeYear = (owner: Owner, kWh: string, period: object) => newFinalized(owner, [electricity(kWh)], period);

test('with nothing yet, the owner can start from History and a member is told to wait', async ({
  page,
  owner,
  newDevice,
}) => {
  await openAs(page, owner, '/history');
  await expect(page.getByRole('heading', { name: 'No assessments yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page).toHaveURL(/assessment\/new/);

  const other = await newDevice();
  await openAs(other, await newMember(owner));
  await expect(other.getByRole('main')).toContainText('Once the owner starts one');
  await expect(other.getByRole('button', { name: 'New assessment' })).toHaveCount(0);
});

test('Home shows the latest result, and a trend with no false progress', async ({ page, owner }) => {
  await finalizeYear(owner, '194200', year(2023));
  await finalizeYear(owner, '80000', year(2024, { periodEnd: '2024-06-30' }));
  await finalizeYear(owner, '177940', year(2025));
  await finalizeYear(owner, '166740', year(2026));
  await openAs(page, owner);
  await expect(
    page.getByRole('button', { name: /Jan – Dec 2026.*Finalized.*83\.37.*↓ 6\.3% against 2025.*6\.95 t per person/ }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your trend' })).toHaveAccessibleName(
    'Your trend. 2023: 97.10 tCO₂e. Jan – Jun 2024: 40.00 tCO₂e. Jan – Jun 2024 is not on the line: it is 182 days long. 2025: 88.97 tCO₂e. 2026: 83.37 tCO₂e.',
  );
  await screenshot(page, 'home');
  await expectAccessible(page);

  const { id } = await newDraft(owner, [electricity('1000')], year(2027, { scopeMode: '12' }));
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, owner, '/', 'th');
  await expect(page.getByRole('main')).toContainText(/ฉบับร่าง.*0\.50.*ไม่ได้ประเมิน/);
  await expect(page.getByRole('main')).not.toContainText('↓');
  await screenshot(page, 'home-draft-th');
  await doubleTextSize(page);
  await screenshot(page, 'home-large-text');
  await page.getByRole('button', { name: 'ทำต่อ' }).click();
  await expect(page).toHaveURL(new RegExp(`assessment/${id}/\\w+`));
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('History files each period under the year in which it ends, and reopens results and certificates', async ({
    page,
    owner,
  }) => {
    const offset = await newFinalized(owner, undefined, year(2025));
    const order = await owner.ok('POST', '/offsets', { assessmentId: offset.id, type: 'neutral' });
    await owner.ok('POST', `/offsets/${order.id}/pay`, { paymentToken: 'test_paid' });
    await newDraft(owner, [electricity('1000')], {
      title: 'Fiscal 2026',
      periodStart: '2025-10-01',
      periodEnd: '2026-09-30',
    });
    await openAs(page, owner, '/history');

    const rows = page.getByRole('button', { name: 'tCO₂e' });
    await expect(rows).toHaveText([
      /Fiscal 2026.*Oct 2025 – Sep 2026.*0\.50.*Draft/,
      /Year 2025.*Jan – Dec 2025.*12\.30.*Offset/,
    ]);
    await expect(page.getByRole('button', { name: 'Certificate' })).toHaveCount(1);
    await screenshot(page, 'history');
    await expectAccessible(page);

    await page.getByRole('radio', { name: '2025' }).click();
    await expect(rows).toHaveText([/Year 2025/]);
    await page.getByRole('button', { name: 'Certificate: Year 2025' }).click();
    await expect(page.getByRole('main')).toContainText('TEST-');
    await page.goBack();

    await page.getByRole('radio', { name: '2026' }).click();
    await rows.click();
    await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Finalize' })).toHaveCount(0);
  });
});
