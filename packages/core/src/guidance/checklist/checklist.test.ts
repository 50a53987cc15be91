import { describe, expect, it } from 'vitest';
import { inventoryOf } from '../../../test/inventory';
import { latestCatalog } from '../../catalog/catalog';
import { LOCALES } from '../../i18n/text';
import { categoryLabel, foldedChecklist, selectableSources } from './checklist';
import { FAMILIES, SYNONYMS } from './families';
import { searchSources } from './search';

const basis = (options?) => inventoryOf([], options).assessment;
const { sources } = latestCatalog();
const search = (query) => searchSources(sources, query).map(({ id }) => id);

describe('the checklist', () => {
  it('folds every source into one of under 30 rows, each within one scope', () => {
    const folds = foldedChecklist(basis());
    expect(folds.flatMap((fold) => fold.sources.map(({ id }) => id)).sort()).toEqual(
      sources.map(({ id }) => id).sort(),
    );
    expect(folds).toHaveLength(FAMILIES.length);
    expect(folds.length).toBeLessThan(30);
    for (const { scope, sources: variants } of folds)
      expect(variants.filter((each) => each.scope !== scope)).toEqual([]);
  });

  it('lists no Scope 3 source in the mode for Scopes 1 and 2', () => {
    expect(new Set(foldedChecklist(basis({ scopeMode: '12' })).map(({ scope }) => scope))).toEqual(new Set([1, 2]));
  });

  it('leaves out what exists for Thailand alone', () => {
    expect(selectableSources(basis({ country: 'SG' })).map(({ id }) => id)).not.toContain('electricity_upstream');
  });

  it('gives each category of a source its own label', () => {
    for (const source of sources) {
      expect(new Set(source.categories.map((each) => categoryLabel(source, each).th)).size).toBe(
        source.categories.length,
      );
    }
  });
});

describe('search', () => {
  it.each(LOCALES)('puts every source first for its own name in %s', (locale) => {
    expect(sources.filter(({ id, name }) => search(name[locale])[0] !== id).map(({ id }) => id)).toEqual([]);
  });

  it.each([
    ['electricity', ['electricity', 'ELECTRICITY ', 'power bill', 'kwh', 'ค่าไฟ', 'ไฟฟ้า', 'กฟภ.']],
    ['refrigerant_r32', ['R32', 'r-32', 'r 32', 'R๓๒', 'aircon', 'น้ำยาแอร์', 'นํ้ายาแอร์', 'น้ำยาเเอร์', 'แอร์r32']],
    ['lpg_stationary_kg', ['cooking gas', 'แก๊สหุงต้ม', 'แก็สหุงต้ม', 'ถังแก๊ส', 'ค่าแก๊ส']],
    ['diesel_b7_road', ['diesel pickup company', 'น้ำมันรถ', 'ดีเซล รถบริษัท']],
    ['diesel_b7_offroad', ['forklifts', 'โฟล์คลิฟท์', 'ดีเซลรถยก']],
    ['septic_tank', ['toilet', 'ห้องน้ำ']],
    ['waste_landfill', ['rubbish', 'garbage', 'ขยะ']],
    ['water_mwa', ['water bill', 'ค่าน้ำ']],
    ['taxi', ['grab', 'ค่าแท็กซี่']],
    ['flight_domestic', ['flights', 'ตั๋วเครื่องบิน']],
    ['extinguisher_co2', ['co2 extinguisher']],
    ['memo_own_solar', ['solar panels', 'โซล่าเซลล์']],
  ])('finds %s among the first three by everyday words', (factorId, queries) => {
    for (const query of queries) expect(search(query).slice(0, 3), query).toContain(factorId);
  });

  it('matches English from the start of a word', () => {
    expect(search('air')).not.toContain('spend_maintenance');
  });

  it.each(['', '  ', '.*', '(', 'unicorn', 'ยูนิคอร์น', 'ก'.repeat(10_000)])('finds nothing for nonsense %#', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('has no synonym that belongs to no source', () => {
    expect(SYNONYMS.filter(([ids]) => !sources.some(({ id }) => ids.test(id)))).toEqual([]);
  });
});
