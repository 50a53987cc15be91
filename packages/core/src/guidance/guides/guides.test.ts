import { expect, test } from 'vitest';
import { catalogs } from '../../catalog/catalog';
import { guideFor, guides } from './guides';
import { sampleDocuments } from './sampleDocuments';

const PARTS = ['what', 'where', 'include', 'leaveOut', 'mistake'];
const sources = catalogs.flatMap((catalog) => catalog.sources);

test.each(sources)('$id has a whole guide in both languages that marks the label to look for', (source) => {
  const guide = guideFor(source);
  for (const part of PARTS) {
    expect(guide[part].en).toMatch(/^[A-Z].{12,}\.$/);
    expect(guide[part].th).toMatch(/[ก-๛]{4}/);
  }
  for (const where of Object.values(guide.where)) expect(where).toMatch(/^[^*]*(\*\*[^*]+\*\*[^*]*)+$/);
});

test('each source is in one guide, and no guide names a source that does not exist', () => {
  expect(guides.flatMap((guide) => guide.factorIds).sort()).toEqual([...new Set(sources.map(({ id }) => id))].sort());
});

test('no guide borrows another one’s explanation', () => {
  for (const part of ['what', 'where']) expect(new Set(guides.map((guide) => guide[part].en)).size).toBe(guides.length);
});

test.each([
  ['electricity', 'จำนวนหน่วย'],
  ['water_pwa', 'จำนวนน้ำใช้'],
  ['diesel_b7_road', 'ลิตร'],
  ['refrigerant_r32', 'เติมน้ำยาแอร์'],
])('the sample paper of %s marks the one field that its guide names', (id, label) => {
  const guide = guideFor(sources.find((source) => source.id === id));
  const marked = sampleDocuments[guide.sample].rows.flat().filter((field) => field.mark === 'take');
  expect(marked.map((field) => field.label.th)).toEqual([label]);
  expect(guide.where.th).toContain(`**${label}**`);
});
