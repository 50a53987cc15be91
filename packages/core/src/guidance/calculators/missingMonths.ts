import { daysIn, monthsIn, rangeOf, wholeMonth, type DateRange } from '../../calculation/dates';
import { product, quotient, sum } from '../../calculation/decimal';
import { toBaseOf } from '../../calculation/line';
import { coveredDays, gapsIn, isMetered } from '../coverage';
import { isFuel } from '../sourceTraits';
import { defineCalculator, type Computed } from './types';

const MISSING_MONTHS = 'missing_months';

const isWholeMonths = ({ from, to }: DateRange): boolean =>
  from.endsWith('-01') && to === wholeMonth(to.slice(0, 7)).to;

/** Gives one estimate for each month with a gap or, to redo an estimate, one for the situation's dates. */
export const missingMonths = defineCalculator({
  id: MISSING_MONTHS,
  title: { en: 'Some months’ bills are lost', th: 'บิลหายบางเดือน' },
  intro: {
    en: 'Each missing month takes the mean of the rest. If nothing was used in a month, enter 0 for it first.',
    th: 'เดือนที่ขาดจะใช้ค่าเฉลี่ยของเดือนที่เหลือ ถ้าเดือนใดไม่ได้ใช้เลย ให้กรอก 0 ในเดือนนั้นก่อน',
  },
  fits: (source) => isMetered(source) || isFuel(source) || source.categories[0] === 's3_cat05',
  estimated: true,
  findsDates: true,
  fields: {},
  compute: (_, { source, assessment, entries, dates }) => {
    const known = entries.filter(
      (entry) => entry.from !== null && entry.working?.calculator !== MISSING_MONTHS && coveredDays(entry, assessment),
    );
    const [first] = known;
    const wanted = dates ? [dates] : gapsIn(entries, assessment).flatMap(monthsIn);
    if (wanted.length === 0) return { field: null, reason: { en: 'No month is missing.', th: 'ไม่มีเดือนที่ขาด' } };
    if (!first?.unit) {
      return {
        field: null,
        reason: { en: 'First enter the months that you have.', th: 'กรอกเดือนที่มีบิลก่อน แล้วจึงประมาณเดือนที่ขาด' },
      };
    }
    const unit = known.every((entry) => entry.unit === first.unit) ? first.unit : source.allowedUnits[0].unit;
    const base = sum(known.map((entry) => product(entry.quantity ?? '0', toBaseOf(source, entry.unit))));
    const total = quotient(base, toBaseOf(source, unit));

    // Bills that follow the calendar give a mean month. Any others give a mean day.
    const period = rangeOf(assessment);
    const unknown = gapsIn(known, assessment);
    const byMonth = [period, ...unknown, ...wanted].every(isWholeMonths);
    const lengthOf = (range: DateRange): number => (byMonth ? monthsIn(range).length : daysIn(range));
    const covered = String(unknown.reduce((left, gap) => left - lengthOf(gap), lengthOf(period)));
    return wanted.map((gap): Computed => ({
      quantity: quotient(total.times(lengthOf(gap)), covered),
      unit,
      dates: { from: gap.from, to: gap.to },
      found: {
        total: total.toFixed(),
        unit,
        ...(byMonth ? { months: covered } : { days: covered, missingDays: String(daysIn(gap)) }),
      },
    }));
  },
  working: ({ months }) =>
    months
      ? {
          en: 'Mean of the other months: %{total} %{unit} ÷ %{months}',
          th: 'ค่าเฉลี่ยของเดือนอื่น: %{total} %{unit} ÷ %{months} เดือน',
        }
      : {
          en: 'Mean of the other bills: %{total} %{unit} ÷ %{days} days × %{missingDays} days',
          th: 'ค่าเฉลี่ยของบิลอื่น: %{total} %{unit} ÷ %{days} วัน × %{missingDays} วัน',
        },
});
