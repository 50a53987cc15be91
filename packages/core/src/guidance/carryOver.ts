import type { Answer } from '../contract/responses';
import { bySite } from './coverage';
import { blankEntry, selectedCards, sourceOfCard, type BlankEntry, type Selection } from './selection';

type CarriedOver = { entries: BlankEntry[]; answers: Pick<Answer, 'id' | 'value' | 'choices' | 'reason'>[] };

/** "Start from last year": its answers, and one blank entry for each source and site. Never a figure or a factor. */
export const carryOver = (lastYear: Selection, assessment: Selection['assessment']): CarriedOver => ({
  entries: [...selectedCards(lastYear)].flatMap(([key, entries]) => {
    const source = sourceOfCard(assessment, key);
    if (!source) return [];
    const filled = entries.filter((entry) => entry.quantity !== null);
    const blank = blankEntry(source, entries[0]?.category ?? null);
    return bySite(filled.length > 0 ? filled : entries).map(({ site }) => ({ ...blank, site }));
  }),
  answers: lastYear.answers
    .filter(({ value }) => value !== null)
    .map(({ id, value, choices, reason }) => ({ id, value, choices, reason })),
});
