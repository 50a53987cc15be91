import type { Period } from '@footprint/core/calculation/dates';
import { formatMonthName } from '@footprint/core/calculation/dateText';
import type { Source } from '@footprint/core/catalog/types';
import type { Entry } from '@footprint/core/contract/entries';
import { monthCoverage, type MonthCover } from '@footprint/core/guidance/coverage';
import { monthTexts } from '@footprint/core/i18n/stepEntry';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { colors, scopeColors } from '@/theme';

type Props = { source: Source; entries: readonly Entry[]; period: Period; site?: string | null };

const HEIGHT = 52;
const LEAST_HEIGHT = 4;
const STATES = ['billed', 'estimated', 'partial', 'missing'] as const;

type BarProps = Pick<MonthCover, 'state'> & { height: number; color: string; letter: string };

const Bar = memo(({ state, height, color, letter }: BarProps): ReactElement => (
  <View style={styles.month}>
    <View style={[styles.bar, { height, backgroundColor: color }, styles[state]]} />
    <Txt variant="tiny" tone="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.letter}>
      {letter}
    </Txt>
  </View>
));

/** One bar a month, dashed where a bill is missing. */
export const CoverageStrip = ({ source, entries, period, site }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const months = monthCoverage(entries, source, period);
  const peak = Math.max(...months.map(({ baseQuantity }) => Number(baseQuantity))) || 1;
  const spoken = STATES.flatMap((state) => {
    const names = months.filter((month) => month.state === state).map(({ month }) => formatMonthName(month, locale));
    return names.length > 0 ? `${t(monthTexts[state])}: ${names.join(', ')}` : [];
  });
  return (
    <Column gap="xs">
      {!!site && <Txt variant="label">{site}</Txt>}
      <View accessible role="img" aria-label={spoken.join('. ')} style={styles.strip}>
        {months.map(({ month, state, baseQuantity }) => (
          <Bar
            key={month}
            state={state}
            color={scopeColors[source.scope]}
            height={
              state === 'missing'
                ? HEIGHT * 0.8
                : Math.max(LEAST_HEIGHT, Math.round((HEIGHT * Number(baseQuantity)) / peak))
            }
            letter={formatMonthName(month, locale)
              .replace(/\./g, '')
              .slice(0, locale === 'th' ? undefined : 1)}
          />
        ))}
      </View>
    </Column>
  );
};

const dashed = { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.warning } as const;

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, minHeight: HEIGHT + 20 },
  month: { flex: 1 },
  bar: { borderRadius: 6 },
  billed: {},
  estimated: { ...dashed, opacity: 0.55 },
  partial: { ...dashed, backgroundColor: colors.track },
  missing: { ...dashed, backgroundColor: 'transparent' },
  letter: { fontSize: 10, lineHeight: 20, marginHorizontal: -4, maxWidth: 60 },
});
