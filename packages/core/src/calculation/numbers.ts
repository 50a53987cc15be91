import type { ProblemCode } from '../i18n/errors';
import { Exact, type DecimalString } from './decimal';

export type NumberLimits = { decimals: number; max: DecimalString; tooFine: ProblemCode; tooLarge: ProblemCode };

export const QUANTITY: NumberLimits = {
  decimals: 6,
  max: '1000000000000',
  tooFine: 'quantity_decimals',
  tooLarge: 'quantity_too_large',
};
export const OWN_FACTOR: NumberLimits = {
  decimals: 10,
  max: '1000000000',
  tooFine: 'factor_decimals',
  tooLarge: 'factor_too_large',
};

/** Why a plain decimal string is not permitted. The shape comes first: decimal.js also takes `0x10` and `NaN`. */
export const decimalProblem = (plain: string, limits: NumberLimits): ProblemCode | null => {
  if (plain.length > 64) return limits.tooLarge;
  if (!/^\d+(\.\d+)?$/.test(plain)) return 'number_not_plain';
  const value = new Exact(plain);
  if (value.decimalPlaces() > limits.decimals) return limits.tooFine;
  return value.greaterThan(limits.max) ? limits.tooLarge : null;
};

export type NumberReading =
  | { kind: 'blank' }
  | { kind: 'value'; value: DecimalString }
  | { kind: 'ambiguous'; readings: [DecimalString, DecimalString] }
  | { kind: 'refused'; problem: ProblemCode };

/** Thai and full-width digits as ASCII, with invisible marks dropped and any run of spaces as one. */
export const plainCharacters = (typed: string): string =>
  typed
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - 0x0e50))
    .replace(/[\uFF0C-\uFF19]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

// One pattern for each decimal mark. Groups are all threes with one kind of separator, and never start with 0.
const WITH_POINT = /^(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/;

const readAs = (pattern: RegExp, text: string): DecimalString | null => {
  const [match, whole = '', , fraction = ''] = pattern.exec(text) ?? [];
  if (!match || !/\d/.test(match)) return null;
  return new Exact(`0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed();
};

const whyUnreadable = (text: string): ProblemCode => {
  if (/^[-+−–(]|-$/.test(text)) return 'number_sign';
  if (/^[\d.,]+e[-+]?\d+$/i.test(text)) return 'number_exponent';
  return /^[\d., '’]+$/.test(text) && /\d/.test(text) ? 'number_grouping' : 'number_unreadable';
};

type NumberOptions = {
  /** The device's decimal mark. Where it is a comma, `1,500` and `1.500` could each mean two things. */
  decimalMark?: string;
  limits?: NumberLimits;
};

/** Reads a number as people type or paste it. */
export const readNumber = (typed: string, { decimalMark, limits = QUANTITY }: NumberOptions = {}): NumberReading => {
  const spaced = plainCharacters(typed);
  if (spaced === '') return { kind: 'blank' };
  if (spaced.length > 64) return { kind: 'refused', problem: 'number_unreadable' };
  // A space beside a separator is stray, except in "12, 15", which is a list.
  const text = spaced.replace(/ ?\. ?/g, '.').replace(/ ?, (?=\d{3}(?!\d))| ,/g, ',');
  const withPoint = readAs(WITH_POINT, text);
  const withComma = readAs(WITH_COMMA, text);
  if (decimalMark === ',' && withPoint && withComma && withPoint !== withComma) {
    return { kind: 'ambiguous', readings: [withComma, withPoint] };
  }
  const value = withPoint ?? withComma;
  if (value === null) return { kind: 'refused', problem: whyUnreadable(text) };
  const problem = decimalProblem(value, limits);
  return problem ? { kind: 'refused', problem } : { kind: 'value', value };
};
