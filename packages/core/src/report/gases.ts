import { isCounted } from '../calculation/card';
import { Exact, product, sum, type DecimalString } from '../calculation/decimal';
import type { Footprint } from '../calculation/footprint';
import type { Gas } from '../catalog/types';

/** The seven gases that the GHG Protocol asks for, as they are printed. */
const KYOTO_GASES = { CO2: 'CO₂', CH4: 'CH₄', N2O: 'N₂O', HFCs: 'HFCs', PFCs: 'PFCs', SF6: 'SF₆', NF3: 'NF₃' };

export const gasName = (gas: Gas): string => (gas === 'HCFCs' ? gas : KYOTO_GASES[gas]);

type GasSplit = {
  /** All seven, with null for a gas that no source emits. */
  gases: { name: string; emitted: { massKg: DecimalString; kg: DecimalString } | null }[];
  notSplitKg: DecimalString;
  /** What the publishers' rounded totals add to the sum of their gases. It may be negative. */
  roundingKg: DecimalString;
};

/** Scope 1 by gas. The gases, `notSplitKg` and `roundingKg` add up exactly to the scope. */
export const splitByGas = ({ cards, scope1Kg }: Footprint): GasSplit => {
  const direct = cards.filter((card) => card.source.scope === 1 && isCounted(card));
  const parts = direct.flatMap(({ source, lines }) => {
    const published = lines.filter((line) => line.ownFactorSource === null);
    if (published.length === 0) return [];
    const quantity = sum(published.map((line) => line.baseQuantity));
    return (source.gases ?? []).map(({ gas, kgPerBaseUnit, gwp }) => {
      const massKg = product(quantity, kgPerBaseUnit);
      return { gas, massKg, kg: massKg.times(gwp) };
    });
  });
  const notSplitKg = sum(
    direct.flatMap(({ source, lines }) =>
      lines.filter((line) => line.ownFactorSource !== null || !source.gases).map((line) => line.kg),
    ),
  );
  const gases = Object.entries(KYOTO_GASES).map(([gas, name]) => {
    const own = parts.filter((part) => part.gas === gas);
    const total = (field: 'massKg' | 'kg'): DecimalString => sum(own.map((part) => part[field])).toFixed();
    return { name, emitted: own.length > 0 ? { massKg: total('massKg'), kg: total('kg') } : null };
  });
  const roundingKg = new Exact(scope1Kg).minus(notSplitKg).minus(sum(parts.map((part) => part.kg)));
  return { gases, notSplitKg: notSplitKg.toFixed(), roundingKg: roundingKg.toFixed() };
};
