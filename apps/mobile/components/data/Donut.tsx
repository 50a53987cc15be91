import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, space } from '@/theme';

type Props = { slices: readonly { color: string; value: number }[]; leastSize: number; children: ReactNode };

const THICKNESS = 14;
const GAP = 3;
/** A slice that is not zero stays visible. */
const LEAST_ARC = 2;

/** Only a picture: the figures must stand beside it as text. It grows around a label in large type. */
export const Donut = ({ slices, leastSize, children }: Props): ReactElement => {
  const [labelDiagonal, setLabelDiagonal] = useState(0);
  const size = Math.max(leastSize, labelDiagonal + 2 * (THICKNESS + space.xs));
  const centre = size / 2;
  const ring = { cx: centre, cy: centre, r: centre - THICKNESS / 2, fill: 'none', strokeWidth: THICKNESS };
  const circumference = 2 * Math.PI * ring.r;
  const drawn = slices.filter(({ value }) => value > 0);
  const total = drawn.reduce((sum, { value }) => sum + value, 0);
  const gap = drawn.length > 1 ? GAP : 0;
  const room = circumference - drawn.length * (gap + LEAST_ARC);
  const arcs = drawn.map(({ value }) => LEAST_ARC + (room * value) / total);
  return (
    <View style={[styles.donut, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          {drawn.length === 0 && <Circle {...ring} stroke={colors.track} />}
          {drawn.map(({ color }, index) => (
            <Circle
              key={color}
              {...ring}
              stroke={color}
              strokeDasharray={[arcs[index] ?? 0, circumference]}
              strokeDashoffset={-arcs.slice(0, index).reduce((start, arc) => start + arc + gap, gap / 2)}
            />
          ))}
        </Svg>
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) => setLabelDiagonal(Math.ceil(Math.hypot(layout.width, layout.height)))}
      >
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  donut: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
