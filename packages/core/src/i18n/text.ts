import { I18n } from 'i18n-js';

export const LOCALES = ['th', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** One piece of wording in both languages. Leaving a language out does not compile. */
export type Text = { readonly en: string; readonly th: string };

/** Wording that depends on `%{count}`. Thai has no plural forms. */
export type CountedText = { readonly en: { readonly one: string; readonly other: string }; readonly th: string };

type Placeholder<S> = S extends `${string}%{${infer Name}}${infer Rest}` ? Name | Placeholder<Rest> : never;
type Values<Name extends string> = Record<Name, string | number>;

/** The values that the wording's `%{placeholders}` ask for. */
type Arguments<T extends Text | CountedText> = [T] extends [CountedText]
  ? [values: Values<Placeholder<T['th']>> & { count: number }]
  : [Placeholder<T['th']>] extends [never]
    ? [values?: Values<string>]
    : [values: Values<Placeholder<T['th']>>];

export type Translate = <T extends Text | CountedText>(text: T, ...values: Arguments<T>) => string;

/** Declares a table of wording, keeping its placeholders in the type. */
export const defineTexts = <const T extends Record<string, Text | CountedText>>(texts: T): T => texts;

const i18n = new I18n();

// A private-use character stands in for the braces in a value, so that a site named "%{count}" stays text.
const BRACE = '\uE000';

const translateInto =
  (locale: Locale): Translate =>
  (text: Text | CountedText, values?: Values<string>) => {
    const wording = text[locale];
    const template = typeof wording === 'string' ? wording : wording[values?.count === 1 ? 'one' : 'other'];
    if (!values) return template;
    const inert = Object.entries(values).map(([name, value]) => [name, String(value).replaceAll('{', BRACE)]);
    return i18n.interpolate(i18n, template, Object.fromEntries(inert)).replaceAll(BRACE, '{');
  };

export const translators: Record<Locale, Translate> = { th: translateInto('th'), en: translateInto('en') };
