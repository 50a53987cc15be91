import { plainCharacters } from '../../calculation/numbers';
import type { Source } from '../../catalog/types';
import { familyOf } from './checklist';
import { SYNONYMS } from './families';

const THAI = /[ก-๛]/;
const LONGEST_QUERY = 80;

// Tone marks are where Thai spellings of loan words differ: แก๊ส and แก็ส, โซลาร์ and โซล่าร์.
const plain = (text: string): string =>
  plainCharacters(text)
    .toLowerCase()
    .replace(/\u0E4D([\u0E48-\u0E4B]?)\u0E32/g, '$1\u0E33')
    .replace(/[\u0E47-\u0E4C.]/g, '')
    .replace(/เเ/g, 'แ')
    .replace(/₂/g, '2');

const wordsIn = (text: string): string[] => plain(text).match(/[ก-๛]+|[a-z\d]+/g) ?? [];

/** "R-32" is found as "r32" too. */
const indexOf = (text: string): string[] => [...wordsIn(text), ...wordsIn(text.replace(/-/g, ''))];

/** Thai has no spaces, so it may match inside a word. English matches from a word's start, singular or plural. */
const isIn = (index: string[], word: string): boolean =>
  THAI.test(word)
    ? index.some((known) => known.includes(word))
    : index.some((known) => known.startsWith(word) || `${known}s` === word);

/** Two Thai words typed as one, such as น้ำมันดีเซล, or an expense's name, such as ค่าแท็กซี่. */
const isCompoundIn = (index: string[], word: string): boolean => {
  const bare = word.replace(/^คา(?=..)/, '');
  const cuts = THAI.test(bare) ? [...bare].map((_, cut) => cut).slice(2, -1) : [];
  return isIn(index, bare) || cuts.some((cut) => isIn(index, bare.slice(0, cut)) && isIn(index, bare.slice(cut)));
};

/** A source's whole names, its own words, and those with its family's. */
type Index = { names: string[]; own: string[]; all: string[] };

const indexes = new WeakMap<Source, Index>();

const buildIndex = (source: Source): Index => {
  const family = familyOf(source);
  const names = Object.values(source.name);
  const own = [...names, ...SYNONYMS.filter(([ids]) => ids.test(source.id)).map(([, words]) => words)].flatMap(indexOf);
  const shared = family ? [family.name.en, family.name.th, family.words].flatMap(indexOf) : [];
  const index = { names: names.map((name) => wordsIn(name).join()), own, all: [...own, ...shared] };
  indexes.set(source, index);
  return index;
};

/** Lower is better, and null is no match. */
const rankOf = (source: Source, words: string[], matches: typeof isIn): number | null => {
  const { names, own, all } = indexes.get(source) ?? buildIndex(source);
  const hasAll = (index: string[]): boolean => words.every((word) => matches(index, word));
  if (!hasAll(all)) return null;
  if (names.includes(words.join())) return 0;
  if (words.every((word) => own.includes(word))) return 1;
  if (words.every((word) => all.includes(word))) return 2;
  return hasAll(own) ? 3 : 4;
};

/** The sources that match every word, in either language whichever is showing, best first. */
export const searchSources = (sources: readonly Source[], query: string): Source[] => {
  const words = wordsIn(query.slice(0, LONGEST_QUERY));
  if (words.length === 0) return [];
  const find = (matches: typeof isIn): Source[] =>
    sources
      .flatMap((source) => {
        const rank = rankOf(source, words, matches);
        return rank === null ? [] : { source, rank };
      })
      .sort((a, b) => a.rank - b.rank)
      .map(({ source }) => source);
  const found = find(isIn);
  return found.length > 0 ? found : find(isCompoundIn);
};
