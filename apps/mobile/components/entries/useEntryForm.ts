import { followsOthers } from '@footprint/core/calculation/card';
import { monthsIn, rangeOf, type IsoDate } from '@footprint/core/calculation/dates';
import type { DecimalString } from '@footprint/core/calculation/decimal';
import type { OwnFactor } from '@footprint/core/calculation/line';
import type { Entry } from '@footprint/core/contract/entries';
import { bahtPrice, bill } from '@footprint/core/guidance/calculators/bills';
import { askedFields, evaluate, type AskedField } from '@footprint/core/guidance/calculators/evaluate';
import { paperOf } from '@footprint/core/guidance/calculators/share';
import type { Amount, Calculator, Inputs, Refusal } from '@footprint/core/guidance/calculators/types';
import { hasContent, lastEdited, sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import { bySite, gapsIn, isMetered, siteKey } from '@footprint/core/guidance/coverage';
import { problemTexts } from '@footprint/core/i18n/errors';
import { useState } from 'react';
import type { NumberState } from '@/components/ui/NumberField';
import type { CardView } from './cardView';

export type Draft = {
  calculator: Calculator;
  given: Partial<Inputs>;
  /** `period`, `dates`, or a month. */
  covers: string;
  from: IsoDate | null;
  to: IsoDate | null;
  site: string;
  paidThb: DecimalString | null;
  note: string;
  ownFactor: OwnFactor | null;
  /** The fields whose text cannot be read. Their values are blank, which for an optional one would pass. */
  unreadable: string[];
};

export type FormStart = { calculator: Calculator; entry?: Entry; site?: string | null };

const givenBy = (calculator: Calculator, entry: Entry): Partial<Inputs> => {
  const { working, quantity, unit, paidThb } = entry;
  if (working?.calculator === calculator.id) return working.inputs;
  const whole = working?.inputs.billQuantity ?? quantity ?? '';
  // This calculator opens on a typed entry when its figure looks like baht.
  if (calculator === bahtPrice) return { baht: paperOf(entry).paidThb ?? paidThb ?? whole };
  return calculator === bill ? { quantity: whole, unit: unit ?? undefined } : {};
};

const draftOf = ({ card, entries, frame }: CardView, { calculator, entry, site }: FormStart): Draft => {
  const { dates, paidThb } = entry ? paperOf(entry) : { dates: null, paidThb: null };
  const month = monthsIn(rangeOf(frame)).find(({ from, to }) => from === dates?.from && to === dates.to)?.month;
  const asksDates = entry ? dates !== null : calculator === bill && !followsOthers(card.source);
  const last = lastEdited(entries);
  const sameUnit = calculator === bill && last?.unit ? { unit: last.unit } : {};
  const siteWithGap =
    calculator.findsDates && bySite(entries.filter(hasContent)).find((each) => gapsIn(each.entries, frame).length > 0);
  return {
    calculator,
    given: entry ? givenBy(calculator, entry) : sameUnit,
    covers: month ?? (asksDates ? 'dates' : 'period'),
    from: dates?.from ?? null,
    to: dates?.to ?? null,
    site: (entry ? entry.site : site === undefined ? siteWithGap && siteWithGap.site : site) || '',
    paidThb,
    note: entry?.note ?? '',
    ownFactor: entry ? entry.ownFactor : sharedOwnFactor(entries),
    unreadable: [],
  };
};

export type EntryForm = {
  draft: Draft;
  dirty: boolean;
  asked: AskedField[];
  /** Empty until the form is complete. */
  amounts: Amount[];
  refusals: Refusal[];
  /** `field` and `state` say whether the text behind the change could be read. */
  change: (patch: Partial<Draft>, field?: string, state?: NumberState) => void;
  /** Leaves the calculator for the plain quantity. */
  typeInstead: () => void;
};

/** The state of the sheet for a bill or a calculator. The rules are the core's `evaluate`. */
export const useEntryForm = (view: CardView, start: FormStart): EntryForm => {
  const { card, entries, frame } = view;
  const [initial] = useState(() => draftOf(view, start));
  const [draft, setDraft] = useState(initial);
  const { calculator, given, covers, from, to, site } = draft;

  // A metered bill always runs for some days, while a receipt has one date.
  const lastDay = to ?? (isMetered(card.source) ? null : from);
  const month = monthsIn(rangeOf(frame)).find((each) => each.month === covers);
  const [first, last] = covers === 'dates' ? [from, lastDay] : [month?.from, month?.to];
  const others = entries.filter((entry) => entry.id !== start.entry?.id && siteKey(entry.site) === siteKey(site));
  const situation = {
    source: card.source,
    assessment: frame,
    entries: others,
    dates: first && last ? { from: first, to: last } : null,
  };

  const asked = askedFields(calculator, given, situation);
  const evaluation = evaluate(calculator, given, situation, draft.paidThb);
  const shown = ['paidThb', ...(covers === 'dates' ? ['from', 'to'] : []), ...asked.map(({ name }) => name)];
  const blankDates = covers === 'dates' ? [!from && 'from', !lastDay && 'to'] : [];
  const refusals = [
    ...evaluation.refusals,
    ...blankDates.flatMap((field) => (field ? { field, reason: problemTexts.required } : [])),
    ...draft.unreadable
      .filter((field) => shown.includes(field))
      .map((field) => ({ field, reason: problemTexts.invalid })),
  ];

  return {
    draft,
    dirty: draft !== initial,
    asked,
    amounts: refusals.length > 0 ? [] : evaluation.amounts,
    refusals,
    change: (patch, field, state) =>
      setDraft((current) => {
        const unreadable = current.unreadable.filter((name) => name !== field);
        return { ...current, unreadable: field && state === 'invalid' ? [...unreadable, field] : unreadable, ...patch };
      }),
    typeInstead: () => setDraft({ ...draft, calculator: bill, given: { unit: start.entry?.unit ?? undefined } }),
  };
};
