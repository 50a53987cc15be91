import { SECTORS, type OrganizationInput, type organizationInputSchema } from '@footprint/core/contract/accounts';
import { organizationTexts as texts } from '@footprint/core/i18n/account';
import { sectorTexts } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type * as z from 'zod/mini';
import { FormText } from '@/components/forms/FormText';
import { useFormField } from '@/components/forms/useFormField';
import { CountryField } from '@/components/ui/CountryField';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useTranslate } from '@/store/language';

type Props = { control: Control<z.input<typeof organizationInputSchema>, unknown, OrganizationInput> };

export const OrganizationFields = ({ control }: Props): ReactElement => {
  const t = useTranslate();
  const sector = useFormField({ control, name: 'sector' });
  const employees = useFormField({ control, name: 'employeeCount' });
  const country = useFormField({ control, name: 'country' });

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
      <CountryField label={t(texts.country)} value={country.value as string} onChange={country.onChange} />
    </>
  );
};
