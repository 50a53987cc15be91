import { monthsIn, rangeOf, type Period } from '@footprint/core/calculation/dates';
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

type BarProps = Pick<MonthCover, 'state'> & { height: number; color: string };

const Bar = memo(({ state, height, color }: BarProps): ReactElement => (
  <View style={[styles.bar, { height, backgroundColor: color }, styles[state]]} />
));

/** Thai months have no initials, so they keep their short names without the dots. */
const Initials = memo(({ period }: Pick<Props, 'period'>): ReactElement => {
  const locale = useLocale();
  return (
    <View style={styles.initials}>
      {monthsIn(rangeOf(period)).map(({ month }) => (
        <Txt key={month} variant="tiny" tone="muted" align="center" maxFontSizeMultiplier={1} style={styles.initial}>
          {formatMonthName(month, locale)
            .replace(/\./g, '')
            .slice(0, locale === 'th' ? undefined : 1)}
        </Txt>
      ))}
    </View>
  );
});

const heightOf = (state: MonthCover['state'], shareOfPeak: number): number =>
  Math.max(LEAST_HEIGHT, Math.round(HEIGHT * (state === 'missing' ? 0.8 : shareOfPeak)));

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
      <View accessible role="img" aria-label={spoken.join('. ')}>
        <View style={styles.bars}>
          {months.map(({ month, state, baseQuantity }) => (
            <Bar
              key={month}
              state={state}
              color={scopeColors[source.scope]}
              height={heightOf(state, Number(baseQuantity) / peak)}
            />
          ))}
        </View>
        <Initials period={period} />
      </View>
    </Column>
  );
};

const dashed = { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.warning } as const;

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: HEIGHT },
  bar: { flex: 1, borderRadius: 6 },
  billed: {},
  estimated: { ...dashed, opacity: 0.55 },
  partial: { ...dashed, backgroundColor: colors.track },
  missing: { ...dashed, backgroundColor: 'transparent' },
  initials: { flexDirection: 'row', marginHorizontal: -1.5 },
  initial: { flex: 1, fontSize: 10, lineHeight: 20 },
});
