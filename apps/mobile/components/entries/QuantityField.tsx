import type { DecimalString } from '@footprint/core/calculation/decimal';
import type { Source } from '@footprint/core/catalog/types';
import { unitTexts, type UnitId } from '@footprint/core/i18n/units';
import type { ReactElement } from 'react';
import { NumberField, type NumberState } from '@/components/ui/NumberField';
import { useTranslate } from '@/store/language';
import { UnitSelect } from './UnitSelect';

type Props = {
  source: Source;
  label: string;
  hint?: string;
  error?: string;
  quantity: DecimalString | null;
  unit: UnitId;
  onQuantity: (quantity: DecimalString | null, state: NumberState) => void;
  onUnit: (unit: UnitId) => void;
  readOnly?: boolean;
};

/** A number with its unit, which is a picker only where there is a choice. */
export const QuantityField = ({ source, quantity, unit, onQuantity, onUnit, ...field }: Props): ReactElement => {
  const t = useTranslate();
  const fixed = field.readOnly || source.allowedUnits.length === 1;
  return (
    <NumberField
      value={quantity}
      onChange={onQuantity}
      suffix={fixed ? t(unitTexts[unit].symbol) : undefined}
      beside={!fixed && <UnitSelect beside source={source} value={unit} onChange={onUnit} />}
      {...field}
    />
  );
};
