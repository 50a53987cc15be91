import type { Card } from '../calculation/card';
import type { DecimalString } from '../calculation/decimal';
import { formatExact } from '../calculation/format';
import type { Line } from '../calculation/line';
import { formatCitation, formatFactor } from '../calculation/workingText';
import type { Source } from '../catalog/types';
import { creditTexts, ledgerTexts } from '../i18n/report';
import type { Translate } from '../i18n/text';
import { gasName } from './gases';

export type FactorUse = {
  /** What entries cite it by. */
  number: number;
  source: Source;
  factor: DecimalString;
  citation: string;
  /** Whether the user gave it. Then the source's own notes and warming potentials do not apply. */
  own: boolean;
  /** The mass and warming potential of each gas in one base unit, where the publisher gives them. */
  gases: string;
};

export type FactorList = { uses: FactorUse[]; credits: string[]; useOf: (line: Line, source: Source) => FactorUse };

const gasesOf = (source: Source, t: Translate): string =>
  (source.gases ?? [])
    .map(
      ({ gas, kgPerBaseUnit, gwp }) =>
        `${gasName(gas)} ${formatFactor(kgPerBaseUnit, source, t)} × GWP ${formatExact(gwp)}`,
    )
    .join('; ');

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
      gases: line.ownFactorSource === null ? gasesOf(source, t) : '',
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
