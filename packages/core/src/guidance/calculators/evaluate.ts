import { dateProblem } from '../../calculation/dates';
import { Exact, type DecimalString } from '../../calculation/decimal';
import { formatExact } from '../../calculation/format';
import { decimalProblem, QUANTITY } from '../../calculation/numbers';
import { problemTexts } from '../../i18n/errors';
import type { Text } from '../../i18n/text';
import { shareInPeriod } from './share';
import type { Amount, Calculator, Field, Inputs, Refusal, Situation } from './types';

export type AskedField = { name: string; field: Field; value: string };

/** The fields to ask, each with the value given or else its initial one. */
export const askedFields = (calculator: Calculator, given: Partial<Inputs>, situation: Situation): AskedField[] => {
  const earlier: Partial<Inputs> = {};
  return Object.entries(calculator.fields).flatMap(([name, field]) => {
    if (field.when?.(earlier) === false) return [];
    const usual = field.kind === 'unit' ? situation.source.allowedUnits[0].unit : '';
    const value = (earlier[name] = given[name] ?? field.initial?.(situation, earlier) ?? usual);
    return { name, field, value };
  });
};

const reasonAgainst = ({ field, value }: AskedField, { source }: Situation): Text | null => {
  if (value === '') return field.kind === 'number' && field.optional ? null : problemTexts.required;
  if (field.kind === 'choice') return Object.hasOwn(field.options, value) ? null : problemTexts.invalid;
  if (field.kind === 'unit') {
    return source.allowedUnits.some(({ unit }) => unit === value) ? null : problemTexts.unit_not_allowed;
  }
  const problem = decimalProblem(value, QUANTITY);
  if (problem) return problemTexts[problem];
  if (field.aboveZero && new Exact(value).isZero()) return { en: 'This must be above 0.', th: 'ค่านี้ต้องมากกว่า 0' };
  if (!field.max || new Exact(value).lessThanOrEqualTo(field.max)) return null;
  return { en: `This can be at most ${formatExact(field.max)}.`, th: `กรอกได้ไม่เกิน ${formatExact(field.max)}` };
};

const datesRefusal = ({ dates }: Situation): Refusal[] => {
  const problem =
    dates && (dateProblem(dates.from) ?? dateProblem(dates.to) ?? (dates.to < dates.from && 'dates_reversed'));
  return problem ? [{ field: 'dates', reason: problemTexts[problem] }] : [];
};

const OUTSIDE_PERIOD: Refusal = {
  field: 'dates',
  reason: {
    en: 'These dates are all outside the period. Check the year, or keep this bill for another assessment.',
    th: 'วันที่นี้อยู่นอกช่วงเวลาประเมินทั้งหมด ตรวจดูปีอีกครั้ง หรือเก็บบิลนี้ไว้ใช้กับการประเมินชุดอื่น',
  },
};

/** Either is empty. */
type Evaluation = { amounts: Amount[]; refusals: Refusal[] };

const refused = (...refusals: Refusal[]): Evaluation => ({ amounts: [], refusals });

/** Checks the inputs, computes, rounds to a quantity's 6 decimals and keeps the share that lies inside the period. */
export const evaluate = (
  calculator: Calculator,
  given: Partial<Inputs>,
  situation: Situation,
  paidThb: DecimalString | null = null,
): Evaluation => {
  const asked = askedFields(calculator, given, situation);
  const refusals = asked.flatMap((field): Refusal[] => {
    const reason = reasonAgainst(field, situation);
    return reason ? [{ field: field.name, reason }] : [];
  });
  refusals.push(...datesRefusal(situation));
  if (refusals.length > 0) return refused(...refusals);

  const inputs = Object.fromEntries(asked.filter(({ value }) => value).map(({ name, value }) => [name, value]));
  const blanks = Object.fromEntries(Object.keys(calculator.fields).map((name) => [name, '']));
  const result = calculator.compute({ ...blanks, ...inputs }, situation);
  if ('reason' in result) return refused(result);

  const amounts: Amount[] = [];
  for (const computed of [result].flat()) {
    const quantity = computed.quantity.toDecimalPlaces(QUANTITY.decimals).toFixed();
    const problem = decimalProblem(quantity, QUANTITY);
    if (problem) return refused({ field: null, reason: problemTexts[problem] });
    const { id, estimated } = calculator;
    const whole: Amount = {
      factorId: computed.factorId ?? situation.source.id,
      quantity,
      unit: computed.unit,
      ...(computed.dates ?? situation.dates ?? { from: null, to: null }),
      paidThb: computed.paidThb ?? paidThb,
      working: calculator.working ? { calculator: id, inputs: { ...inputs, ...computed.found }, estimated } : null,
    };
    const amount = shareInPeriod(whole, situation.assessment);
    if (!amount) return refused(OUTSIDE_PERIOD);
    amounts.push(amount);
  }
  return { amounts, refusals: [] };
};
