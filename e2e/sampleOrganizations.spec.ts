import { formatTonnes } from '@footprint/core/calculation/format';
import type { ScopeMode } from '@footprint/core/calculation/footprint';
import type { Locale } from '@footprint/core/i18n/text';
import { newOwner } from '../apps/api/test/client';
import { sampleOrganizations } from '../packages/core/test/cases';
import { sampleAnswers } from '../packages/core/test/interview';
import { entriesPage } from './support/entries';
import { expect, openAs, test } from './support/fixtures';
import { stepPeriod } from './support/stepPeriod';
import { stepReview } from './support/stepReview';
import { stepSources } from './support/stepSources';

// Each organization types only what its papers say. Every sum, share and conversion is the app's.

type Paperwork = { locale: Locale; enter: (step: ReturnType<typeof entriesPage>) => Promise<void> };

const PAPERWORK: Record<string, Paperwork> = {
  office: {
    locale: 'en',
    enter: async ({ typeMonths, calculate, typeTotal }) => {
      const bills = ['6,900', '7,400', '8,800', '9,900', '9,600', '8,900', '', '', '8,700', '8,500', '8,000', '7,600'];
      await calculate('diesel_b7_road', 'baht_price', { baht: '102,400', price: '32' });
      await typeTotal('refrigerant_r32', '6');
      await typeTotal('refrigerant_r22', '2');
      await calculate('septic_tank', 'people_days', { people: '25', days: '245' });
      await typeMonths('electricity', bills);
      await calculate('electricity', 'missing_months');
      await typeTotal('paper_office', '180');
      await calculate('waste_landfill', 'recurring', { amount: '30', per: 'week', times: '52' });
      await calculate('flight_domestic', 'flights', { route: 'CNX', trips: '12' });
      await calculate('travel_car_petrol', 'commuting', { people: '10', km: '12.5', days: '245' });
    },
  },
  'food-factory': {
    locale: 'en',
    enter: async ({ calculate, typeTotal }) => {
      await typeTotal('lpg_stationary_kg', '120', '48-kg-cylinder');
      await typeTotal('fuel_oil_c', '18,000');
      await typeTotal('diesel_b7_offroad', '2,400');
      await calculate('refrigerant_r404a', 'top_up', { added: '35', charge: '120' });
      await calculate('extinguisher_co2', 'count_size', { pieces: '4', size: '10', unit: 'lb' });
      await calculate('wastewater_anaerobic', 'wastewater_cod', { volume: '9,000', cod: '1,800' });
      await calculate('electricity', 'time_of_use', { onPeak: '520', offPeak: '720', unit: 'MWh' }, { site: 'Plant' });
      const readings = { previous: '10,450', latest: '12,980', multiplier: '40' };
      await calculate('electricity', 'meter_readings', readings, { site: 'Warehouse' });
      await typeTotal('memo_own_solar', '150,000');
    },
  },
  restaurant: {
    locale: 'th',
    enter: async ({ calculate, typeTotal }) => {
      await typeTotal('lpg_stationary_kg', '96', '15-kg-cylinder');
      await typeTotal('biomass_charcoal', '1,200');
      await typeTotal('gasohol_e10_road', '310');
      await calculate('electricity', 'bill', { quantity: '4,100' }, { from: '16/12/2568', to: '15/01/2569' });
      await calculate('electricity', 'bill', { quantity: '52,300' }, { from: '16/01/2569', to: '15/12/2569' });
      await calculate('electricity', 'bill', { quantity: '3,900' }, { from: '16/12/2569', to: '15/01/2570' });
      await typeTotal('water_pwa', '1,150,000', 'L');
      await typeTotal('food_drink', '14');
      await typeTotal('spend_cleaning', '84,000');
    },
  },
};

for (const { id, sector, employeeCount, periodStart, periodEnd, scopeMode, expected } of sampleOrganizations) {
  const { locale, enter } = PAPERWORK[id]!;

  test(`the sample ${id} gets from its papers to its exact footprint (${locale})`, async ({ page, server }) => {
    const owner = await newOwner(server.url, { sector, employeeCount });
    await openAs(page, owner, '/assessment/new', locale);
    const assessmentId = await stepPeriod(page, locale).complete({
      periodStart,
      periodEnd,
      scopeMode: scopeMode as ScopeMode,
    });

    const questions = stepSources(page, locale);
    for (const answer of sampleAnswers[id]!) await questions.yes(...answer);
    await questions.next.click();

    const entries = entriesPage(page, locale);
    await enter(entries);
    await entries.review();
    await expect(stepReview(page, locale).total).toContainText(formatTonnes(expected.totalKg));
    await expect.poll(() => owner.ok('GET', `/assessments/${assessmentId}`)).toMatchObject(expected);
  });
}
