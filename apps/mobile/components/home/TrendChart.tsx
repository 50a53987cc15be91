import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/theme';

/** A point with a caution is drawn hollow, starred and off the line. */
type Point = { key: string; period: string; tonnes: string; height: number; caution: string };

type Props = { points: Point[]; label: string };

const PLOT_HEIGHT = 132;
// Room above the highest point for its figure, and below 0 for a marker.
const HEADROOM = 32;
const FLOOR = PLOT_HEIGHT - 7;
const MIN_COLUMN = 68;
const DIGIT_WIDTH = 8;

/** The axis starts at 0, so that a small change looks small. Many periods scroll sideways, from the latest. */
export const TrendChart = ({ points, label }: Props): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const column = Math.max(
    width / points.length,
    MIN_COLUMN,
    ...points.map(({ tonnes }) => tonnes.length * DIGIT_WIDTH),
  );
  const tallest = Math.max(...points.map(({ height }) => height)) || 1;
  const placed = points.map((point, index) => ({
    ...point,
    x: column * (index + 0.5),
    y: FLOOR - (point.height / tallest) * (FLOOR - HEADROOM),
  }));
  const joined = placed.filter(({ caution }) => !caution);
  const line = joined.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${joined[0]?.x},${FLOOR} ${line} ${joined[joined.length - 1]?.x},${FLOOR}`;
  return (
    <ScrollView
      ref={scroll}
      horizontal
      accessible
      role="img"
      aria-label={label}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      onContentSizeChange={() => scroll.current?.scrollToEnd({ animated: false })}
    >
      <Svg width={column * points.length} height={PLOT_HEIGHT} style={styles.plot}>
        <Line x1={0} x2="100%" y1={FLOOR} y2={FLOOR} stroke={colors.hairline} />
        <Polygon points={area} fill={colors.accentWash} />
        <Polyline points={line} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinejoin="round" />
        {placed.map(({ key, x, y, caution }) => (
          <Circle
            key={key}
            cx={x}
            cy={y}
            r={4.5}
            fill={caution ? colors.ground : colors.accent}
            stroke={caution ? colors.warning : colors.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {placed.map(({ key, period, tonnes, y, caution }) => (
        <View key={key} style={{ width: column }}>
          <View style={[styles.above, { height: y - space.sm, marginBottom: PLOT_HEIGHT - y + space.sm }]}>
            <Txt variant="caption" tone={caution ? 'warning' : 'plain'} align="center" maxFontSizeMultiplier={1.1}>
              {tonnes}
            </Txt>
          </View>
          <Txt variant="tiny" tone={caution ? 'warning' : 'muted'} align="center" style={styles.period}>
            {period}
            {caution && '*'}
          </Txt>
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  above: { justifyContent: 'flex-end' },
  period: { paddingHorizontal: 2 },
});
