import type { Category, Source } from '../../catalog/types';
import { bahtPrice, bill, meterReadings, timeOfUse, topUp } from './bills';
import {
  countSize,
  fertiliser,
  homeHours,
  lifetimeUse,
  ownShare,
  peopleDays,
  recurring,
  wastewaterCod,
} from './counts';
import { floorArea, floorShare } from './floorArea';
import { missingMonths } from './missingMonths';
import { commuting, flights, freight, roadTrips, roomNights } from './travel';
import type { Calculator } from './types';

/** Likeliest first: a card offers the first that fits it. */
export const CALCULATORS: readonly Calculator[] = [
  ...[peopleDays, homeHours, commuting, roadTrips, flights, freight, roomNights],
  ...[topUp, wastewaterCod, fertiliser, lifetimeUse, ownShare],
  ...[bahtPrice, meterReadings, timeOfUse, bill, missingMonths, recurring, countSize, floorShare, floorArea],
];

export const findCalculator = (id: string | undefined): Calculator | undefined =>
  CALCULATORS.find((calculator) => calculator.id === id);

export const calculatorsFor = (source: Source, category: Category): Calculator[] =>
  CALCULATORS.filter((calculator) => calculator.fits(source, category));
