import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/theme';

const GLOWS = [
  { color: colors.glowAccent, opacity: 0.55, cx: '12%', cy: '4%', rx: '85%', ry: '40%' },
  { color: colors.glowViolet, opacity: 0.48, cx: '104%', cy: '40%', rx: '65%', ry: '34%' },
];

/** The two soft glows behind every screen. */
export const Ground = memo((): ReactElement => {
  // A browser draws nothing for a gradient whose id first appears in a hidden screen.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${id}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.42} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color, opacity, ...shape }, index) => (
          <Ellipse key={color} {...shape} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
