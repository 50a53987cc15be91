import { expect } from 'vitest';
import { periodResultOf } from '../src/contract/periods';
import { findCalculator } from '../src/guidance/calculators/calculators';
import { evaluate } from '../src/guidance/calculators/evaluate';
import { explainFinding } from '../src/guidance/checks/explain';
import { findingsOf } from '../src/guidance/checks/findings';
import { sourcesFor } from '../src/catalog/catalog';
import { findingSchema } from '../src/contract/responses';
import { keyField } from '../src/contract/fields';
import { inventoryOf } from './inventory';

export const calculate = (factorId, id, inputs, { dates = null, entries = [] } = {}) => {
  const { assessment } = inventoryOf([]);
  const source = sourcesFor(assessment).get(factorId);
  return evaluate(findCalculator(id), inputs, { source, assessment, entries, dates }, null).amounts;
};

export const lastYear = (entries, options = {}) => {
  const period = { periodStart: '2025-01-01', periodEnd: '2025-12-31', scopeMode: '12' };
  const { assessment, footprint } = inventoryOf(entries, { ...period, ...options });
  return periodResultOf(assessment, footprint);
};

/** The findings with their English explanation. Every one is first held to the contract and to both languages. */
export const check = (entries, options = {}) => {
  const inventory = inventoryOf(entries, { scopeMode: '12', ...options });
  const findings = findingsOf(inventory);
  expect(new Set(findings.map(({ key }) => key)).size).toBe(findings.length);
  return findings.map((finding) => {
    findingSchema.parse(finding);
    keyField.parse(finding.key);
    const [english, thai] = ['en', 'th'].map((locale) => explainFinding(finding, inventory, locale));
    expect(JSON.stringify([english, thai])).not.toMatch(/%\{|\[missing|undefined|NaN/);
    expect(thai.title).toMatch(/[ก-๛]/);
    expect(english.fixes).not.toEqual([]);
    return { ...finding, ...english };
  });
};

export const codes = (...args) => check(...args).map(({ code }) => code);
