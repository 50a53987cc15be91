import { afterEach, describe, expect, test, vi } from 'vitest';
import { publishedBills, publishedInventory, publishedPeriod } from '../../test/cases';
import { inventoryOf } from '../../test/inventory';
import { finalized, sampleOffice } from '../../test/sampleOffice';
import { readWorkbook, rowNamed, rowsBetween } from '../../test/workbook';
import { sum, tonnesOf } from '../calculation/decimal';
import { catalogs, latestCatalog } from '../catalog/catalog';
import { buildReport } from './model';
import { reportHtml } from './print/html';
import { reportWorkbook } from './workbook/workbook';

const filesOf = (inventory, locale = 'en') => {
  const report = buildReport(inventory, locale);
  const html = reportHtml(report, { regular: 'UkVHVUxBUg==', bold: 'Qk9MRA==' });
  const book = readWorkbook(reportWorkbook(report));
  const text = html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
  return { html, text, book, bookText: book.cells.map(({ v }) => v).join('\n') };
};

const own = (kgCO2ePerBaseUnit) => ({ kgCO2ePerBaseUnit, source: 'Made up for the test' });
const kwh = (quantity, fields = {}) => ({ factorId: 'electricity', quantity, ownFactor: own('0.5'), ...fields });

afterEach(() => vi.unstubAllEnvs());

test('the workbook has a summary, a sheet for each scope and the factors', () => {
  expect(filesOf(sampleOffice()).book.names).toEqual(['Summary', 'Scope 1', 'Scope 2', 'Scope 3', 'Factors']);
  expect(filesOf(sampleOffice(), 'th').book.names).toEqual(['สรุป', 'ขอบเขตที่ 1', 'ขอบเขตที่ 2', 'ขอบเขตที่ 3', 'ค่าการปล่อย']);
});

test('a published inventory’s 84 bills add up, in the workbook, to its published totals', () => {
  const { book, text } = filesOf(inventoryOf(publishedBills, publishedPeriod));
  const { published } = publishedInventory;
  const listed = [1, 2, 3].flatMap((scope) => {
    const rows = book.rows(`Scope ${scope}`);
    const entries = rowsBetween(rows, 'Source', `Scope ${scope} total`);
    expect(sum(entries.map((row) => row[2])).toFixed()).toBe(published[`scope${scope}Kg`]);
    expect(rowNamed(rows, `Scope ${scope} total`)[2]).toBe(published[`scope${scope}Kg`]);
    return entries;
  });
  expect(listed).toHaveLength(84);
  for (const [, tonnes, exactKg] of listed) expect(tonnes).toBe(tonnesOf(exactKg).toNumber());
  expect(rowNamed(book.rows('Summary'), 'Total').slice(1, 4)).toEqual([220.98693744, published.totalKg, 1]);
  expect(text).toContain('220.99 tCO₂e');
  expect(text).toContain('The period starts before that catalog came into force on 1 January 2026.');
});

test('the exact kilograms keep digits that a numeric cell cannot', () => {
  const { book } = filesOf(inventoryOf([kwh('999999999999.999999', { ownFactor: own('0.1234567891') })]));
  expect(rowNamed(book.rows('Scope 2'), 'Electricity')[2]).toBe('123456789099.9999998765432109');
});

test('a scope that was not assessed says so, and its kept entries appear nowhere', () => {
  const entries = [kwh('1000'), { factorId: 'flight_domestic', quantity: '777', note: 'hidden' }];
  const { book, bookText, text } = filesOf(inventoryOf(entries, { scopeMode: '12' }));
  expect(book.rows('Scope 3').flat()).toContain('Not assessed');
  expect(
    book
      .rows('Scope 3')
      .flat()
      .filter((cell) => typeof cell === 'number'),
  ).toEqual([]);
  expect(rowNamed(book.rows('Summary'), 'Scope 3: Other indirect emissions')[1]).toBe('Not assessed');
  expect(text).toContain('Other indirect emissions Not assessed');
  expect(bookText + text).not.toMatch(/Flight|hidden|777/);
});

test('a draft says DRAFT on every sheet and in the PDF, and a finalized report does not', () => {
  const draft = filesOf(sampleOffice());
  for (const name of draft.book.names) expect(draft.book.rows(name)[2][0]).toMatch(/^DRAFT/);
  expect(draft.text).toContain('DRAFT');
  const { html, bookText } = filesOf(finalized(sampleOffice()));
  expect(html + bookText).not.toContain('DRAFT');
  for (const file of [html, bookText]) expect(file).toContain('It is not independently verified');
});

test('a draft with nothing in it, or a blank source, still exports, and blank is not 0', () => {
  expect(filesOf(inventoryOf([])).text).not.toMatch(/NaN|undefined|null|Infinity/);
  expect(rowNamed(filesOf(inventoryOf([kwh(null)])).book.rows('Scope 2'), 'Electricity')[1]).toBe('No value yet');
});

