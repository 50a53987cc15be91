import { Exact, sum, tonnesOf, type Figure } from './decimal';

const grouped = (plain: string): string => {
  const [whole = '', fraction] = plain.split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction === undefined ? '' : `.${fraction}`);
};

/** Every digit, with thousands grouped. A string keeps its trailing zeros, as a publisher's 0.4750 should. */
export const formatExact = (figure: Figure): string => grouped(typeof figure === 'string' ? figure : figure.toFixed());

/** Always `places` decimals, rounded half up. */
export const formatFixed = (figure: Figure, places: number): string =>
  grouped(new Exact(figure).toDecimalPlaces(places).toFixed(places));

/** At most `places` decimals, rounded half up. */
export const formatRounded = (figure: Figure, places: number): string =>
  formatExact(new Exact(figure).toDecimalPlaces(places));

/** Kilograms as tonnes with two decimals. */
export const formatTonnes = (kg: Figure): string => formatFixed(tonnesOf(kg), 2);

/** Kilograms with up to two decimals, or two significant digits where that would read 0. */
export const formatKg = (kg: Figure): string => {
  const value = new Exact(kg);
  return value.abs().lessThan('0.005') ? formatExact(value.toSignificantDigits(2)) : formatRounded(value, 2);
};

/** Whether the parts, each shown in tonnes, fail to add up to their total as shown. */
export const roundingDiffers = (partsKg: readonly Figure[]): boolean =>
  !sum(partsKg.map((kg) => tonnesOf(kg).toDecimalPlaces(2))).equals(tonnesOf(sum(partsKg)).toDecimalPlaces(2));
