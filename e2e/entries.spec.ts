import type { Page } from '@playwright/test';
import { electricity, finalize, newMember } from '../apps/api/test/client';
import { entriesPage } from './support/entries';
import { expect, openAs, test, type Owner } from './support/fixtures';
import { watchRedraws } from './support/redraws';
import { expectAccessible } from './support/screens';
import { draftWith, monthlyBills } from './support/seeding';

/** Step 3 of a new draft. A bare factor id is a source that was just selected. */
const start = async (page: Page, owner: Owner, entries: (string | object)[], stepOne = {}) => {
  const draft = await draftWith(
    owner,
    entries.map((entry) => (typeof entry === 'string' ? { factorId: entry } : entry)),
    stepOne,
  );
  await openAs(page, owner, draft.step3);
  const expectOnServer = (figures: object) => expect.poll(() => owner.ok('GET', draft.path)).toMatchObject(figures);
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  return { ...entriesPage(page), ...draft, expectOnServer, press };
};

test('a bookkeeper types quantities as she is used to', async ({ page, owner }) => {
  const step = await start(page, owner, ['electricity', 'diesel_road', 'biomass_wood']);
  const card = step.card('electricity');
  await step.useOwnFactor('electricity', '0.5', 'Supplier letter');

  await test.step('1 MWh at an own factor of 0.5 is 500 kg, and 0.50 tCO2e', async () => {
    await step.typeTotal('electricity', '1', 'MWh');
    await expect(card).toContainText('1 MWh × 1,000 kWh/MWh × 0.5 kg/kWh = 500 kg');
    await expect(card).toContainText('Own factor: Supplier letter');
    await expect(card).toContainText('edited by you, today');
    await expect(step.total).toHaveText('0.50 tCO₂e');
  });

  await test.step('a result is not a thousand times off', async () => {
    await step.typeTotal('electricity', '1.5');
    await expect(step.total).toHaveText('0.75 tCO₂e');
    await step.typeTotal('electricity', '1,500', 'kWh');
    await expect(step.total).toHaveText('0.75 tCO₂e');
  });

  await test.step('a thousands comma is not a decimal point', async () => {
    for (const [typed, kg] of [
      ['๑,๕๐๐', '750'],
      ['1,234.5', '617.25'],
      ['1,5', '0.75'],
      ['1.234,5', '617.25'],
    ] as const) {
      await step.typeTotal('electricity', typed);
      await expect(card).toContainText(`= ${kg} kg`);
    }
    await expect(card).toContainText('Read as 1,234.5');
  });

  await test.step('refused text gives its reason, and the figure before it stops counting', async () => {
    for (const [typed, reason] of [
      ['1,23,4', 'groups of three'],
      ['-5', 'Leave out'],
      ['NaN', 'digits only'],
      ['Infinity', 'digits only'],
      ['1000000000001', 'The limit'],
    ] as const) {
      await step.typeTotal('electricity', '900');
      await step.typeTotal('electricity', typed);
      await expect(card.getByRole('alert')).toContainText(reason);
      await expect(step.total).toHaveText('0.00 tCO₂e');
    }
  });

  await test.step('rounding does not change the answer', async () => {
    await step.typeTotal('electricity', '16330');
    await expect(step.total).toHaveText('8.17 tCO₂e');
    await step.typeTotal('electricity', '8');
    await expect(card.getByTestId('tonnes')).toHaveText('0.00 t');
    await expect(card).toContainText('= 4 kg');
  });

  await test.step('US gallons convert exactly', async () => {
    await step.useOwnFactor('diesel_road', '2.7', 'Made up');
    await step.typeTotal('diesel_road', '100', 'US-gallon');
    await expect(step.card('diesel_road')).toContainText('= 1,022.06118168 kg');
  });

  await test.step('biogenic CO2 is in neither the factor shown nor the total', async () => {
    await step.useOwnFactor('biomass_wood', '0.03', 'Made up', '1.7');
    await step.typeTotal('biomass_wood', '1000');
    await expect(step.card('biomass_wood')).toContainText('1,000 kg × 0.03 kg/kg = 30 kg');
    await expect(step.card('biomass_wood')).toContainText('reported apart: 1,700 kg');
  });

  await test.step('zero is not blank, and survives a restart', async () => {
    await step.typeTotal('electricity', '0');
    await card.getByLabel('Note').fill('Closed all year');
    await step.expectOnServer({
      entries: expect.arrayContaining([expect.objectContaining({ quantity: '0', note: 'Closed all year' })]),
    });
    await page.reload();
    await expect(step.quantity('electricity')).toHaveValue('0');
    expect((await finalize(owner, step.path)).body).toMatchObject({ totalKg: '1052.06118168', biogenicKg: '1700' });
  });

  await test.step('once finalized, the cards can only be read', async () => {
    await expect(page.getByText('This assessment is finalized')).toBeVisible();
    await expect(step.quantity('electricity')).not.toBeEditable();
    await expect(page.getByRole('button', { name: 'More' })).toHaveCount(0);
  });
});

