import { overlapOf, rangeOf, type IsoDate } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import type { DecimalString } from '@footprint/core/calculation/decimal';
import type { Scan } from '@footprint/core/contract/documents';
import { shareInPeriod } from '@footprint/core/guidance/calculators/share';
import type { Amount } from '@footprint/core/guidance/calculators/types';
import { lastEdited } from '@footprint/core/guidance/cardEntries';
import { isMetered } from '@footprint/core/guidance/coverage';
import { datesOfBill, monthOfBill } from '@footprint/core/guidance/scannedBill';
import { problemTexts } from '@footprint/core/i18n/errors';
import { scanTexts } from '@footprint/core/i18n/scanning';
import type { UnitId } from '@footprint/core/i18n/units';
import { useState } from 'react';
import type { CardView } from '@/components/entries/cardView';
import { useLocale, useTranslate } from '@/store/language';

export const WHOLE_PERIOD = 'period';

type Fields = {
  quantity: DecimalString | null;
  unit: UnitId | null;
  date: IsoDate | null;
  dateUnreadable: boolean;
  /** For a metered source: a month, or `WHOLE_PERIOD`. */
  month: string | null;
  site: string | null;
};

export type Proposal = {
  fields: Fields;
  change: (patch: Partial<Fields>) => void;
  /** A focused field holds outside changes back, and would hide a figure that Confirm saves. A new key shows it. */
  keyOf: (field: 'quantity' | 'date') => string;
  dirty: boolean;
  /** Fields that are still blank or unreadable. */
  missing: Partial<Record<'quantity' | 'unit' | 'date' | 'month', string>>;
  /** Set when the bill lies outside the period. */
  outside: string | undefined;
  /** What confirming would save. */
  amount: Amount | null;
};

/** What the user has typed lies over what was read, so that a late reading never overwrites her. */
export const useProposal = ({ card: { source }, entries, frame }: CardView, scan: Scan | undefined): Proposal => {
  const t = useTranslate();
  const locale = useLocale();
  const [typed, setTyped] = useState<Partial<Fields>>({});
  const [typedEarly, setTypedEarly] = useState<Partial<Fields>>({});
  const [latest] = useState(() => lastEdited(entries));
  const usualUnit = latest?.unit ?? source.allowedUnits[0].unit;
  const allowedUnit = source.allowedUnits.find(({ unit }) => unit === scan?.unit)?.unit ?? null;
  const fields: Fields = {
    quantity: scan?.quantity ?? null,
    unit: scan?.quantity ? allowedUnit : usualUnit,
    date: scan?.date ?? null,
    dateUnreadable: false,
    month: monthOfBill(typed.date ? { date: typed.date, month: null } : (scan ?? { date: null, month: null })),
    site: latest?.site ?? null,
    ...typed,
  };
  const { quantity, unit, date, month } = fields;

  const missing = {
    ...(quantity === null && { quantity: t(problemTexts.required) }),
    ...(unit === null && { unit: t(problemTexts.unit_required) }),
    ...(fields.dateUnreadable && { date: t(problemTexts.date_unreadable) }),
    // Left to a default, one month's bill would pass for the whole year.
    ...(isMetered(source) && month === null && { month: t(scanTexts.monthRequired) }),
  };
  const dates = datesOfBill(source, date, month === WHOLE_PERIOD ? null : month);
  const period = rangeOf(frame);
  const outside =
    dates && !overlapOf(dates, period)
      ? t(scanTexts.outside, { dates: formatRange(dates, locale), period: formatRange(period, locale) })
      : undefined;
  const bill = { factorId: source.id, from: null, to: null, working: null, paidThb: null, ...dates };
  const complete = quantity !== null && unit !== null && Object.keys(missing).length === 0;
  return {
    fields,
    change: (patch) => {
      setTyped((current) => ({ ...current, ...patch }));
      if (!scan) setTypedEarly((current) => ({ ...current, ...patch }));
    },
    keyOf: (field) => (scan && !(field in typedEarly) ? `read ${field}` : field),
    dirty: Object.keys(typed).length > 0,
    missing,
    outside,
    amount: complete ? shareInPeriod({ ...bill, quantity, unit }, frame) : null,
  };
};
