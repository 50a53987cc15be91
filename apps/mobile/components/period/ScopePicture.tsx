import type { Scope } from '@footprint/core/catalog/types';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTranslate } from '@/store/language';
import { colors, fonts, scopeColors } from '@/theme';

type Props = { scope: Scope; description: string };

const [WIDTH, HEIGHT] = [340, 150];

/** One street for all three scopes: the power station, your own plot, and other people's transport. */
const DRAWINGS: Record<Scope, { shapes: string; cutOuts: string; wheels: number[]; puffs: [number, number][] }> = {
  1: {
    shapes: 'M118 122V62h52v60zM124 62V52h9v10zM178 117v-12h22V95h13l8 10h5v12z',
    cutOuts:
      'M126 70h9v9h-9zM140 70h9v9h-9zM154 70h9v9h-9zM126 86h9v9h-9zM140 86h9v9h-9zM154 86h9v9h-9zM138 104h13v18h-13zM203 98h9l5 7h-14z',
    wheels: [188, 216],
    puffs: [
      [129, 42],
      [183, 93],
    ],
  },
  2: {
    shapes: 'M6 122V92l16 8v-8l16 8V58h11l3 64zM79 122l4-52h3l4 52zM75 76h19v3H75z',
    cutOuts: 'M27 101l-8 11h6l-2 8 9-12h-6z',
    wheels: [],
    puffs: [[44, 48]],
  },
  3: {
    shapes: 'M250 116V86h48v30zM301 116V95h15l10 11v10zM262 52l4-1 6 6 16-3-11-15 6-1 19 13 17-3c8-1 10 5 2 7l-51 10z',
    cutOuts: 'M305 99h9l6 7h-15z',
    wheels: [263, 314],
    puffs: [
      [242, 110],
      [250, 46],
    ],
  },
};

const POWER_LINE = 'M52 92q12-2 24-14M93 78q12 12 25 8';

export const ScopePicture = ({ scope, description }: Props): ReactElement => {
  const t = useTranslate();
  const tint = (each: Scope): string => (each === scope ? scopeColors[each] : colors.track);
  return (
    <View role="img" aria-label={description} accessible style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={106}
          y={6}
          width={128}
          height={140}
          rx={14}
          fill={colors.surface}
          stroke={colors.edge}
          strokeDasharray="4 4"
        />
        <Path d="M0 123h340" stroke={colors.edge} strokeWidth={2} />
        <Path d={POWER_LINE} stroke={tint(2)} strokeWidth={2} fill="none" />
        {([1, 2, 3] as const).map((each) => (
          <G key={each} fill={tint(each)}>
            <Path d={DRAWINGS[each].shapes} />
            <Path d={DRAWINGS[each].cutOuts} fill={colors.sheet} />
            {DRAWINGS[each].wheels.map((x) => (
              <Circle key={x} cx={x} cy={117} r={6} stroke={colors.sheet} strokeWidth={2} />
            ))}
          </G>
        ))}
        {DRAWINGS[scope].puffs.map(([x, y]) => (
          <G key={x} fill={scopeColors[scope]}>
            <Circle cx={x} cy={y} r={4} opacity={0.8} />
            <Circle cx={x + 6} cy={y - 10} r={6} opacity={0.55} />
            <Circle cx={x + 16} cy={y - 22} r={9} opacity={0.3} />
          </G>
        ))}
        <Text x={170} y={140} textAnchor="middle" fontSize={12} fontFamily={fonts.semibold} fill={colors.text}>
          {t(texts.you)}
        </Text>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
