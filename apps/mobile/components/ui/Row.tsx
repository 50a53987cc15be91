import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/theme';

type Props = ViewProps & { gap?: Space; wrap?: boolean; spread?: boolean; top?: boolean };

/** Sets each gap by name: in a browser, `gap` would win over a `rowGap` or `columnGap` in `style`. */
export const Row = ({ gap = 'sm', wrap, spread, top, style, ...rest }: Props): ReactElement => (
  <View
    style={[
      styles.row,
      { rowGap: space[gap], columnGap: space[gap] },
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
