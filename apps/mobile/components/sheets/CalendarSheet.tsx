import {
  dateProblem,
  daysIn,
  isoDate,
  localDate,
  partsOf,
  shiftDays,
  wholeMonth,
  type IsoDate,
} from '@footprint/core/calculation/dates';
import { formatDate, formatMonth } from '@footprint/core/calculation/dateText';
import { commonTexts } from '@footprint/core/i18n/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { IconName } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { colors, radius, space, TARGET } from '@/theme';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  value: IsoDate | null;
  near?: IsoDate;
  onPick: (date: IsoDate) => void;
  onClose: () => void;
};

const A_SUNDAY = '1989-12-31';
// Always six weeks, so that the arrows stay under the thumb from month to month.
const CELLS = Array.from({ length: 42 }, (_, index) => index);

const firstOfMonth = (date: IsoDate, monthsOn = 0): IsoDate => {
  const [year, month] = partsOf(date);
  const count = year * 12 + month - 1 + monthsOn;
  return isoDate(Math.floor(count / 12), (count % 12) + 1, 1);
};

export const CalendarSheet = ({ title, value, near, onPick, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [first, setFirst] = useState(firstOfMonth(value ?? near ?? localDate(new Date())));
  const { to: last } = wholeMonth(first.slice(0, 7));
  const blanks = (daysIn({ from: A_SUNDAY, to: first }) - 1) % 7;

  const arrow = (icon: IconName, label: string, months: number): ReactElement => {
    const target = firstOfMonth(first, months);
    return <IconButton icon={icon} label={label} disabled={!!dateProblem(target)} onPress={() => setFirst(target)} />;
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        {arrow('farBack', t(commonTexts.previousYear), -12)}
        {arrow('previous', t(commonTexts.previousMonth), -1)}
        <Txt variant="strong" align="center" aria-live="polite" grow>
          {formatMonth(first, locale, 'long')}
        </Txt>
        {arrow('next', t(commonTexts.nextMonth), 1)}
        {arrow('farForward', t(commonTexts.nextYear), 12)}
      </View>
      <View style={styles.grid}>
        {t(commonTexts.weekdays)
          .split(' ')
          .map((weekday) => (
            <Txt key={weekday} aria-hidden variant="tiny" tone="muted" align="center" style={styles.weekday}>
              {weekday}
            </Txt>
          ))}
        {CELLS.map((cell) => {
          const date = shiftDays(first, cell - blanks);
          if (date < first || date > last) return <View key={cell} style={styles.day} />;
          return (
            <Tappable
              key={cell}
              role="radio"
              aria-checked={date === value}
              aria-label={formatDate(date, locale, 'long')}
              style={[styles.day, date === value && styles.chosen]}
              onPress={() => onPick(date)}
            >
              <Txt variant="strong" tone={date === value ? 'onAccent' : 'plain'} align="center">
                {partsOf(date)[2]}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -space.lg },
  weekday: { width: '14.28%' },
  day: { width: '14.28%', minWidth: 0, minHeight: TARGET, borderRadius: radius.md },
  chosen: { backgroundColor: colors.accent },
});
