import type { IsoMonth } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import type { MonthCell } from '@footprint/core/guidance/cardEntries';
import { holdsSeveralCells } from '@footprint/core/guidance/paste/paste';
import { monthTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import { unitTexts, type UnitId } from '@footprint/core/i18n/units';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, fieldStyles } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { textWidth } from '@/theme';
import type { MonthQuantity } from './cardEdits';

type Props = MonthCell & {
  /** The grid's unit. A month that was entered in another keeps it, and says so. */
  unit: UnitId;
  onType: (month: MonthQuantity, unit: UnitId) => void;
  onPaste: (text: string, month: IsoMonth) => void;
  onOpen: (entryId: string) => void;
};

export const MonthField = memo(({ unit: gridUnit, onType, onPaste, onOpen, ...cell }: Props): ReactElement => {
  const t = useTranslate();
  const label = formatRange(cell, useLocale());
  const { entry, takenBy } = cell;
  const quantity = entry?.quantity ?? null;
  const unit = (quantity !== null && entry?.unit) || gridUnit;

  if (takenBy && quantity === null) {
    return (
      <Field label={label} style={styles.cell}>
        <Tappable
          aria-label={`${label}: ${t(monthTexts.inBill)}`}
          style={fieldStyles.box}
          onPress={() => onOpen(takenBy.id)}
        >
          <Txt variant="caption" tone="accent">
            {t(monthTexts.inBill)}
          </Txt>
        </Tappable>
      </Field>
    );
  }
  return (
    <NumberField
      label={label}
      style={styles.cell}
      value={quantity}
      hint={entry?.working?.estimated ? t(terms.estimated) : undefined}
      suffix={unit === gridUnit ? undefined : t(unitTexts[unit].symbol)}
      onChange={(typed) => onType({ cell, quantity: typed }, unit)}
      onPaste={(text) => {
        const several = holdsSeveralCells(text);
        if (several) onPaste(text, cell.month);
        return several;
      }}
    />
  );
});

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: textWidth(96) } });