test('a Thai report has no English wording of ours', () => {
  const options = { name: 'บริษัท', title: 'ปี 2569' };
  const { text, bookText } = filesOf(finalized(sampleOffice(options)), 'th');
  expect(text + bookText).not.toMatch(/Total|Estimated|Not (assessed|counted)|Finalized|Whole period|January|%\{/);
  expect(text).toContain('1 มกราคม 2569 – 31 ธันวาคม 2569');
});

describe('faults that others have shipped', () => {
  test.each([kwh('1.5', { unit: 'MWh' }), kwh('1500')])('a result is not a thousand times off: $quantity', (entry) => {
    const { book, text } = filesOf(inventoryOf([entry]));
    expect(rowNamed(book.shown('Scope 2'), 'Electricity').slice(1, 3)).toEqual(['0.75', '750']);
    expect(text).toContain('0.75 tCO₂e');
  });

  test('rounding does not change the answer: 8,165 kg is 8.17 t', () => {
    const { book, text } = filesOf(inventoryOf([kwh('16330')]));
    expect(rowNamed(book.rows('Summary'), 'Total').slice(1, 3)).toEqual([8.165, '8165']);
    expect(text).toContain('8.17 tCO₂e');
  });

  test('new factors do not rewrite old results', () => {
    const entries = [
      { factorId: 'electricity', quantity: '1000' },
      { factorId: 'kerosene', quantity: '0' },
    ];
    const release = (version, factor, dropped) => {
      const sources = latestCatalog().sources.filter(({ id }) => id !== dropped);
      const changed = sources.map((source) =>
        source.id === 'electricity' ? { ...source, kgCO2ePerBaseUnit: factor } : source,
      );
      catalogs.push({ ...latestCatalog(), version, sources: changed });
    };
    release('old.1', '0.5');
    const old = finalized(inventoryOf(entries, { factorVersion: 'old.1' }));
    release('new.1', '0.4', 'kerosene');
    try {
      const { book, text, bookText } = filesOf(old);
      expect(rowNamed(book.rows('Summary'), 'Total')[2]).toBe('500');
      expect(text).toContain('1,000 kWh × 0.5 kg/kWh = 500 kg');
      for (const file of [text, bookText]) expect(file).toMatch(/(?=.*Kerosene)(?=.*Factor catalog old\.1)/s);
      expect(filesOf(inventoryOf([entries[0]], { factorVersion: 'new.1' })).text).toContain('= 400 kg');
    } finally {
      catalogs.splice(-2);
    }
  });

  test('a finalized report reads its own record, even on a device that lacks its catalog', () => {
    const stored = finalized(sampleOffice());
    const unknown = { ...stored, assessment: { ...stored.assessment, factorVersion: '2099.1' } };
    expect(filesOf(unknown).text).toBe(filesOf(stored).text.replaceAll('2026.1', '2099.1'));
  });

  const TYPED = [
    '=1+1',
    '+66 2 000',
    '@SUM(A1)',
    '-5',
    '0012',
    '<img src=x onerror=alert(1)>',
    '_x0041_',
    '%{name} $& "a" \'b\'',
    'two\nlines 🌱',
  ];

  test('exports do not break or differ from the screen', () => {
    const period = { title: 'สาขา 1.2 / R&D <Q1>', periodStart: '2024-10-01', periodEnd: '2025-09-30' };
    const { book, html } = filesOf(
      inventoryOf(
        TYPED.map((note) => kwh('100', { note })),
        period,
      ),
    );
    const summary = book.rows('Summary');
    expect(rowNamed(summary, 'Assessment')[1]).toBe(period.title);
    expect(rowNamed(summary, 'First day')[1]).toBe('1 October 2024 (2024-10-01)');
    expect(rowNamed(summary, 'Last day')[1]).toBe('30 September 2025 (2025-09-30)');
    expect(rowsBetween(book.rows('Scope 2'), 'Source', 'Scope 2 total').map((row) => [row[1], row.at(-1)])).toEqual(
      TYPED.map((note) => [0.05, note]),
    );
    expect(book.cells.filter((cell) => cell.f)).toEqual([]);
    expect(book.cells.filter(({ t, z }) => t === 'n' && z === 'General')).toEqual([]);
    expect(html).toContain('สาขา 1.2 / R&amp;D &lt;Q1&gt;');
  });

  test('nothing that a user types becomes markup', () => {
    const typed = '</style></title>"><img src=x><script>alert(1)</script>';
    const entry = kwh('900000000', {
      note: typed,
      site: typed,
      editedByName: typed,
      documentIds: ['d'],
      ownFactor: { ...own('1'), source: typed },
    });
    const documents = [{ id: 'd', name: typed, sha256: '' }];
    const answers = [{ id: 'septic', value: 'no', reason: typed }];
    const { html } = filesOf(
      inventoryOf([entry], { name: typed, title: typed, boundaryNote: typed, documents, answers }),
    );
    expect(html).not.toMatch(/<img|<script/);
    expect(html.split('&lt;img src=x&gt;').length).toBeGreaterThan(12);
    expect(html.match(/url\(.{5}/g)).toEqual(['url(data:', 'url(data:']);
  });

  test.each(['America/Los_Angeles', 'Asia/Bangkok', 'Pacific/Kiritimati'])('dates do not move in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    const year = { periodStart: '2025-01-01', periodEnd: '2025-12-31' };
    const { book, text } = filesOf(finalized(inventoryOf([kwh('1', { from: '2025-01-01', to: '2025-01-31' })], year)));
    expect(rowNamed(book.rows('Scope 2'), 'Electricity').slice(5, 7)).toEqual([45658, 45688]);
    expect(rowNamed(book.shown('Scope 2'), 'Electricity').slice(5, 7)).toEqual(['2025-01-01', '2025-01-31']);
    expect(text).toContain('1 January 2025 – 31 December 2025');
    expect(text).toContain('on 5 January 2027 at 03:30 UTC');
  });
});
