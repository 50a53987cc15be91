import type { Source } from '../../catalog/types';
import { energyGuides } from './energy';
import { fuelGuides } from './fuels';
import type { Guide } from './guide';
import { leakGuides } from './leaks';
import { purchaseGuides } from './purchases';
import { transportGuides } from './transport';
import { valueChainGuides } from './valueChain';

export const guides: Guide[] = [
  ...fuelGuides,
  ...leakGuides,
  ...energyGuides,
  ...purchaseGuides,
  ...transportGuides,
  ...valueChainGuides,
];

export const guideFor = (source: Source): Guide => {
  const guide = guides.find(({ factorIds }) => factorIds.includes(source.id));
  if (!guide) throw new Error(`No guide covers ${source.id}`);
  return guide;
};
