import { categoryTexts } from '../i18n/terms';
import type { Catalog, Category, Source } from './types';
import v2026_1 from './versions/2026.1.json' with { type: 'json' };

/** Every released catalog, oldest first. A test holds each file to its schema and to its released checksum. */
export const catalogs = [v2026_1] as unknown as Catalog[];

export const latestCatalog = (): Catalog => catalogs[catalogs.length - 1] as Catalog;

export const findCatalog = (version: string): Catalog | undefined =>
  catalogs.find((catalog) => catalog.version === version);

export const CATEGORIES = Object.keys(categoryTexts) as Category[];
export const SCOPE3_CATEGORIES = CATEGORIES.filter((category) => category.startsWith('s3_'));

/** 6 for `s3_cat06`. */
export const scope3Number = (category: Category): number => SCOPE3_CATEGORIES.indexOf(category) + 1;

export const ELECTRICITY = 'electricity';
export const RENEWABLE_CERTIFICATES = 'memo_renewable_certificates';

/** What picks an assessment's factors. */
export type FactorChoice = { factorVersion: string; country: string; periodEnd: string };

/** Sources by id, in catalog order. */
export type Sources = ReadonlyMap<string, Source>;

const nearestYear = ({ currencyRates }: Catalog, periodEnd: string): string => {
  const distance = (year: string): number => Math.abs(Number(year) - Number(periodEnd.slice(0, 4)));
  return Object.keys(currencyRates).reduce((best, year) => (distance(year) < distance(best) ? year : best));
};

const localize = (source: Source, catalog: Catalog, country: string, rateYear: string): Source => {
  const rates = catalog.currencyRates[rateYear];
  if (source.baseUnit === 'USD2022' && rates) {
    return {
      ...source,
      allowedUnits: [
        { unit: 'THB', toBase: rates.THB },
        { unit: 'USD', toBase: rates.USD },
      ],
    };
  }
  if (country === source.region) return source;
  const region = country in catalog.grids ? country : 'WORLD';
  const grid = catalog.grids[region];
  if (source.followsGrid && grid) {
    const { previousKgCO2ePerBaseUnit, gwpSet, ...rest } = source;
    return { ...rest, region, kgCO2ePerBaseUnit: grid.kgCO2ePerKwh, citation: grid.citation };
  }
  // A Thai figure is itself a foreign stand-in for an organization elsewhere.
  if (source.region === 'TH') return { ...source, citation: { ...source.citation, provenance: 'proxy' } };
  return source;
};

const localized = new Map<string, Sources>();

/** The catalog's sources with the country's grid factor and the year's baht rate in place. */
export const sourcesFor = ({ factorVersion, country, periodEnd }: FactorChoice): Sources => {
  const catalog = findCatalog(factorVersion);
  if (!catalog) throw new Error(`Unknown catalog version ${factorVersion}`);
  const rateYear = nearestYear(catalog, periodEnd);
  const key = `${factorVersion} ${country} ${rateYear}`;
  const sources =
    localized.get(key) ??
    new Map(catalog.sources.map((source) => [source.id, localize(source, catalog, country, rateYear)]));
  localized.set(key, sources);
  return sources;
};

export const existsIn = (source: Source, country: string): boolean => (source.onlyInCountry ?? country) === country;
