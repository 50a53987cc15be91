import type { Card } from '../calculation/card';
import type { DecimalString } from '../calculation/decimal';
import type { Line } from '../calculation/line';
import { formatCitation } from '../calculation/workingText';
import type { Source } from '../catalog/types';
import { creditTexts, ledgerTexts } from '../i18n/report';
import type { Translate } from '../i18n/text';

export type FactorUse = {
  /** What entries cite it by. */
  number: number;
  source: Source;
  factor: DecimalString;
  citation: string;
  /** Whether the user gave it. Then the source's own notes and warming potentials do not apply. */
  own: boolean;
};

export type FactorList = { uses: FactorUse[]; credits: string[]; useOf: (line: Line, source: Source) => FactorUse };

/** Each factor that the result rests on, once, with the credit that its publisher is due. */
export const listFactors = (cards: readonly Card[], t: Translate): FactorList => {
  const byKey = new Map<string, FactorUse>();
  const useOf = (line: Line, source: Source): FactorUse => {
    const key = `${source.id} ${line.factor} ${line.ownFactorSource ?? ''}`;
    const use = byKey.get(key) ?? {
      number: byKey.size + 1,
      source,
      factor: line.factor,
      citation: formatCitation(line, source, t),
      own: line.ownFactorSource !== null,
    };
    byKey.set(key, use);
    return use;
  };
  for (const { lines, source } of cards) for (const line of lines) useOf(line, source);

  const uses = [...byKey.values()];
  const publishers = uses.filter((use) => !use.own).map((use) => use.source.citation.publisher);
  const credits = Object.entries(creditTexts)
    .filter(([name]) => publishers.some((publisher) => publisher.includes(name)))
    .map(([, credit]) => t(credit));
  return { uses, useOf, credits: publishers.some(Boolean) ? [...credits, t(ledgerTexts.copies)] : [] };
};
