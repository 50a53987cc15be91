import { periodProblem, type IsoDate, type Period } from '@footprint/core/calculation/dates';
import { assessmentInputSchema, type AssessmentInput } from '@footprint/core/contract/assessments';
import { problemOf } from '@footprint/core/contract/fields';
import { defaultTitle } from '@footprint/core/guidance/periodPresets';
import { problemTexts } from '@footprint/core/i18n/errors';
import { LOCALES } from '@footprint/core/i18n/text';
import { useState } from 'react';
import { useLocale, useTranslate } from '@/store/language';

export type StepOneValues = Required<Omit<AssessmentInput, 'updatedAt'>>;

type Typed = Omit<StepOneValues, 'periodStart' | 'periodEnd' | 'employeeCount'> & {
  periodStart: IsoDate | null;
  periodEnd: IsoDate | null;
  employeeCount: number | null;
};

export type PeriodForm = {
  values: Typed;
  /** Only what the user changed, so that the rest keeps following the store. */
  edits: Partial<Typed>;
  change: (patch: Partial<Typed>) => void;
  errors: Partial<Record<keyof Typed, string>>;
  /** Null while the dates do not make one. */
  period: Period | null;
  /** Null while any field is wrong. */
  valid: StepOneValues | null;
};

const ANY_STAMP = new Date(0).toISOString();

const periodIn = ({ periodStart, periodEnd }: Typed): Period | null =>
  periodStart && periodEnd && !periodProblem({ periodStart, periodEnd }) ? { periodStart, periodEnd } : null;

export const usePeriodForm = (initial: StepOneValues): PeriodForm => {
  const t = useTranslate();
  const locale = useLocale();
  const [edits, setEdits] = useState<Partial<Typed>>({});
  const [ownTitle, setOwnTitle] = useState(LOCALES.every((each) => initial.title !== defaultTitle(initial, each)));
  const values = { ...initial, ...edits };

  const change = (patch: Partial<Typed>): void => {
    const period = ('periodStart' in patch || 'periodEnd' in patch) && periodIn({ ...values, ...patch });
    if ('title' in patch) setOwnTitle(true);
    setEdits({ ...edits, ...(period && !ownTitle && { title: defaultTitle(period, locale) }), ...patch });
  };

  const { data, error } = assessmentInputSchema.safeParse({ ...values, updatedAt: ANY_STAMP });
  const errors = Object.fromEntries(
    (error?.issues ?? []).map(({ path, message }) => [path[0], t(problemTexts[problemOf(message)])]),
  );
  return { values, edits, change, errors, period: periodIn(values), valid: data ? (data as StepOneValues) : null };
};