test('a half-year total is not scaled, and a month never replaces it unasked', async ({ page, owner }) => {
  const step = await start(page, owner, [electricity(null)], { periodEnd: '2026-06-30' });
  await page.getByLabel('Total for 1 Jan 2026 – 30 Jun 2026').fill('6,000');
  await expect(step.total).toHaveText('3.00 tCO₂e');

  await step.openMonths('electricity');
  await expect(step.card('electricity')).toContainText('already a total of 6,000 kWh');
  await step.press('Cancel');

  await step.fillCalculator('electricity', 'bill', { quantity: '1000' }, { from: '1/3/2026', to: '31/3/2026' });
  await step.press('Save');
  await expect(step.sheet()).toContainText('Already entered for these days: 6,000 kWh');
  await expect(step.total).toHaveText('3.00 tCO₂e');
  await step.press('Count both');
  await step.expectOnServer({ totalKg: '3500' });

  await step.press(/^1,000 kWh/);
  await step.press('Remove this entry');
  await step.press('Remove');
  await expect(step.quantity('electricity')).toHaveValue('6000');
});

test('she pastes a row, estimates the lost months, and later finds a bill', async ({ page, owner, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const step = await start(page, owner, ['electricity', 'electricity_upstream']);
  const card = step.card('electricity');
  await step.openMonths('electricity');
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      '6,900\t7,400\t8,800\t9,900\t9,600\t8,900\t\t\t8,700\t8,500\t8,000\t7,600\t84,300\r\n',
    ),
  );
  await card.getByLabel('Jan 2026').press('ControlOrMeta+V');
  await expect(step.sheet()).toContainText('84,300 is the total of the rest');
  await step.press('Fill in 10 months');
  await expect(card.getByRole('img', { name: 'Missing: Jul, Aug' })).toBeVisible();
  await expectAccessible(page);
  await step.press('Done');

  await card.getByRole('button', { name: /^Estimate/ }).click();
  await step.press('Save');
  await expect(card).toContainText('101,160 kWh × 0.4750 kg/kWh = 48,051 kg');
  await expect(step.card('electricity_upstream')).toContainText('101,160 kWh × 0.0812 kg/kWh = 8,214.192 kg');

  await step.fillCalculator('electricity', 'bill', { quantity: '9200' }, { from: '1 ก.ค. 2569', to: '31/07/2569' });
  await expectAccessible(page);
  await step.press('Save');
  await expect(step.sheet()).toContainText('8,430 kWh, Jul 2026 (Estimated)');
  await step.press('Replace it');
  await expect(card).toContainText('101,930 kWh');
  await step.press('Recalculate');
  await expect(card).toContainText('102,000 kWh');
  await expect(card.getByRole('img', { name: 'Estimated: Aug' })).toBeVisible();
  await step.expectOnServer({ scope2Kg: '48450' });
});

