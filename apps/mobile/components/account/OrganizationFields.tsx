import { SECTORS, type OrganizationInput, type organizationInputSchema } from '@footprint/core/contract/accounts';
import { organizationTexts as texts } from '@footprint/core/i18n/account';
import { countryTexts } from '@footprint/core/i18n/countries';
import { sectorTexts } from '@footprint/core/i18n/terms';
import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type * as z from 'zod/mini';
import { FormText } from '@/components/forms/FormText';
import { useFormField } from '@/components/forms/useFormField';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale, useTranslate } from '@/store/language';

type Props = { control: Control<z.input<typeof organizationInputSchema>, unknown, OrganizationInput> };

export const OrganizationFields = ({ control }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const sector = useFormField({ control, name: 'sector' });
  const employees = useFormField({ control, name: 'employeeCount' });
  const country = useFormField({ control, name: 'country' });

  const countries = useMemo(
    () =>
      Object.entries(countryTexts)
        .map(([value, name]) => ({ value, label: name[locale], keywords: `${name.en} ${name.th}` }))
        .sort((a, b) => Number(b.value === 'TH') - Number(a.value === 'TH') || a.label.localeCompare(b.label, locale)),
    [locale],
  );

  return (
    <>
      <FormText control={control} name="name" label={t(texts.name)} hint={t(texts.nameHint)} />
      <SelectField
        label={t(texts.sector)}
        options={SECTORS.map((value) => ({ value, label: t(sectorTexts[value]) }))}
        value={sector.value as string}
        error={sector.error}
        onChange={sector.onChange}
      />
      <NumberField
        label={t(texts.employees)}
        inputMode="numeric"
        value={employees.value == null ? null : String(employees.value)}
        error={employees.error}
        onChange={(count) => employees.onChange(count === null ? null : Number(count))}
      />
      <SelectField
        label={t(texts.country)}
        options={countries}
        value={country.value as string}
        onChange={country.onChange}
      />
    </>
  );
};
