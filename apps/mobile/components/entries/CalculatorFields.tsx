import type { Source } from '@footprint/core/catalog/types';
import type { AskedField } from '@footprint/core/guidance/calculators/evaluate';
import { isRefrigerant } from '@footprint/core/guidance/sourceTraits';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import type { UnitId } from '@footprint/core/i18n/units';
import type { ReactElement, ReactNode } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { NumberField, type NumberState } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useTranslate } from '@/store/language';
import { QuantityField } from './QuantityField';
import { UnitSelect } from './UnitSelect';
import type { EntryForm } from './useEntryForm';

type Props = { source: Source; form: EntryForm; errorIn: (field: string) => string | undefined };

const MOST_CHIPS = 3;

/** Draws whatever fields a calculator declares. */
export const CalculatorFields = ({ source, form: { draft, asked, change }, errorIn }: Props): ReactElement => {
  const t = useTranslate();
  const set = (name: string, value: string | null, state?: NumberState): void =>
    change({ given: { ...draft.given, [name]: value ?? '' } }, name, state);

  const draw = ({ name, field, value }: AskedField): ReactNode => {
    const common = { label: t(field.label), hint: field.hint && t(field.hint), error: errorIn(name) };
    if (field.kind === 'unit') {
      if (field.of || source.allowedUnits.length === 1) return null;
      return (
        <UnitSelect
          key={name}
          source={source}
          label={common.label}
          value={value as UnitId}
          onChange={(unit) => set(name, unit)}
        />
      );
    }
    if (field.kind === 'choice') {
      const options = Object.entries(field.options).map(([id, text]) => ({
        value: id,
        label: t(text),
        keywords: `${id} ${text.en} ${text.th}`,
      }));
      const choice = { options, value, onChange: (id: string) => set(name, id) };
      return options.length > MOST_CHIPS ? (
        <SelectField key={name} {...common} {...choice} />
      ) : (
        <Field key={name} {...common}>
          <ChoiceChips label={common.label} {...choice} />
        </Field>
      );
    }
    const unit = asked.find((other) => other.field.kind === 'unit' && other.field.of === name);
    return unit ? (
      <QuantityField
        key={name}
        {...common}
        hint={common.hint ?? (isRefrigerant(source) ? t(entryTexts.addedHint) : undefined)}
        source={source}
        quantity={value || null}
        unit={unit.value as UnitId}
        onQuantity={(quantity, state) => set(name, quantity, state)}
        onUnit={(chosen) => set(unit.name, chosen)}
      />
    ) : (
      <NumberField
        key={name}
        {...common}
        value={value || null}
        onChange={(number, state) => set(name, number, state)}
      />
    );
  };
  return <>{asked.map(draw)}</>;
};
