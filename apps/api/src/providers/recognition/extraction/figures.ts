import { Exact } from '@footprint/core/calculation/decimal';
import { readNumber } from '@footprint/core/calculation/numbers';
import type { Value } from './values';
import {
  BANDS,
  firstMatch,
  isOtherCharge,
  isTier,
  KINDS,
  ROLES,
  unitStarting,
  unitWithin,
  type Band,
  type BillKind,
  type PrintedUnit,
  type Role,
} from './vocabulary';

/** A number on the bill, and what its wording makes of it. */
export type Figure = Pick<Value, 'text' | 'row' | 'confidence' | 'inHistory'> & {
  amount: Exact;
  role: Role | null;
  unit: PrintedUnit | null;
  band: Band | null;
  tier: boolean;
  /** Its unit follows it, so no heading had to be guessed. */
  explicit: boolean;
  /** A count of something else on the invoice, such as rent or bottled water. */
  unrelated: boolean;
};

const NEVER_USAGE: (Role | null)[] = ['other', 'earlier', 'reading'];

const roleOf = ({ text, label, suffix, stub, heading, inSeries }: Value): Role | null => {
  const [own, column, line] = [label, heading, stub].map((words) => firstMatch(ROLES, words));
  // In "Electricity (kWh)  3,465  6.25  21,656.25", the row's name does not make the price and the charge usage.
  const laterSum = line === 'usage' && label === '' && /\.\d\d$/.test(text);
  // A bill's total may chance to lie under the usage column.
  if (column === 'usage' && /^(total|รวม)$/i.test(label) && /\.(?!00)\d\d$/.test(text) && !suffix) return null;
  const named = (inSeries ? (column ?? (laterSum ? null : line)) : (own ?? column)) ?? null;
  if (unitStarting(suffix)) {
    if (/^\S* ?(\/|per|ต่อ(?!ไป))/i.test(suffix)) return 'other';
    // "ค่าไฟฟ้า 1,250 หน่วย" is a quantity, and "เลขอ่านครั้งก่อน 1,250 หน่วย" is not.
    return !inSeries && own && NEVER_USAGE.includes(own) ? own : 'usage';
  }
  if (suffix === '@') return 'usage';
  if (/^(บาท|baht|thb|฿|kw\b|kvar|กว|กิโลวัตต์)/i.test(suffix)) return firstMatch(ROLES, suffix);
  if (/^(วัน|days?|km|กม)/i.test(suffix) && !/^วันที่/.test(suffix)) return 'other';
  return line === 'demand' || (line === 'earlier' && named === 'usage') ? line : named;
};

/** A landlord's invoice lists water beside electricity. */
const isOtherUtility = ({ stub, label, suffix }: Value, kind: BillKind): boolean => {
  const words = `${stub} ${label} ${suffix}`;
  return kind !== 'fuel' && !KINDS[kind](words) && KINDS[kind === 'water' ? 'electricity' : 'water'](words);
};

/** PEA names a group of rows once, and marks the rest with a band alone. */
const withGroupNames = (values: Value[]): Value[] => {
  let group = { name: '', row: -1 };
  return values.map((value) => {
    const bandAlone = firstMatch(BANDS, value.stub) !== null && value.stub.length <= 8;
    if (bandAlone && value.row - group.row <= 3) return { ...value, stub: `${group.name} ${value.stub}` };
    if (value.stub && value.row > group.row && firstMatch(BANDS, value.stub)) {
      group = { name: value.stub.replace(/(on.?)?peak|\sP$/i, ''), row: value.row };
    }
    return value;
  });
};

export const figuresOf = (values: Value[], kind: BillKind): Figure[] =>
  withGroupNames(values.filter(({ form }) => form === 'number')).flatMap((value) => {
    // In 66.000.00, the first point can only be a misread comma.
    const reading = readNumber(value.text.replace(/[.,](?=\d{3}[.,]\d)/g, ','));
    if (reading.kind !== 'value') return [];
    const { text, row, confidence, inHistory, label, suffix, stub, heading } = value;
    const role = isOtherUtility(value, kind) ? 'other' : roleOf(value);
    const unit = unitStarting(suffix) ?? unitWithin(label) ?? unitWithin(heading) ?? unitWithin(stub);
    const band = firstMatch(BANDS, label) ?? firstMatch(BANDS, stub) ?? firstMatch(BANDS, heading);
    const tier = isTier(`${stub} ${suffix}`);
    const explicit = unitStarting(suffix) !== null;
    const related = band || explicit || KINDS[kind](stub) || ROLES.usage(stub) || stub.length < 3;
    const amount = new Exact(reading.value);
    const unrelated = !related && (isOtherCharge(stub) || (amount.isInteger() && amount.lessThan(10)));
    return [{ text, row, confidence, inHistory, amount, role, unit, band, tier, explicit, unrelated }];
  });
