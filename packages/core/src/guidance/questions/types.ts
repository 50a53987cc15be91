import type { Category, Scope } from '../../catalog/types';
import type { Sector } from '../../contract/accounts';
import type { Text } from '../../i18n/text';

/** What a question or checklist family is about. The app gives each an icon. */
export type Topic =
  | 'electricity'
  | 'vehicle'
  | 'cooling'
  | 'flame'
  | 'generator'
  | 'machinery'
  | 'drain'
  | 'extinguisher'
  | 'solar'
  | 'factory'
  | 'plant'
  | 'animal'
  | 'medicine'
  | 'water'
  | 'paper'
  | 'goods'
  | 'services'
  | 'equipment'
  | 'fuel'
  | 'freight'
  | 'waste'
  | 'flight'
  | 'commute'
  | 'hotel'
  | 'building'
  | 'shop'
  | 'money'
  | 'other';

/** A yes, or a choice after it. */
export type Step = {
  /** The cards that it selects: a factor id, with `:category` where that is not the source's default. */
  adds?: string[];
  followUp?: FollowUp;
  /** Shown once it is taken. */
  note?: Text;
  /** The catalog has no factor for it, so the report lists it as not covered. */
  notCovered?: boolean;
};

/** Any number of its choices may be taken. */
export type FollowUp = { ask: Text; choices: Choice[] };

export type Choice = Step & {
  /** Unique in its question, and stored with the answer, so it never changes. */
  id: string;
  label: Text;
  /** In other sectors it waits behind "More". Left out, it always shows. */
  usualIn?: Sector[];
  /** It leaves the question open, so that Review brings it back like a "Not sure". */
  pending?: boolean;
};

export type Question = Step & {
  /** Stored with the answer, so it never changes. */
  id: string;
  scope: Scope;
  category: Category;
  topic: Topic;
  ask: Text;
  hint?: Text;
  /** Replaces the hint when the boundary is financial control. */
  financialHint?: Text;
  /** Said after "Not sure". */
  whomToAsk: Text;
  /** What the report calls it. */
  subject: Text;
  /** The report's reason after "No", unless the user gives her own. */
  absent: Text;
  /** Scopes 1 and 2 ask it in these sectors only; Scope 3 asks it early in them. Left out, that is every sector. */
  sectors?: Sector[];
};
