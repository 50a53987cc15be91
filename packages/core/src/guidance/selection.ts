import { cardKey, followsOthers } from '../calculation/card';
import { groupBy } from '../calculation/groupBy';
import { sourceOf } from '../calculation/footprint';
import { existsIn, sourcesFor } from '../catalog/catalog';
import type { Category, Source } from '../catalog/types';
import type { Inventory } from '../contract/assessments';
import type { Entry } from '../contract/entries';
import { upstream } from './questions/purchases';

/** What choosing sources reads. */
export type Selection = Pick<Inventory, 'assessment' | 'entries' | 'answers'>;

export type BlankEntry = Pick<Entry, 'factorId' | 'category' | 'quantity' | 'unit' | 'suggested' | 'site'>;

export type SelectionChange = {
  add: BlankEntry[];
  removeEntryIds: string[];
  /** The sources whose figures, notes or documents would go. Unless it is empty, ask before making the change. */
  losing: Source[];
};

/** The entries of each selected card, by its key, whatever the scope mode shows. */
export const selectedCards = ({ assessment, entries }: Selection): Map<string, Entry[]> => {
  const sources = sourcesFor(assessment);
  return groupBy(entries, (entry) => cardKey(sourceOf(sources, entry.factorId), entry.category));
};

/** The source of a card key, if this assessment's catalog and country have it. */
export const sourceOfCard = (assessment: Selection['assessment'], key: string): Source | undefined => {
  const source = sourcesFor(assessment).get(key.split(':')[0] ?? '');
  return source && existsIn(source, assessment.country) ? source : undefined;
};

export const holdsWork = (entry: Entry): boolean =>
  entry.quantity !== null ||
  entry.paidThb !== null ||
  entry.ownFactor !== null ||
  entry.note !== '' ||
  entry.documentIds.length > 0;

/** The category 3 sources that follow these cards. */
export const upstreamOf = (assessment: Selection['assessment'], keys: Iterable<string>): string[] => [
  ...new Set(
    [...keys]
      .flatMap((key) => sourceOfCard(assessment, key)?.upstream?.factorId ?? [])
      .filter((id) => sourceOfCard(assessment, id)),
  ),
];

export const isUpstreamCard = (assessment: Selection['assessment'], key: string): boolean => {
  const source = sourceOfCard(assessment, key);
  return source !== undefined && followsOthers(source);
};

export const blankEntry = (source: Source, category: Category | null, suggested = false): BlankEntry => ({
  factorId: source.id,
  category,
  quantity: null,
  unit: source.allowedUnits[0].unit,
  suggested,
  site: null,
});

type Wanted = { add?: string[]; remove?: string[]; suggested?: boolean };

/**
 * What it takes to select and unselect cards. A card that is already selected, or that the catalog lacks, is passed
 * over. Once category 3 is in, its sources come and go with the fuel and electricity that they follow.
 */
export const changeSelection = (
  selection: Selection,
  { add = [], remove = [], suggested }: Wanted,
): SelectionChange => {
  const { assessment, answers } = selection;
  const cards = selectedCards(selection);
  const fresh = add.filter((key) => !cards.has(key));
  const after = [...cards.keys(), ...fresh].filter((key) => !remove.includes(key));

  const following =
    answers.some(({ id, value }) => id === upstream.id && value === 'yes') ||
    after.some((key) => isUpstreamCard(assessment, key));
  const followers = following ? upstreamOf(assessment, fresh).filter((key) => !cards.has(key)) : [];
  const stillFollowed = upstreamOf(assessment, after);
  const orphans = upstreamOf(assessment, remove).filter(
    (key) => !stillFollowed.includes(key) && !cards.get(key)?.some(holdsWork),
  );

  return {
    add: [...new Set([...fresh, ...followers])].flatMap((key) => {
      const source = sourceOfCard(assessment, key);
      return source ? blankEntry(source, (key.split(':')[1] as Category | undefined) ?? null, suggested) : [];
    }),
    removeEntryIds: [...new Set([...remove, ...orphans])].flatMap((key) => cards.get(key) ?? []).map(({ id }) => id),
    losing: [...new Set(remove)]
      .filter((key) => cards.get(key)?.some(holdsWork))
      .flatMap((key) => sourceOfCard(assessment, key) ?? []),
  };
};
