import Decimal from 'decimal.js';

/**
 * The one decimal type. The longest product is a 19-digit quantity × a 21-digit conversion × an 11-digit upstream
 * ratio × a 20-digit own factor, and 5,000 of them add 4 digits, so 120 digits never round a permitted input.
 */
export const Exact = Decimal.clone({ precision: 120, rounding: Decimal.ROUND_HALF_UP });
export type Exact = Decimal;

/** A plain decimal, such as `1234.5`: no sign, exponent or grouping. How every figure is stored and sent. */
export type DecimalString = string;
export type Figure = Exact | DecimalString;

const ZERO = new Exact(0);

export const sum = (figures: readonly Figure[]): Exact =>
  figures.reduce<Exact>((total, figure) => total.plus(figure), ZERO);

export const product = (first: Figure, ...rest: Figure[]): Exact =>
  rest.reduce<Exact>((total, figure) => total.times(figure), new Exact(first));

/** The only division: rounded half up to the 6 decimals of a quantity. */
export const quotient = (dividend: Figure, divisor: Figure): Exact =>
  new Exact(dividend).dividedBy(divisor).toDecimalPlaces(6);

/** `part` as a percentage of `whole`, rounded once, or 0 when the whole is 0. */
export const percentOf = (part: Figure, whole: Figure, places = 0): DecimalString =>
  (new Exact(whole).isZero() ? ZERO : product(part, '100').dividedBy(whole)).toFixed(places);

export const tonnesOf = (kg: Figure): Exact => product(kg, '0.001');

/** Whole tonnes, rounded up: what Neutral buys, and how TGO's summary rounds a scope. */
export const wholeTonnes = (kg: Figure): DecimalString => tonnesOf(kg).ceil().toFixed();
