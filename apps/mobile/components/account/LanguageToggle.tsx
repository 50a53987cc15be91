import { languageNames, signInTexts } from '@footprint/core/i18n/account';
import { LOCALES } from '@footprint/core/i18n/text';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { setLocale, useLocale, useTranslate } from '@/store/language';

const OPTIONS = LOCALES.map((value) => ({ value, label: languageNames[value] }));

export const LanguageToggle = (): ReactElement => {
  const t = useTranslate();
  return <ChoiceChips label={t(signInTexts.language)} options={OPTIONS} value={useLocale()} onChange={setLocale} />;
};
