import { expect, test } from 'vitest';
import { PDF_MIME, safeFileName, XLSX_MIME } from './fileName';

test.each([
  ['สาขา 1.2 / R&D <Q1>', XLSX_MIME, 'สาขา 1.2 R&D Q1.xlsx'],
  ['Sample Co., Ltd.', PDF_MIME, 'Sample Co., Ltd.pdf'],
  ['../../etc/passwd', PDF_MIME, 'etc passwd.pdf'],
  ['50% #1?\n[a]\\b:"c"', PDF_MIME, '50 1 a b c.pdf'],
  ['bill.JPEG', 'image/jpeg', 'bill.jpg'],
  ['bill\u202Efdp.exe', 'image/png', 'bill fdp.exe.png'],
  [' /// ', PDF_MIME, 'document.pdf'],
])('%j becomes a safe name', (name, mime, expected) => {
  expect(safeFileName(name, mime)).toBe(expected);
});

test.each(['น้ำ', '🌱', 'a'])('a long name of %s fits a file system and keeps whole characters', (text) => {
  const name = safeFileName(text.repeat(300), XLSX_MIME);
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
  expect(decodeURIComponent(encodeURIComponent(name))).toMatch(/^.{30,}\.xlsx$/u);
});
