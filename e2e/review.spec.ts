import { electricity, newFinalized, newMember, stamp } from '../apps/api/test/client';
import { monthly, OFFICE_KWH, withMonth } from '../packages/core/test/bills';
import { entriesPage } from './support/entries';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';
import { draftWith } from './support/seeding';
import { stepReview } from './support/stepReview';

const POWER = { factorId: 'electricity', quantity: '101160', unit: 'kWh' };
const SLIPPED = monthly('electricity', withMonth(OFFICE_KWH, 2, 88_000), { unit: 'kWh' });

const start = async (page, owner, entries, stepOne = {}) => {
  const draft = await draftWith(owner, entries, { scopeMode: '12', ...stepOne });
  await openAs(page, owner, `/assessment/${draft.id}/review`);
  const press = (name) => page.getByRole('button', { name, exact: true }).last().click();
  const sheet = (name) => page.getByRole('dialog', { name });
  return { ...draft, ...stepReview(page), press, sheet };
};

test('a source left empty blocks finalizing, by name; then the owner finalizes and reopens', async ({
  page,
  owner,
}) => {
  const step = await start(page, owner, [POWER, { factorId: 'diesel_b7_road' }]);
  await expect(page.getByTestId('scope-3')).toContainText('Not assessed');
  await step.finalizeButton.click();
  const blocked = step.sheet('Not ready to finalize');
  await expect(blocked).toContainText('Diesel B7, vehicles');
  await expect(blocked).toContainText('Enter a value or remove this source');
  expect((await owner.ok('GET', step.path)).status).toBe('draft');

  await step.press('Enter a value: Diesel B7, vehicles');
  await entriesPage(page).typeTotal('diesel_b7_road', '0');
  await entriesPage(page).review();
  await step.finalize();
  expect(await owner.ok('GET', step.path)).toMatchObject({ status: 'finalized', totalKg: '48051' });

  await step.reopen();
  expect((await owner.ok('GET', step.path)).status).toBe('draft');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('finalizing walks through the findings: fix one, confirm one, leave one open', async ({ page, owner }) => {
  const pounds = { factorId: 'refrigerant_r32', quantity: '10', unit: 'lb' };
  const step = await start(page, owner, [...SLIPPED, pounds], { scopeMode: '123' });
  await expect(page.getByText('3 things to check')).toBeVisible();
  await step.finalizeButton.click();

  await expect(step.sheet('Check 1 of 3')).toContainText('88,000 kWh (Mar 2026) is about 10 times the usual.');
  await expectAccessible(page);
  await step.press('It should be 8,800 kWh');

  await expect(step.sheet('Check 2 of 3')).toContainText('Is 10 lb a weight or a pressure?');
  await step.press('It is right as it is');
  await step.press('Confirm');
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Why is it right?' }).fill('The cylinder was weighed');
  await step.press('Confirm');

  await expect(step.sheet('Check 3 of 3')).toContainText('You have staff but no waste.');
  await step.press('Leave it open');
  await expect(step.sheet('Ready to finalize?')).toContainText('1 check confirmed · 1 check left open');
  await step.press('Finalize now');
  await expect(page.getByText(/^Finalized by/)).toBeVisible();

  const saved = await owner.ok('GET', step.path);
  expect(saved.scope2Kg).toBe('48051');
  const decided = saved.findings.map(({ key, code }) => ({ code, ...saved.decisions.find(({ id }) => id === key) }));
  expect(decided).toMatchObject([
    { code: 'refrigerant_pounds', value: 'confirmed', reason: 'The cylinder was weighed' },
    { code: 'expected_source', value: 'left_open' },
  ]);
});

test('rounding does not change the answer, and a note says why the parts do not add up', async ({ page, owner }) => {
  const fourKg = [1, 2, 3].map((scope) => ({ factorId: `reported_scope${scope}`, quantity: '4', unit: 'kg-CO2e' }));
  const step = await start(page, owner, fourKg, { scopeMode: '123' });
  await expect(step.total).toHaveText('0.01');
  await expect(page.getByTestId('scope-1')).toContainText('0.00');
  await expect(page.getByTestId('by-source')).toContainText('Scope 1 · 33% · 4 kg');
  await expect(page.getByTestId('by-source')).toContainText('Each figure is rounded on its own');
  await step.total.click();
  await expect(step.sheet('Total')).toContainText('12 kg CO₂e');
});

test('a bookkeeper makes sense of her result and follows a figure back to its bill', async ({ page, owner }) => {
  const lastYear = { periodStart: '2025-01-01', periodEnd: '2025-12-31', scopeMode: '12' };
  await newFinalized(owner, [electricity('120000')], lastYear);
  const step = await start(page, owner, [
    ...monthly('electricity', OFFICE_KWH, { unit: 'kWh' }),
    { factorId: 'diesel_b7_road', quantity: '3200', unit: 'L' },
    { factorId: 'refrigerant_r22', quantity: '2', unit: 'kg' },
  ]);
  await expect(step.total).toHaveText('56.21');
  await expect(page.getByText('Electricity is 85% of your footprint.')).toBeVisible();
  await expect(page.getByTestId('beside')).toContainText(/Biogenic CO₂0\.37 t.*R-223\.52 t/);
  await expect(page.getByTestId('change')).toContainText(/Against 2025.*↓ 6\.3%.*Electricity60\.00 → 48\.05\st/);
  await page.getByRole('textbox', { name: 'Cut Electricity by' }).fill('25');
  await expect(page.getByTestId('cut-electricity')).toContainText('saves 12.01 t');
  await expectAccessible(page);

  await page
    .getByTestId('by-source')
    .getByRole('button', { name: /^Electricity/ })
    .click();
  await expect(step.sheet('Electricity')).toContainText(/48,051 kg CO₂e.*TGO/);
  await step.press(/^Mar 2026 8,800 kWh × 0\.4750 kg\/kWh = 4,180 kg/);
  await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Quantity' })).toHaveValue('8800');
});

test('a finding shows on its card and opens its fix', async ({ page, owner }) => {
  const bills = monthly('electricity', withMonth(OFFICE_KWH, 6, null), { unit: 'kWh' });
  const draft = await draftWith(owner, bills, { scopeMode: '12' });
  await openAs(page, owner, draft.step3);
  const card = entriesPage(page).card('electricity');
  await expect(card).toContainText('There is no bill for Jul 2026, so this reads low.');
  await card.getByRole('button', { name: 'Estimate from the other bills' }).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(card).not.toContainText('There is no bill');
});

test('History’s read-only draft continues at the right step, and only the owner finalizes', async ({ page, owner }) => {
  const draft = await draftWith(owner, [POWER], { scopeMode: '12' });
  await openAs(page, await newMember(owner), `/assessment/${draft.id}/review?readOnly=1`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('The owner finalizes it when everything is in.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Finalize|Delete this assessment)$/ })).toHaveCount(0);
});

test('the checks lead to the missing source and the unanswered question', async ({ page, owner }) => {
  const step = await start(page, owner, [{ factorId: 'diesel_b7_road', quantity: '3200', unit: 'L' }]);
  await owner.ok('PUT', `${step.path}/answers/refrigerant`, { value: 'unsure', updatedAt: stamp() });
  await page.reload();
  await page.getByRole('button', { name: /^2 things to check/ }).click();
  await step.press('Add “Electricity”');
  await entriesPage(page).typeTotal('electricity', '101160');
  await entriesPage(page).review();
  await page.getByRole('button', { name: /^1 thing to check/ }).click();
  await step.press('Answer it now');
  await expect(page.getByRole('radio', { name: 'Not sure', checked: true })).toBeInViewport();
});

test('the owner deletes an assessment, after a question', async ({ page, owner }) => {
  const step = await start(page, owner, [POWER]);
  await step.press('Delete this assessment');
  await step.press('Delete');
  await expect(page.getByText('No assessments yet')).toBeVisible();
  expect(await owner.ok('GET', '/assessments')).toEqual([]);
});
