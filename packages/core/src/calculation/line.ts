import { existsIn, type Sources } from '../catalog/catalog';
import type { Category, Source } from '../catalog/types';
import type { ProblemCode } from '../i18n/errors';
import type { UnitId } from '../i18n/units';
import { product, type DecimalString } from './decimal';

export type OwnFactor = { kgCO2ePerBaseUnit: DecimalString; source: string; biogenicKgPerBaseUnit?: DecimalString };

/** The part of an entry that the calculation reads. */
export type Activity = {
  id: string;
  factorId: string;
  category?: Category | null;
  quantity: DecimalString | null;
  unit: UnitId | null;
  ownFactor?: OwnFactor | null;
  working?: { estimated: boolean } | null;
};

/** One result with its working: quantity × toBase = baseQuantity, and baseQuantity × factor = kg. */
export type Line = {
  entryId: string;
  quantity: DecimalString;
  unit: UnitId;
  toBase: DecimalString;
  baseQuantity: DecimalString;
  factor: DecimalString;
  /** Where the entry's own factor comes from. Without one, the citation is the source's. */
  ownFactorSource: string | null;
  kg: DecimalString;
  biogenicKg: DecimalString;
  estimatedKg: DecimalString;
};

/** Why an entry does not fit the catalog, and in which field. */
export const activityProblem = (
  { factorId, category, quantity, unit }: Omit<Activity, 'id'>,
  sources: Sources,
  country: string,
): { field: keyof Activity; code: ProblemCode } | null => {
  const source = sources.get(factorId);
  if (!source) return { field: 'factorId', code: 'unknown_factor' };
  if (!existsIn(source, country)) return { field: 'factorId', code: 'factor_other_country' };
  if (category && !source.categories.includes(category)) return { field: 'category', code: 'category_not_allowed' };
  if (unit === null) return quantity === null ? null : { field: 'unit', code: 'unit_required' };
  return source.allowedUnits.some((allowed) => allowed.unit === unit)
    ? null
    : { field: 'unit', code: 'unit_not_allowed' };
};

export const toBaseOf = (source: Source, unit: UnitId | null): DecimalString => {
  const allowed = source.allowedUnits.find((candidate) => candidate.unit === unit);
  if (!allowed) throw new Error(`${source.id} is not measured in ${unit}`);
  return allowed.toBase;
};

/** An entry's result, or null while it is blank. */
export const calculateLine = (entry: Activity, source: Source): Line | null => {
  const { quantity, unit, ownFactor } = entry;
  if (quantity === null || unit === null) return null;
  const toBase = toBaseOf(source, unit);
  const base = product(quantity, toBase);
  const factor = ownFactor?.kgCO2ePerBaseUnit ?? source.kgCO2ePerBaseUnit;
  const biogenic = ownFactor?.biogenicKgPerBaseUnit ?? source.biogenicKgPerBaseUnit;
  const kg = base.times(factor).toFixed();
  return {
    entryId: entry.id,
    quantity,
    unit,
    toBase,
    baseQuantity: base.toFixed(),
    factor,
    ownFactorSource: ownFactor?.source ?? null,
    kg,
    biogenicKg: biogenic ? base.times(biogenic).toFixed() : '0',
    estimatedKg: entry.working?.estimated ? kg : '0',
  };
};
