import type { Card } from '../calculation/card';
import { product, sum, type DecimalString, type Figure } from '../calculation/decimal';
import type { Footprint } from '../calculation/footprint';
import type { Text } from '../i18n/text';
import { rankedCards } from './insights';
import { reductionActions } from './reductionActions';
import { kindOf } from './sourceKinds';

/** Where the what-if starts. It is a round number to think with, and no estimate of what the actions achieve. */
export const DEFAULT_CUT_PERCENT = '10';

export type Reduction = {
  card: Card;
  actions: readonly Text[];
  /** The part of Scope 3 category 3 that follows this source, and so falls with it. */
  upstreamKg: DecimalString;
};

const upstreamKgOf = (card: Card, cards: readonly Card[]): DecimalString =>
  sum(
    cards.flatMap(({ follows, lines: [line] }) => {
      const followed = follows?.find(({ key }) => key === card.key);
      return followed && line ? [product(followed.baseQuantity, followed.perBaseUnit, line.factor)] : [];
    }),
  ).toFixed();

/** The three largest sources that can be acted on: one that only follows fuel or electricity cannot. */
export const reductionsOf = (footprint: Pick<Footprint, 'cards'>): Reduction[] =>
  rankedCards(footprint)
    .filter((card) => card.kg !== '0' && !card.follows)
    .slice(0, 3)
    .map((card) => ({
      card,
      actions: reductionActions[kindOf(card)],
      upstreamKg: upstreamKgOf(card, footprint.cards),
    }));

export const savedKg = ({ kg }: { kg: Figure }, percent: Figure): DecimalString =>
  product(kg, percent, '0.01').toFixed();
