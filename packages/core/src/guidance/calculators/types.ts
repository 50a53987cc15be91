import type { DateRange } from '../../calculation/dates';
import type { DecimalString, Exact } from '../../calculation/decimal';
import type { Category, Source } from '../../catalog/types';
import type { Assessment } from '../../contract/assessments';
import type { Entry } from '../../contract/entries';
import type { Text } from '../../i18n/text';
import type { UnitId } from '../../i18n/units';

/** Plain decimals, unit ids and option ids, by field name. A blank field is ''. */
export type Inputs<Name extends string = string> = Record<Name, string>;

/** What a calculator knows besides its fields. */
export type Situation = {
  source: Source;
  assessment: Pick<Assessment, 'periodStart' | 'periodEnd' | 'employeeCount' | 'factorVersion'>;
  /** The card's entries at the site in question. */
  entries: readonly Entry[];
  /** The dates on the paper, which may reach outside the period. Null means the whole period. */
  dates: DateRange | null;
};

type FieldBase = {
  label: Text;
  hint?: Text;
  /** What the field holds until the user changes it. */
  initial?: (situation: Situation, earlier: Partial<Inputs>) => string;
  /** The field is asked only when this holds of the fields before it. */
  when?: (earlier: Partial<Inputs>) => boolean;
};

export type Field = FieldBase &
  (
    | { kind: 'number'; optional?: boolean; aboveZero?: boolean; max?: DecimalString }
    | { kind: 'choice'; options: Record<string, Text> }
    | { kind: 'unit'; /** The number field that it measures, if only one. */ of?: string }
  );

export type Computed = {
  quantity: Exact;
  unit: UnitId;
  /** Figures that the calculator looked up or counted. They are kept with the inputs, for the working. */
  found?: Inputs;
  /** Set when the result has dates, a source or a price of its own. */
  dates?: DateRange;
  factorId?: string;
  paidThb?: DecimalString;
};

/** Why there is no result. `field` is a field's name, `dates`, or null for the form as a whole. */
export type Refusal = { field: string | null; reason: Text };

export type Calculator<Name extends string = string> = {
  id: string;
  /** What the user has, in her words: the button that opens it, and the sheet's title. */
  title: Text;
  intro?: Text;
  fits: (source: Source, category: Category) => boolean;
  /** Whether it guesses. */
  estimated: boolean;
  /** It finds its own dates, so the form asks for none. */
  findsDates?: boolean;
  fields: Record<Name, Field>;
  compute(inputs: Inputs<Name>, situation: Situation): Computed | Computed[] | Refusal;
  /** The arithmetic up to the equals sign, with a `%{placeholder}` for each input or found figure. */
  working?: Text | ((inputs: Partial<Inputs>) => Text);
  /** Where a figure that the user did not give comes from. */
  citation?: Text;
};

/** Declares a calculator, so that `compute` knows its fields by name. */
export const defineCalculator = <Name extends string>(calculator: Calculator<Name>): Calculator => calculator;

/** An entry's figures, as a calculator gives them. */
export type Amount = Pick<Entry, 'factorId' | 'from' | 'to' | 'working' | 'paidThb'> & {
  quantity: DecimalString;
  unit: UnitId;
};
