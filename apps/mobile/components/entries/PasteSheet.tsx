import type { IsoMonth, Period } from '@footprint/core/calculation/dates';
import { formatMonth } from '@footprint/core/calculation/dateText';
import { formatExact } from '@footprint/core/calculation/format';
import { formatQuantity } from '@footprint/core/calculation/workingText';
import type { MonthCell } from '@footprint/core/guidance/cardEntries';
import { readPaste } from '@footprint/core/guidance/paste/paste';
import { monthTexts } from '@footprint/core/i18n/stepEntry';
import { unitTexts, type UnitId } from '@footprint/core/i18n/units';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { deviceDecimalMark } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import type { MonthQuantity } from './cardEdits';
import { quantityOf } from './wording';

type Props = {
  text: string;
  startAt?: IsoMonth;
  cells: MonthCell[];
  period: Period;
  unit: UnitId;
  onFill: (months: MonthQuantity[]) => void;
  onClose: () => void;
};

/** Shows which figure lands on which month, and what it replaces, before anything is saved. */
export const PasteSheet = ({ text: initial, startAt, cells, period, unit, onFill, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [text, setText] = useState(initial);
  const reading = text.trim() ? readPaste(text, { period, unit, startAt, decimalMark: deviceDecimalMark }) : null;
  const read = reading?.kind === 'months' ? reading : null;
  const months = cells.flatMap((cell) => {
    const pasted = read?.months.find(({ month }) => month === cell.month);
    return pasted ? { cell, quantity: pasted.quantity } : [];
  });
  const taken = months.find(({ cell }) => cell.takenBy);
  const refusal = reading?.kind === 'refused' && `${reading.cell ? `“${reading.cell}”: ` : ''}${t(reading.reason)}`;
  const error = refusal || (taken && t(monthTexts.taken, { month: formatMonth(taken.cell.month, locale) }));
  return (
    <Sheet
      title={t(monthTexts.paste)}
      onClose={onClose}
      footer={
        months.length > 0 &&
        !error && <Button label={t(monthTexts.fill, { count: months.length })} onPress={() => onFill(months)} />
      }
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t(monthTexts.pasted, { unit: t(unitTexts[unit].name) })}
        hint={t(monthTexts.pasteHint, { month: formatMonth(startAt ?? period.periodStart, locale) })}
        error={error}
        value={text}
        onChangeText={setText}
      />
      {!!read?.total && <Notice icon="info" message={t(monthTexts.totalLeftOut, { total: formatExact(read.total) })} />}
      <Column gap="xs">
        {months.map(({ cell: { month, entry }, quantity }) => (
          <Row key={month} wrap>
            <Txt tone="muted" grow>
              {formatMonth(month, locale)}
            </Txt>
            {entry && entry.quantity !== null && (entry.quantity !== quantity || entry.unit !== unit) && (
              <Badge tone="warning" label={t(monthTexts.replaces, { old: quantityOf(entry, t) })} />
            )}
            <Txt variant="strong">{formatQuantity(quantity, unit, t)}</Txt>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
};
