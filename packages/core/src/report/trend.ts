import type { Assessment } from '../contract/assessments';
import { differencesFrom, type Difference } from '../guidance/change';

/** Why a period's total cannot be read against the others. A new edition of the factors is normal, and is not one. */
type Unlikeness = Exclude<Difference, 'factors' | 'sources'> | 'overlap';

type TrendPoint = { assessment: Assessment; unlike: Unlikeness[] };

const unlikeness = (assessment: Assessment, other: Assessment): Unlikeness[] =>
  differencesFrom({ assessment }, { ...other, cards: [] }).filter(
    (difference) => difference !== 'factors' && difference !== 'sources',
  );

/**
 * Finalized totals, oldest first. The line joins the commonest kind of period, or of equals the latest, and only
 * those that follow one another. Every other period says how it differs, so that the line shows no false progress.
 */
export const trendOf = (assessments: readonly Assessment[]): TrendPoint[] => {
  const order = ({ periodEnd, finalizedAt }: Assessment): string => `${periodEnd} ${finalizedAt}`;
  const latestFirst = assessments
    .filter(({ status }) => status !== 'draft')
    .sort((a, b) => (order(a) > order(b) ? -1 : 1));
  const peers = latestFirst.map((one) => latestFirst.filter((other) => unlikeness(one, other).length === 0).length);
  const usual = latestFirst[peers.indexOf(Math.max(...peers))];
  if (!usual) return [];

  let next: Assessment | undefined;
  const points = latestFirst.map((assessment): TrendPoint => {
    const unlike = unlikeness(assessment, usual);
    if (unlike.length > 0) return { assessment, unlike };
    if (next && assessment.periodEnd > next.periodStart) return { assessment, unlike: ['overlap'] };
    next = assessment;
    return { assessment, unlike };
  });
  return points.reverse();
};