test('a calculator keeps its working until she types over it', async ({ page, owner }) => {
  const step = await start(
    page,
    owner,
    [
      { factorId: 'diesel_b7_road', quantity: '102400', unit: 'L' },
      'electricity',
      'refrigerant_r22',
      'flight_domestic',
    ],
    { periodStart: '2025-10-01', periodEnd: '2026-09-30' },
  );
  const diesel = step.card('diesel_b7_road');

  await test.step('a link opens a calculator on the entry that it corrects', async () => {
    await page.goto(`${step.step3}?card=diesel_b7_road&entry=${step.entryIds[0]}&tool=baht_price`);
    await expect(step.sheet().getByLabel('Amount paid (baht)')).toHaveValue('102400');
    await step.sheet().getByLabel('Price per unit (baht)').fill('32');
    await step.press('Save');
    await expect(diesel).toContainText('Estimated: 102,400 baht ÷ 32 baht/L = 3,200 L');
    await step.typeTotal('diesel_b7_road', '3100');
    await expect(diesel).not.toContainText('baht/L');
  });

  await test.step('R-22 stays beside the total', async () => {
    await step.card('refrigerant_r22').getByLabel('Gas added').fill('2');
    await expect(step.card('refrigerant_r22').getByTestId('tonnes')).toHaveText('3.52 t');
    await expect(step.total).toHaveText('7.91 tCO₂e');
  });

  await test.step('pounds of refrigerant are questioned', async () => {
    await step.typeTotal('refrigerant_r22', '2', 'lb');
    await expect(step.card('refrigerant_r22')).toContainText('pressure');
    await step.typeTotal('refrigerant_r22', '2', 'kg');
  });

  await test.step('a straddling bill counts its share, and reopens as it was printed', async () => {
    await step.calculate(
      'electricity',
      'bill',
      { quantity: '3000' },
      { from: '16/9/2025', to: '15/10/2025', site: 'Plant' },
    );
    await step.press(/× 15 days in the period ÷ 30 days = 1,500 kWh/);
    await expect(step.sheet().getByLabel('Quantity')).toHaveValue('3000');
    await expect(step.sheet().getByLabel('First day', { exact: true })).toHaveValue('16 Sep 2025');
    await step.press('Close');
  });

  await test.step('a period that starts before the catalog may take the earlier grid factor', async () => {
    await step.fromMenu('electricity', 'Use your own factor');
    await step.press('Use the earlier factor, 0.4999 kg/kWh');
    await expect(step.card('electricity')).toContainText('= 749.85 kg');
  });

  await test.step('a flight lands on the source of its route and class', async () => {
    await step.calculate('flight_domestic', 'flights', { route: 'NRT', cabin: 'business' });
    await expect(step.card('flight_intl_business')).toContainText('= 9,298 passenger-km');
    await expect(step.card('flight_domestic')).toContainText('Foreign stand-in');
    await step.fromMenu('flight_domestic', 'Remove this source');
    await expect(step.card('flight_domestic')).toHaveCount(0);
    await step.expectOnServer({ scope1Kg: '7906.24', scope2Kg: '749.85', scope3Kg: '2943.37488', nonKyotoKg: '3520' });
  });
});

test('each site has its own months, and a link opens the site that it names', async ({ page, owner }) => {
  const january = { from: '2026-01-01', to: '2026-01-31' };
  const step = await start(page, owner, [
    electricity('100', { ...january, site: 'Annex' }),
    electricity('200', { ...january, site: 'Plant' }),
  ]);
  await page.goto(`${step.step3}?card=electricity&entry=${step.entryIds[1]}&tool=months`);
  await expect(step.quantity('electricity')).toHaveValue('200');
  await step.press('Another site');
  await page.getByLabel('Site name').fill('Shop');
  await step.press('Add the site');
  await step.quantity('electricity').fill('400');
  await step.expectOnServer({
    totalKg: '350',
    entries: expect.arrayContaining([expect.objectContaining({ ...january, site: 'Shop' })]),
  });
});

test('a member sees who last edited a card, and what an empty one needs', async ({ page, owner }) => {
  const { step3 } = await draftWith(owner, [electricity('100'), { factorId: 'water_mwa' }]);
  await openAs(page, await newMember(owner), `${step3}?card=water_mwa`, 'th');
  await expect(page.getByText('กรอกค่าหรือลบแหล่งนี้ออก')).toBeInViewport();
  await expect(entriesPage(page, 'th').card('electricity')).toContainText('Owner แก้ไขวันนี้');
});

test('with 60 sources of 12 bills each, typing redraws only that card and the total', async ({ page, owner }) => {
  const redrawn = await watchRedraws(page);
  const { step3 } = await draftWith(owner, monthlyBills(60, 720));
  await openAs(page, owner, `${step3}?card=diesel_b7_road&tool=months`);
  const step = entriesPage(page);
  const march = step.card('diesel_b7_road').getByLabel('Mar 2026');
  await expect(march).toBeInViewport();
  await march.fill('700');
  // The list draws nearby cards a few at a time. Wait until it has finished.
  await expect.poll(redrawn, { intervals: [1000], timeout: 30_000 }).toEqual([]);
  expect(await page.getByRole('group').count()).toBeLessThan(60);

  const before = await step.total.textContent();
  await march.pressSequentially('.125');
  await march.fill('900');
  await expect(step.total).not.toHaveText(before!);
  expect(await redrawn()).toEqual(['card-diesel_b7_road', 'footer']);
});
