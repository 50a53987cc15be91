import { sum, type Exact } from '@footprint/core/calculation/decimal';
import { hasSuspectMark, isCheckable, meterProof, priceProof } from './arithmetic';
import type { Figure } from './figures';
import type { BillKind } from './vocabulary';

/** A figure that may be what was used. `proof` names the bill's own arithmetic that confirms it. */
export type Claim = {
  amount: Exact;
  figure: Figure;
  proof: 'meter' | 'meter_in_litres' | 'price' | null;
  doubted?: boolean;
};

/** Below this confidence, a figure that nothing confirms is left for the user to type. */
const SURE = 85;

const impliedMultipliers = (figures: Figure[], kind: BillKind): string[] => {
  // A water meter counts cubic metres even where the bill prints litres.
  if (kind === 'water') return ['1', '1000'];
  return figures.some(({ role, amount }) => role === 'multiplier' && amount.isInteger() && amount.greaterThan(1))
    ? []
    : ['1'];
};

const claimOf = (figure: Figure, figures: Figure[], kind: BillKind): Claim | null => {
  const labelled = figure.role === 'usage';
  if (!labelled && figure.role !== null) return null;
  if (kind !== 'fuel' && !figure.tier) {
    const metered = meterProof(figure, figures, impliedMultipliers(figures, kind));
    const inLitres = kind === 'water' && metered?.multiplier.equals(1000);
    // Without its label, a figure with satang is more likely a subtotal, VAT and total than three meter figures.
    if (metered && (labelled || figure.band || metered.amount.isInteger())) {
      return { figure, amount: metered.amount, proof: inLitres ? 'meter_in_litres' : 'meter' };
    }
  }
  if ((!labelled && !figure.band) || figure.unrelated) return null;
  const priced = priceProof(figure, figures);
  if (priced && (labelled || priced.greaterThan(10))) return { figure, amount: priced, proof: 'price' };
  if (!labelled || figure.inHistory || figure.tier || hasSuspectMark(figure, kind)) return null;
  // With no unit after it, a lone digit may be a speck, and 0571 is a code.
  const odd = !figure.explicit && /^(\d$|0\d)/.test(figure.text);
  const doubted = odd || figure.confidence < SURE || isCheckable(figure, figures, kind);
  return { figure, amount: figure.amount, proof: null, doubted };
};

const distinct = (claims: Claim[]): Claim[] =>
  claims.filter((claim, index) => claims.findIndex((other) => other.amount.equals(claim.amount)) === index);

const only = (claims: Claim[]): Claim | null => {
  const [first, second] = distinct(claims);
  return first && !second ? first : null;
};

/** One value that nothing disputes: printed twice, or read clearly on a bill that offers no check. */
const undisputed = (claims: Claim[]): Claim | null => {
  const claim = only(claims);
  if (!claim || claims.length > 1) return claim;
  return claim.doubted ? null : claim;
};

const best = (claims: Claim[]): Claim | null => {
  const metered = claims.filter(({ proof }) => proof?.startsWith('meter'));
  const labelled = metered.filter(({ figure }) => figure.role === 'usage');
  if (metered.length > 0) return only(labelled.length > 0 ? labelled : metered);
  const priced = only(claims.filter(({ proof }) => proof === 'price'));
  if (!priced) return undisputed(claims);
  // A priced line may be one step of a tariff. A count of 1 or 2 beside it is shop goods, and disputes nothing.
  return claims.some(({ amount, figure }) => figure.unit && amount.greaterThan(priced.amount)) ? null : priced;
};

/** A printed total that the parts add up to. */
const totalOf = (parts: Claim[], figures: Figure[]): Claim | null => {
  const [first, second] = parts;
  const amount = sum(parts.map((part) => part.amount));
  const printed = figures.some((figure) => figure.amount.equals(amount) && figure.role !== 'reading');
  return first && second && printed ? { ...first, amount } : null;
};

/** A time-of-use bill: the sum of its bands, and never one band alone. */
const acrossBands = (claims: Claim[], figures: Figure[]): Claim | null => {
  const bands = [...new Set(figures.flatMap(({ band }) => band ?? []))];
  const inBand = bands.map((band) => claims.filter(({ figure }) => figure.band === band));
  const confirmed = totalOf(
    inBand.flatMap((group) => best(group) ?? only(group) ?? only(group.filter(({ figure }) => figure.explicit)) ?? []),
    figures,
  );
  if (confirmed) return confirmed;
  const parts = inBand.flatMap((group) => best(group) ?? []);
  const rest = claims.filter(({ figure }) => !figure.band);
  const [first] = parts;
  if (rest.length > 0) {
    const total = best(rest);
    const known = sum(parts.map(({ amount }) => amount));
    const fits = parts.length < bands.length ? total?.amount.greaterThan(known) : total?.amount.equals(known);
    return fits && total?.proof !== 'meter' ? total : null;
  }
  const complete = parts.length === bands.length && bands.includes('peak') && bands.includes('offPeak');
  return first && complete ? { ...first, amount: sum(parts.map(({ amount }) => amount)) } : null;
};

/** The total of several meters, tariff steps or fills. The total may be confirmed too, and so be among them. */
const acrossParts = (claims: Claim[], figures: Figure[]): Claim | null => {
  const proven = claims.filter(({ proof }) => proof).sort((a, b) => b.amount.comparedTo(a.amount));
  const parts = proven.filter(({ proof }) => proof === proven[0]?.proof);
  const totals = figures.filter(
    ({ role, inHistory, tier }) => (role === 'usage' || role === null) && !inHistory && !tier,
  );
  const total = totalOf(parts.slice(1), totals) ?? totalOf(parts, totals) ?? totalOf(distinct(parts), totals);
  return total && !claims.some(({ amount, figure }) => figure.unit && amount.greaterThan(total.amount)) ? total : null;
};

/** What was used, or null where the bill does not make that certain. */
export const quantityIn = (figures: Figure[], kind: BillKind): Claim | null => {
  const claims = figures.flatMap((figure) => claimOf(figure, figures, kind) ?? []);
  const whole = claims.filter(({ figure }) => !figure.tier);
  if (kind === 'electricity' && whole.some(({ figure }) => figure.band)) return acrossBands(whole, figures);
  const fills = new Set(claims.flatMap(({ figure, proof }) => (kind === 'fuel' && proof ? figure.row : [])));
  return acrossParts(claims, figures) ?? (fills.size > 1 ? null : best(whole));
};
