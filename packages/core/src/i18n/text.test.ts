import { expect, test } from 'vitest';
import { translators } from './text';

const modules = import.meta.glob(['../**/*.ts', '!**/*.test.ts'], { eager: true });

/** Every `{ en, th }` that the core exports, however deep, by its path. */
const wordingIn = (value, path, seen) => {
  if (typeof value !== 'object' || value === null || '_zod' in value || seen.has(value)) return [];
  seen.add(value);
  if (typeof value.th === 'string') return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => wordingIn(child, `${path}.${key}`, seen));
};
const wording = wordingIn(modules, '', new Set());
const englishOf = ({ en }) => (typeof en === 'string' ? en : en.other);
const placeholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort().join();
const failing = (isWrong) => wording.filter(([, text]) => isWrong(text)).map(([path]) => path);

test('all wording is in both languages, with the same placeholders', () => {
  expect(wording.length).toBeGreaterThan(500);
  expect(failing((text) => !text.th.trim() || !englishOf(text).trim())).toEqual([]);
  expect(failing((text) => placeholders(text.th) !== placeholders(englishOf(text)))).toEqual([]);
});

test('no sentence is left in English in the Thai', () => {
  expect(failing(({ th }) => !/[ก-๛]/.test(th) && /[a-z]{3,} [a-z]{3,}/.test(th.replace(/%\{\w+\}/g, '')))).toEqual([]);
});

test('English counts one and many', () => {
  const bills = { en: { one: '%{count} bill', other: '%{count} bills' }, th: '%{count} บิล' };
  expect([0, 1, 2].map((count) => translators.en(bills, { count }))).toEqual(['0 bills', '1 bill', '2 bills']);
  expect(translators.th(bills, { count: 1 })).toBe('1 บิล');
});

test('a user’s text stays text', () => {
  const text = { en: '%{site}: %{kg}', th: '%{site}: %{kg}' };
  expect(translators.en(text, { site: '%{kg} $& {{kg}}', kg: '5' })).toBe('%{kg} $& {{kg}}: 5');
});
