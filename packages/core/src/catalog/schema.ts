import * as z from 'zod/mini';
import { categoryTexts, provenanceTexts } from '../i18n/terms';
import { unitTexts } from '../i18n/units';

// The app and the server import only this file's types: a test parses each catalog, so start-up need not.

const keyOf = <T extends object>(table: T): z.ZodMiniEnum<{ [K in keyof T & string]: K }> =>
  z.enum(Object.keys(table) as (keyof T & string)[]);
const oneOrMore = <T extends z.ZodMiniType>(item: T): z.ZodMiniTuple<[T], T> => z.tuple([item], item);

const decimal = z.string().check(z.regex(/^\d+(\.\d+)?$/));
const text = z.strictObject({ en: z.string().check(z.minLength(1)), th: z.string().check(z.regex(/[ก-๛]/)) });
const unit = keyOf(unitTexts);

const citationSchema = z.strictObject({
  publisher: z.string(),
  publication: z.string().check(z.minLength(1)),
  /** The publisher's row, and how a derived value was worked out. In English. */
  note: z.string(),
  /** Where we read the figure, which is rarely the publisher's own file. */
  seenIn: z.string().check(z.minLength(1)),
  provenance: keyOf(provenanceTexts),
});

/** One emission source and its factor: the specification's EmissionFactor. */
export const sourceSchema = z.strictObject({
  id: z.string().check(z.regex(/^[a-z\d_]+$/)),
  scope: z.literal([1, 2, 3]),
  /** The first is the default. An entry may name another, and each has its own card. */
  categories: oneOrMore(keyOf(categoryTexts)),
  /** Only `scope` adds to the totals. The others are reported beside them. */
  countsTowards: z.enum(['scope', 'non_kyoto', 'memo']),
  name: text,
  baseUnit: unit,
  kgCO2ePerBaseUnit: decimal,
  /** The first is the usual one. */
  allowedUnits: oneOrMore(z.strictObject({ unit, toBase: decimal })),
  /** Never part of `kgCO2ePerBaseUnit`. */
  biogenicKgPerBaseUnit: z.optional(decimal),
  /** Absent where the publisher gives CO2e alone. */
  gases: z.optional(
    z.array(
      z.strictObject({
        gas: z.enum(['CO2', 'CH4', 'N2O', 'HFCs', 'SF6', 'HCFCs']),
        kgPerBaseUnit: decimal,
        gwp: decimal,
      }),
    ),
  ),
  gwpSet: z.optional(z.enum(['AR4', 'AR5'])),
  citation: citationSchema,
  /** The country that the figure describes, or GLOBAL. */
  region: z.string(),
  /** The publisher's figure before this catalog came into force. */
  previousKgCO2ePerBaseUnit: z.optional(decimal),
  /** The factor is the grid's, so the assessment's country replaces it. */
  followsGrid: z.optional(z.boolean()),
  /** The source exists for this country alone. */
  onlyInCountry: z.optional(z.string()),
  /** The category 3 source that follows this one, and how many of its base units one of ours makes. */
  upstream: z.optional(z.strictObject({ factorId: z.string(), perBaseUnit: decimal })),
});

/** One released set of factors, as stored in `versions/`. It never changes once released. */
export const catalogSchema = z.strictObject({
  version: z.string(),
  inForceFrom: z.iso.date(),
  /** In order of scope. */
  sources: z.array(sourceSchema),
  /** By ISO 3166 code, with WORLD for a country that has no row. */
  grids: z.record(z.string(), z.strictObject({ kgCO2ePerKwh: decimal, citation: citationSchema })),
  /** 2022 US dollars in one baht or one dollar of each year. */
  currencyRates: z.record(z.string(), z.strictObject({ THB: decimal, USD: decimal })),
  routes: z.array(
    z.strictObject({ from: z.string(), to: z.string(), city: text, domestic: z.boolean(), oneWayKm: decimal }),
  ),
});
