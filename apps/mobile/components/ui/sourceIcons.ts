import type { Category, Scope, Source } from '@footprint/core/catalog/types';
import type { IconName } from './icons';

export const SCOPE_ICONS: Record<Scope, IconName> = { 1: 'fire', 2: 'electricity', 3: 'truck' };

const CATEGORY_ICONS: Record<Category, IconName> = {
  s1_stationary: 'fire',
  s1_mobile: 'fuel',
  s1_fugitive: 'snowflake',
  s1_fugitive_non_kyoto: 'snowflake',
  s1_land: 'farm',
  s1_other: 'factory',
  s2_electricity: 'electricity',
  s2_heat: 'steam',
  s2_other: 'plug',
  s2_memo: 'solar',
  s3_cat01: 'goods',
  s3_cat02: 'machine',
  s3_cat03: 'plug',
  s3_cat04: 'truck',
  s3_cat05: 'waste',
  s3_cat06: 'flight',
  s3_cat07: 'commute',
  s3_cat08: 'building',
  s3_cat09: 'truck',
  s3_cat10: 'factory',
  s3_cat11: 'plug',
  s3_cat12: 'recycling',
  s3_cat13: 'building',
  s3_cat14: 'shop',
  s3_cat15: 'investment',
};

/** The first pattern that matches a source's id wins. */
const BY_ID: [RegExp, IconName][] = [
  [/_offroad$/, 'forklift'],
  [/^(diesel|gaso).*_stationary$/, 'generator'],
  [/^lpg_stationary/, 'gas'],
  [/^biomass_/, 'forest'],
  [/^extinguisher_/, 'extinguisher'],
  [/^septic_/, 'toilet'],
  [/^wastewater_/, 'wastewater'],
  [/^water_/, 'water'],
  [/^paper_|_printing$/, 'paper'],
  [/^(cardboard|plastic|glass)_|_courier$/, 'package'],
  [/^food_|_meals$/, 'food'],
  [/_(software|cloud|telecom|computers)$|^it_/, 'computer'],
  [/^concrete|_construction$/, 'construction'],
  [/_recycling$/, 'recycling'],
  [/^flight_|^freight_air/, 'flight'],
  [/^ferry|^freight_sea/, 'ship'],
  [/^(train|metro|freight_rail)/, 'train'],
  [/^(coach|bus_)/, 'bus'],
  [/^taxi/, 'taxi'],
  [/^hotel_/, 'hotel'],
  [/_motorcycle$/, 'motorcycle'],
  [/^travel_|_vehicles$/, 'car'],
  [/^homeworking/, 'homeworking'],
  [/^upstream_/, 'fuel'],
];

export const iconForSource = ({ id, categories }: Source): IconName =>
  BY_ID.find(([pattern]) => pattern.test(id))?.[1] ?? CATEGORY_ICONS[categories[0]];
