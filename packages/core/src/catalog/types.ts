import type { categoryTexts, provenanceTexts } from '../i18n/terms';
import type { Text } from '../i18n/text';
import type { UnitId } from '../i18n/units';

export type Scope = 1 | 2 | 3;
export type Category = keyof typeof categoryTexts;
export type Provenance = keyof typeof provenanceTexts;
export type Gas = 'CO2' | 'CH4' | 'N2O' | 'HFCs' | 'SF6' | 'HCFCs';

export type Citation = {
  publisher: string;
  publication: string;
  /** The publisher's row, and how a derived value was worked out. In English. */
  note: string;
  /** Where we read the figure, which is rarely the publisher's own file. */
  seenIn: string;
  provenance: Provenance;
};

export type AllowedUnit = { unit: UnitId; toBase: string };

/** One emission source and its factor: the specification's EmissionFactor. All figures are decimal strings. */
export type Source = {
  id: string;
  scope: Scope;
  /** The first is the default. An entry may name another, and each has its own card. */
  categories: [Category, ...Category[]];
  /** Only `scope` adds to the totals. The others are reported beside them. */
  countsTowards: 'scope' | 'non_kyoto' | 'memo';
  name: Text;
  baseUnit: UnitId;
  kgCO2ePerBaseUnit: string;
  /** The first is the usual one. */
  allowedUnits: [AllowedUnit, ...AllowedUnit[]];
  /** Never part of `kgCO2ePerBaseUnit`. */
  biogenicKgPerBaseUnit?: string;
  /** Absent where the publisher gives CO2e alone. */
  gases?: { gas: Gas; kgPerBaseUnit: string; gwp: string }[];
  gwpSet?: 'AR4' | 'AR5';
  citation: Citation;
  /** The country that the figure describes, or GLOBAL. */
  region: string;
  /** The publisher's figure before this catalog came into force. */
  previousKgCO2ePerBaseUnit?: string;
  /** The factor is the grid's, so the assessment's country replaces it. */
  followsGrid?: boolean;
  /** The source exists for this country alone. */
  onlyInCountry?: string;
  /** The category 3 source that follows this one, and how many of its base units one of ours makes. */
  upstream?: { factorId: string; perBaseUnit: string };
};

export type Grid = { kgCO2ePerKwh: string; citation: Citation };

export type FlightRoute = { from: string; to: string; city: Text; domestic: boolean; oneWayKm: string };

/** One released set of factors, as stored in `versions/`. It never changes once released. */
export type Catalog = {
  version: string;
  inForceFrom: string;
  sources: Source[];
  /** By ISO 3166 code, with WORLD for a country that has no row. */
  grids: Record<string, Grid>;
  /** 2022 US dollars in one baht or one dollar of each year. */
  currencyRates: Record<string, { THB: string; USD: string }>;
  routes: FlightRoute[];
};
