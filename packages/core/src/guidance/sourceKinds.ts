import type { Card } from '../calculation/card';

/** Sources that are checked alike and cut alike. The first pattern that matches `category factorId` wins. */
const PATTERNS = [
  ['memo', / memo_/],
  ['partners', /^s3_cat(08|13|14|15) /],
  ['products', /^s3_cat(10|11|12) /],
  ['upstream', /^s3_cat03 /],
  ['capital', /^s3_cat02 /],
  ['freight', /^s3_cat(04|09) /],
  ['commuting', /^s3_cat07 /],
  ['flights', / flight_/],
  ['travel', /^s3_cat06 /],
  ['electricity', /^s2_electricity /],
  ['heat', /^s2_/],
  ['cookingGas', / lpg_stationary_/],
  ['generator', / (diesel|gaso)\w*_stationary$/],
  ['burner', /^s1_stationary /],
  ['machinery', /_offroad$/],
  ['vehicles', /^s1_mobile /],
  ['refrigerant', / refrigerant_/],
  ['septic', / septic_/],
  ['wastewater', /^s1_fugitive wastewater_/],
  ['storedGas', /^s1_fugitive /],
  ['fertiliser', /^s1_land /],
  ['water', / water_| wastewater_municipal$/],
  ['waste', /^s3_cat05 /],
  ['paper', / paper_/],
  ['food', / food_/],
  ['services', / spend_/],
  ['materials', /^s3_cat01 (?!\w*reported)/],
] as const;

export type SourceKind = (typeof PATTERNS)[number][0] | 'other';

export const kindOf = ({ category, source }: Pick<Card, 'category' | 'source'>): SourceKind =>
  PATTERNS.find(([, pattern]) => pattern.test(`${category} ${source.id}`))?.[0] ?? 'other';
