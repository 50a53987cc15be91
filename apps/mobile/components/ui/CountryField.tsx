import { countryTexts } from '@footprint/core/i18n/countries';
import { useMemo, type ReactElement } from 'react';
import { useLocale } from '@/store/language';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type Props = FieldProps & { value: string; onChange: (code: string) => void; disabled?: boolean };

/** Thailand comes first. The search takes either language. */
export const CountryField = (props: Props): ReactElement => {
  const locale = useLocale();
  const options = useMemo(
    () =>
      Object.entries(countryTexts)
        .map(([value, name]) => ({ value, label: name[locale], keywords: `${name.en} ${name.th}` }))
        .sort((a, b) => Number(b.value === 'TH') - Number(a.value === 'TH') || a.label.localeCompare(b.label, locale)),
    [locale],
  );
  return <SelectField options={options} {...props} />;
};
