import { localeField } from '@footprint/core/contract/accounts';
import { translators, type Locale, type Translate } from '@footprint/core/i18n/text';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { storage } from '@/lib/storage';

const KEY = 'language';

export const useLanguage = create<{ locale: Locale; chosenHere: boolean }>(() => ({
  locale: getLocales()[0]?.languageCode === 'th' ? 'th' : 'en',
  chosenHere: false,
}));

export const useLocale = (): Locale => useLanguage(({ locale }) => locale);

export const useTranslate = (): Translate => translators[useLocale()];

export const setLocale = (locale: Locale): void => {
  useLanguage.setState({ locale, chosenHere: true });
  // On a full disk the choice still holds for this run, and the account remembers it.
  storage.setItem(KEY, locale).catch(() => {});
};

export const restoreLanguage = async (): Promise<void> => {
  const stored = localeField.safeParse(await storage.getItem(KEY));
  if (stored.success) useLanguage.setState({ locale: stored.data, chosenHere: true });
};
