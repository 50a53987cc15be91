import { electricity, newDraft, newFinalized, newMember, stamp } from '../apps/api/test/client';
import { SMALL_PHONE } from './support/chromium';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';
import { stepPeriod } from './support/stepPeriod';
import { stepSources } from './support/stepSources';

const stored = (owner, id: string) => async () => (await owner.send('GET', `/assessments/${id}`)).body;

test('an end date before the start, or over 366 days after it, disables Next and says why', async ({ page, owner }) => {
  const step = stepPeriod(page);
  await openAs(page, owner, '/assessment/new');
  await expect(step.title).toHaveValue(`Carbon footprint ${new Date().getFullYear() - 1}`);

  await step.from.fill('2024-01-01');
  await step.to.fill('31/12/2023');
  await expect(page.getByRole('alert')).toHaveText('The end date must be after the start date.');
  await expect(step.next).toBeDisabled();
  await expectAccessible(page);

  await step.to.fill('2025-01-02');
  await expect(page.getByRole('alert')).toContainText('at most 366 days');
  await expect(step.next).toBeDisabled();

  await step.to.fill('2025-01-01');
  await expect(step.next).toBeEnabled();
  await step.title.fill(' ');
  await expect(page.getByRole('alert')).toHaveText('A title has 1 to 80 characters.');
  await expect(step.next).toBeDisabled();
});

test('dates do not move with the time zone', async ({ page, owner, newDevice }) => {
  await openAs(page, owner, '/assessment/new');
  const period = { periodStart: '2025-01-01', periodEnd: '2025-12-31' };
  const id = await stepPeriod(page).complete(period);
  await expect.poll(stored(owner, id)).toMatchObject({ ...period, title: 'Carbon footprint 2025', status: 'draft' });

  const abroad = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await openAs(abroad, owner, `/assessment/${id}/period`);
  await expect(stepPeriod(abroad).from).toHaveValue('1 Jan 2025');
  await expect(stepPeriod(abroad).to).toHaveValue('31 Dec 2025');
});

test('Buddhist years keep the leap day', async ({ page, owner }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openAs(page, owner, '/assessment/new', 'th');
  const id = await stepPeriod(page, 'th').complete({ periodStart: '29 กุมภาพันธ์ 2567', periodEnd: '๒๘/๐๒/๒๕๖๘' });
  await expect.poll(stored(owner, id)).toMatchObject({ periodStart: '2024-02-29', periodEnd: '2025-02-28' });
  await page.getByRole('button', { name: 'ย้อนกลับ' }).click();
  await expect(stepPeriod(page, 'th').from).toHaveValue('29 ก.พ. 2567');

  await openAs(page, owner, `/assessment/${id}/period`, 'en');
  await expect(stepPeriod(page).from).toHaveValue('29 Feb 2024');
});

test('a newcomer reads what the scopes and the boundary mean, and chooses the fiscal year', async ({ page, owner }) => {
  await owner.ok('PATCH', `/orgs/${owner.orgId}`, { sector: 'hospitality' });
  await openAs(page, owner, '/assessment/new');
  await page.getByRole('button', { name: 'What are the scopes?' }).click();
  await expect(page.getByRole('dialog')).toContainText('Cooking gas, charcoal');
  await page.getByRole('tab', { name: 'Scope 2' }).click();
  await expect(page.getByRole('img', { name: /power station/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.getByRole('button', { name: 'What does “Boundary” mean?' }).click();
  await page.getByRole('button', { name: 'Base year' }).click();
  await expect(page.getByRole('dialog')).toContainText('first finalized full year');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Oct – Sep' }).click();
  await page.getByRole('radio', { name: 'Those on our balance sheet' }).click();
  await page.getByRole('textbox', { name: 'Name them for the report' }).fill('The Nimman branch');
  await expect.poll(stored(owner, await stepPeriod(page).complete())).toMatchObject({
    title: expect.stringContaining('fiscal'),
    periodEnd: expect.stringMatching(/-09-30$/),
    boundary: 'financial',
    boundaryNote: 'The Nimman branch',
  });
});

test('starting from last year copies sources, sites and answers, and no figure', async ({ page, owner }) => {
  const bills = [electricity('1000', { site: 'Plant' }), electricity('200', { site: 'Warehouse' })];
  const lastYear = await newFinalized(owner, bills, { periodStart: '2023-10-01', periodEnd: '2024-09-30' });
  await owner.ok('POST', `${lastYear.path}/reopen`);
  await owner.ok('PUT', `${lastYear.path}/answers/septic`, { value: 'no', reason: 'City sewer', updatedAt: stamp() });

  await openAs(page, owner, '/assessment/new');
  await page.getByRole('checkbox', { name: 'Start from last year' }).click();
  const id = await stepPeriod(page).complete();
  await expect(stepSources(page).option('electricity', 'yes')).toBeChecked();
  await expect(stepSources(page).question('septic')).toContainText('City sewer');

  const blank = (site: string) => expect.objectContaining({ site, quantity: null, ownFactor: null });
  await expect.poll(stored(owner, id)).toMatchObject({
    periodStart: '2024-10-01',
    periodEnd: '2025-09-30',
    scopeMode: '123',
    totalKg: '0',
    entries: expect.arrayContaining([blank('Plant'), blank('Warehouse')]),
    answers: [{ id: 'septic', value: 'no' }],
  });
});

test('the owner corrects the headcount and country, and deletes the draft; a member only reads', async ({
  page,
  owner,
  newDevice,
}) => {
  const { id, path } = await newDraft(owner, [electricity('100')]);
  const colleague = await newDevice();
  await openAs(colleague, await newMember(owner), `/assessment/${id}/period`);
  await expect(stepPeriod(colleague).title).not.toBeEditable();
  await expect(stepPeriod(colleague).mode('12')).toBeDisabled();
  await expect(colleague.getByRole('button', { name: 'Delete this assessment' })).toHaveCount(0);
  await stepPeriod(colleague).complete();

  await openAs(page, owner, `/assessment/${id}/period`);
  await page.getByRole('textbox', { name: 'Employees in this period' }).fill('1,200');
  await page.getByRole('button', { name: 'Country: Thailand' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Singapore');
  await page.getByRole('radio', { name: 'Singapore' }).click();
  await stepPeriod(page).complete();
  await expect.poll(stored(owner, id)).toMatchObject({ employeeCount: 1200, country: 'SG', title: 'Year 2025' });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Delete this assessment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No assessments yet' })).toBeVisible();
  expect((await owner.send('GET', path)).status).toBe(404);
});
