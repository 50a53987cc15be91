import { formatRange } from '../../calculation/dateText';
import { dateProblem } from '../../calculation/dates';
import { formatExact } from '../../calculation/format';
import { formatQuantity } from '../../calculation/workingText';
import type { Entry } from '../../contract/entries';
import { defineTexts, translators, type Locale, type Text } from '../../i18n/text';
import { unitTexts, type UnitId } from '../../i18n/units';
import { findCalculator } from './calculators';
import type { Calculator, Inputs } from './types';

const texts = defineTexts({
  share: {
    en: '%{whole} for %{dates} × %{daysInside} days in the period ÷ %{billDays} days',
    th: '%{whole} ของ %{dates} × %{daysInside} วันในช่วงเวลาประเมิน ÷ %{billDays} วัน',
  },
});

const arithmeticOf = ({ working, fields }: Calculator, inputs: Inputs, locale: Locale): string | null => {
  const template: Text | undefined = typeof working === 'function' ? working(inputs) : working;
  if (!template) return null;
  const shown: Inputs = {};
  for (const [, name = ''] of template[locale].matchAll(/%\{(\w+)\}/g)) {
    const [value, field] = [inputs[name], fields[name]];
    if (value === undefined) return null;
    if (name === 'unit') shown[name] = unitTexts[value as UnitId]?.symbol?.[locale] ?? value;
    else shown[name] = field?.kind === 'choice' ? (field.options[value]?.[locale] ?? value) : formatExact(value);
  }
  return translators[locale](template, shown);
};

/**
 * How an entry's quantity was reached, from its stored inputs alone. Null for a quantity that was typed, and for a
 * working that this release cannot read: the API stores whatever a client sends.
 */
export const describeWorking = (
  { working, quantity, unit }: Pick<Entry, 'working' | 'quantity' | 'unit'>,
  locale: Locale,
): string | null => {
  const calculator = findCalculator(working?.calculator);
  if (!working || !calculator || quantity === null || unit === null) return null;
  const t = translators[locale];
  const { billQuantity, billFrom = '', billTo = '', daysInside, billDays } = working.inputs;
  const whole = formatQuantity(billQuantity ?? quantity, unit, t);
  const arithmetic = arithmeticOf(calculator, working.inputs, locale);
  const steps = arithmetic ? [`${arithmetic} = ${whole}`] : [];
  if (daysInside && billDays && !dateProblem(billFrom) && !dateProblem(billTo)) {
    const dates = formatRange({ from: billFrom, to: billTo }, locale);
    steps.push(`${t(texts.share, { whole, dates, daysInside, billDays })} = ${formatQuantity(quantity, unit, t)}`);
  }
  if (steps.length === 0) return null;
  return steps.join('; ') + (calculator.citation ? ` (${t(calculator.citation)})` : '');
};
