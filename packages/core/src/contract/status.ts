import { isEmpty, type Card } from '../calculation/card';
import type { Period } from '../calculation/dates';
import type { Footprint } from '../calculation/footprint';
import type { ErrorCode } from '../i18n/errors';
import type { Assessment, Inventory } from './assessments';
import type { Entry } from './entries';

export type Status = Assessment['status'];
export type StatusEvent = 'finalize' | 'reopen' | 'delete' | 'order' | 'pay' | 'fail';

const TRANSITIONS: Record<StatusEvent, Partial<Record<Status, Status>>> = {
  finalize: { draft: 'finalized' },
  reopen: { finalized: 'draft' },
  delete: { draft: 'draft', finalized: 'finalized' },
  order: { finalized: 'offset_pending' },
  pay: { offset_pending: 'offset' },
  fail: { offset_pending: 'finalized' },
};

const REFUSALS: Record<Status, ErrorCode> = {
  draft: 'not_finalized',
  finalized: 'not_draft',
  offset_pending: 'order_pending',
  offset: 'order_paid',
};

/** The status that an event leads to, or why the present status forbids it. */
export const transition = (status: Status, event: StatusEvent): { status: Status } | { refused: ErrorCode } => {
  const next = TRANSITIONS[event][status];
  return next ? { status: next } : { refused: REFUSALS[status] };
};

export const allows = (status: Status, event: StatusEvent): boolean => 'status' in transition(status, event);

/** A memo is not a source. */
export const hasSource = ({ cards }: Pick<Footprint, 'cards'>): boolean =>
  cards.some((card) => card.source.countsTowards !== 'memo');

/** A change of period can leave a bill outside it. */
export const isStranded = ({ from, to, quantity }: Pick<Entry, 'from' | 'to' | 'quantity'>, period: Period): boolean =>
  quantity !== null && from !== null && to !== null && (from < period.periodStart || to > period.periodEnd);

type Blocker = {
  code: 'no_sources' | 'empty_sources' | 'entries_outside_period';
  cards: Card[];
  entryIds: string[];
};

/** What stops an assessment from being finalized, or null. Findings never do. */
export const finalizeBlocker = ({
  assessment,
  entries,
  footprint,
}: Pick<Inventory, 'assessment' | 'entries' | 'footprint'>): Blocker | null => {
  if (!hasSource(footprint)) return { code: 'no_sources', cards: [], entryIds: [] };
  const empty = footprint.cards.filter(isEmpty);
  if (empty.length > 0)
    return { code: 'empty_sources', cards: empty, entryIds: empty.flatMap((card) => card.entryIds) };
  const stranded = new Set(entries.filter((entry) => isStranded(entry, assessment)).map((entry) => entry.id));
  const cards = footprint.cards.filter((card) => card.entryIds.some((id) => stranded.has(id)));
  const entryIds = cards.flatMap((card) => card.entryIds).filter((id) => stranded.has(id));
  return cards.length > 0 ? { code: 'entries_outside_period', cards, entryIds } : null;
};
