import { describe, expect, test } from 'vitest';
import { monthNames } from '../../i18n/months';
import { holdsSeveralCells, readPaste } from './paste';

const YEAR = { periodStart: '2026-01-01', periodEnd: '2026-12-31' };
const FIGURES = '6900 7400 8800 9900 9600 8900 8430.5 0 8700 8500 8000 7600'.split(' ');
const GROUPED = '6,900 7,400 8,800 9,900 9,600 8,900 8,430.50 0 8,700 8,500 8,000 7,600'.split(' ');
const TOTAL = '92,730.5';
const { en, th } = monthNames;

const read = (pasted, options = {}) => readPaste(pasted, { period: YEAR, unit: 'kWh', ...options });
const monthsOf = (pasted, options) => {
  const reading = read(pasted, options);
  return reading.kind === 'months' ? reading.months.map(({ month, quantity }) => `${month} ${quantity}`) : reading;
};
const down = (line) => GROUPED.map(line).join('\n');

test.each(
  Object.entries({
    'a row': GROUPED.join('\t'),
    'a column from Windows': `\uFEFF${GROUPED.join('\r\n')}\r\n`,
    'a column that a one-line field turned into spaces': GROUPED.join(' '),
    semicolons: FIGURES.join(';'),
    commas: FIGURES.join(','),
    'commas and spaces': GROUPED.join(', '),
    'quoted cells': GROUPED.map((figure) => `"${figure}"`).join(','),
    'decimal commas': FIGURES.join('\n').replace('.', ','),
    'spaces in thousands': GROUPED.join('\n').replaceAll(',', '\u00A0'),
    'Thai digits': GROUPED.join('\t').replace(/\d/g, (digit) => '๐๑๒๓๔๕๖๗๘๙'[digit]),
    'a row’s name and its total': ['Head office', ...GROUPED, TOTAL].join('\t'),
    'a title, a heading and a labelled total': `Electricity 2026\n\nหน่วย\n${GROUPED.join('\n')}\nรวม ${TOTAL}`,
    'a year as the heading': ['2569', ...GROUPED].join('\n'),
    'blank rows between all twelve': GROUPED.join('\n\n'),
    'the unit after each figure': down((figure) => `${figure} หน่วย`),
    'month names down': `Month\tkWh\n${down((figure, month) => `${en.long[month]}\t${figure}`)}\nTotal\t${TOTAL}\nAverage\t7,727.54`,
    'Thai months with Buddhist years': down((figure, month) => `${th.short[month]}-69\t${figure}`),
    'months and years parted by spaces': down((figure, month) => `${th.short[month]} 2569 ${figure}`),
    'dates and commas': `date,kWh\n${FIGURES.map((figure, month) => `2026-${String(month + 1).padStart(2, '0')}-01,${figure}`).join('\n')}`,
    'month names across': `\t${th.short.join('\t')}\tรวม\nไฟฟ้า\t${GROUPED.join('\t')}\t${TOTAL}`,
    'month names across, with spaces': `Month ${en.short.join(' ')}\nkWh used ${GROUPED.join(' ')}`,
    'month names between the figures': GROUPED.map((figure, month) => `${en.short[month]} ${figure}`).join(', '),
  }),
)('%s', (_, pasted) => {
  expect(monthsOf(pasted)).toEqual(
    FIGURES.map((figure, month) => `2026-${String(month + 1).padStart(2, '0')} ${figure}`),
  );
});

test.each(['100\t\t300', '100\n\n300', '100;-;300', 'Mar\t300\nFeb\t\nJan\t100'])(
  'a blank cell skips its month: %j',
  (pasted) => {
    expect(monthsOf(pasted).sort()).toEqual(['2026-01 100', '2026-03 300']);
  },
);

test('the unit as a heading is not a blank month', () => {
  expect(monthsOf('kWh\n100\n200')).toEqual(['2026-01 100', '2026-02 200']);
});

test('figures start at the month that they were pasted into, and names overrule that', () => {
  expect(monthsOf('5\t6', { startAt: '2026-11' })).toEqual(['2026-11 5', '2026-12 6']);
  expect(monthsOf('Jan\t5\nFeb\t6', { startAt: '2026-11' })).toEqual(['2026-01 5', '2026-02 6']);
});

test('names find their year in a fiscal period', () => {
  const period = { periodStart: '2025-10-01', periodEnd: '2026-09-30' };
  expect(monthsOf('Jan\t1\nOct\t2', { period })).toEqual(['2026-01 1', '2025-10 2']);
});

test('a total is left out and said to be, but a chance sum of two months is kept', () => {
  expect(read('10\t20\t30\t40\t100')).toMatchObject({ total: '100', months: { length: 4 } });
  expect(read('100\t100\t200')).toMatchObject({ total: null, months: { length: 3 } });
});

test('twelve three-digit figures are not one long number', () => {
  expect(monthsOf('291 467 507 452 408 369 462 348 355 463 508 932')).toHaveLength(12);
});

describe('what could mean two things is refused', () => {
  test.each([
    ['291 467 507', /spaces/, null],
    ['1 500 1 600 1 700 1 800 1 900 2 100', /spaces/, null],
    ['6900 7400  9900', /blank month/, null],
    ['100,200,300', /commas/, '100,200,300'],
    ['6.900;7.400,5', /thousands or decimals/, '6.900'],
    ['Jan\t100\t450\nFeb\t200\t900', /more than one figure/, 'Jan'],
    ['Jan\t100\t\nFeb\t\t900', /more than one figure/, 'Feb'],
    ['1\t2\t3\n4\t5\t6', /more than one figure/, null],
    ['Jan Feb Mar\n100 300', /line up/, null],
    ['Jan\t1\nJan\t2', /twice/, 'Jan'],
    ['Dec-25\t1\nJan-26\t2', /outside the period/, 'Dec-25'],
    ['Jan\t1\nFeb\t2\n\t7', /no month/, '7'],
    [[...FIGURES, '5'].join('\t'), /more cells than months/, '5'],
    ['100\t-5\t300', /Leave out/, '-5'],
    ['100\t#N/A\t300', /digits only/, '#N/A'],
    ['100\tlost\t300', /digits only/, 'lost'],
    ['Jan\t100 baht\nFeb\t200 baht', /digits only/, '100 baht'],
    ['Jan\t1.5 MWh', /digits only/, '1.5 MWh'],
    ['Jna\t100\nFeb\t200', /no month/, '100'],
    ['Jan\tlost\nFeb\t200', /digits only/, 'lost'],
    ['NaN\n100\n200', /digits only/, 'NaN'],
    ['kWh\n\n100\n200', /after the heading/, null],
    ['Electricity', /no figures/, null],
    ['1\t'.repeat(3000), /5,000 characters/, null],
  ])('%#', (pasted, reason, cell) => {
    expect(read(pasted)).toMatchObject({ kind: 'refused', reason: { en: expect.stringMatching(reason) }, cell });
  });

  test('1.500 on a device with a decimal comma', () => {
    expect(read('1.500\t1.600', { decimalMark: ',' })).toMatchObject({ kind: 'refused', cell: '1.500' });
  });
});

test('a month’s field keeps one pasted figure, and hands on several', () => {
  expect(['6,900', ' 6900\n', '1 500', '1\t500', '291 467', '6900 7400', 'Jan\t5'].map(holdsSeveralCells)).toEqual([
    false,
    false,
    false,
    true,
    true,
    true,
    true,
  ]);
});
