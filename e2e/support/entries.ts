import { expect, type Locator, type Page } from '@playwright/test';
import { findCalculator } from '../../packages/core/src/guidance/calculators/calculators';
import { commonTexts } from '../../packages/core/src/i18n/common';
import { billTexts, entryTexts, monthTexts, ownFactorTexts } from '../../packages/core/src/i18n/stepEntry';
import { translators, type Locale } from '../../packages/core/src/i18n/text';
import { unitTexts, type UnitId } from '../../packages/core/src/i18n/units';

/** Dates as they would be typed. */
type Details = { site?: string; from?: string; to?: string };

/** Step 3, in either language. A card is named by its key: the factor id, or `factorId:category`. */
export const entriesPage = (page: Page, locale: Locale = 'en') => {
  const t = translators[locale];
  const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });
  const sheet = () => page.getByRole('dialog').last();
  const card = (key: string) => page.getByTestId(`card-${key}`);
  const quantity = (key: string) => card(key).getByRole('textbox').first();

  const choose = async (within: Locator, label: string, option: string) => {
    await within.getByRole('button', { name: `${label}:` }).click();
    await page.getByRole('dialog', { name: label, exact: true }).getByRole('radio', { name: option }).first().click();
  };
  const chooseUnit = async (within: Locator, unit: UnitId, label = t(entryTexts.unit)) => {
    await within.getByRole('button', { name: `${label}:` }).click();
    await page.getByRole('radio', { name: t(unitTexts[unit].name), exact: true }).click();
  };
  const fromMenu = async (key: string, item: string) => {
    await button(card(key), t(entryTexts.more)).click();
    await button(sheet(), item).click();
  };
  const save = async () => {
    await button(sheet(), t(commonTexts.save)).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  /** Opens a calculator and fills it in. `inputs` are by field name: typed text, a unit id or an option id. */
  const fillCalculator = async (
    key: string,
    id: string,
    inputs: Record<string, string> = {},
    details: Details = {},
  ) => {
    const { title, fields } = findCalculator(id)!;
    await fromMenu(key, id === 'bill' ? t(entryTexts.addBill) : t(title));
    for (const [name, value] of Object.entries(inputs)) {
      const field = fields[name]!;
      const label = t(field.label);
      if (field.kind === 'number') await sheet().getByLabel(label, { exact: true }).fill(value);
      else if (field.kind === 'unit') await chooseUnit(sheet(), value as UnitId, label);
      else if (Object.keys(field.options).length > 3) await choose(sheet(), label, t(field.options[value]!));
      else
        await sheet()
          .getByRole('radio', { name: t(field.options[value]!), exact: true })
          .click();
    }
    if (details.from && id !== 'bill') await choose(sheet(), t(billTexts.covers), t(billTexts.exactDates));
    if (details.from) await sheet().getByLabel(t(billTexts.firstDay), { exact: true }).fill(details.from);
    if (details.to) await sheet().getByLabel(t(billTexts.lastDay), { exact: true }).fill(details.to);
    if (details.site) await sheet().getByLabel(t(billTexts.siteOptional)).fill(details.site);
  };

  const openMonths = async (key: string) => {
    await fromMenu(key, t(entryTexts.byMonth));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  return {
    card,
    quantity,
    sheet,
    fromMenu,
    fillCalculator,
    openMonths,
    total: page.getByTestId('footer-figure'),

    /** The one quantity of a plain card. */
    typeTotal: async (key: string, typed: string, unit?: UnitId) => {
      if (unit) await chooseUnit(card(key), unit);
      await quantity(key).fill(typed);
    },

    /** A bill is the calculator `bill`, with `quantity`, `unit` and dates. */
    calculate: async (key: string, id: string, inputs: Record<string, string> = {}, details: Details = {}) => {
      await fillCalculator(key, id, inputs, details);
      await save();
    },

    /** One figure for each month of the period, in order. An empty string skips its month. */
    typeMonths: async (key: string, figures: string[], unit?: UnitId) => {
      await openMonths(key);
      if (unit) await chooseUnit(card(key), unit);
      for (const [month, figure] of figures.entries()) {
        if (figure) await card(key).getByRole('textbox').nth(month).fill(figure);
      }
      await button(card(key), t(monthTexts.done)).click();
    },

    useOwnFactor: async (key: string, factor: string, source: string, biogenic?: string) => {
      await fromMenu(key, t(ownFactorTexts.title));
      await sheet().getByRole('textbox').first().fill(factor);
      await sheet().getByLabel(t(ownFactorTexts.source)).fill(source);
      if (biogenic) await sheet().getByRole('textbox').last().fill(biogenic);
      await save();
    },

    review: () => button(page, t(entryTexts.review)).click(),
  };
};
