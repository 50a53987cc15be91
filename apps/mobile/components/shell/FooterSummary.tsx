import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';

type Props = { caption: string; figure: string; children: ReactNode };

/** A running figure, with the step's main button beside it. */
export const FooterSummary = ({ caption, figure, children }: Props): ReactElement => (
  <Row wrap spread>
    <View aria-live="polite" style={styles.summary}>
      <Txt variant="caption" tone="muted">
        {caption}
      </Txt>
      <Txt variant="figure" testID="footer-figure">
        {figure}
      </Txt>
    </View>
    <View style={styles.action}>{children}</View>
  </Row>
);

const styles = StyleSheet.create({
  summary: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1, minWidth: 120 },
});
