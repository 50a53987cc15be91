import type { CertificateBlock, CertificateDocument } from '@footprint/core/report/certificate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space } from '@/theme';

type Props = { document: CertificateDocument };

const TEXT_PROPS = {
  heading: { variant: 'strong', tone: 'paper', role: 'heading', 'aria-level': 3 },
  statement: { variant: 'caption', tone: 'paper', align: 'center' },
  note: { variant: 'tiny', tone: 'paperMuted' },
} as const;

const Block = ({ block }: { block: CertificateBlock }): ReactElement => {
  if (!('pairs' in block)) return <Txt {...TEXT_PROPS[block.kind]}>{block.text}</Txt>;
  const highlighted = block.kind === 'highlights';
  const pairs = block.pairs.map(([label, value], index) => (
    <View key={index} style={highlighted ? styles.highlight : [styles.pair, block.kind === 'figures' && styles.figure]}>
      <Txt variant="tiny" tone="paperMuted" grow={block.kind === 'figures'}>
        {label}
      </Txt>
      <Txt variant={highlighted ? 'strong' : 'caption'} tone="paper" style={styles.value}>
        {value}
      </Txt>
    </View>
  ));
  return highlighted ? <Row wrap>{pairs}</Row> : <Column>{pairs}</Column>;
};

/** The words of the PDF, set for a phone's width. */
export const CertificatePreview = ({ document }: Props): ReactElement => (
  <Column gap="sm" style={styles.paper} testID="certificate-preview">
    {document.notice && (
      <Txt variant="tiny" tone="paper" align="center" style={styles.notice}>
        {document.notice}
      </Txt>
    )}
    <Column>
      <Txt variant="heading" tone="paper" align="center" role="heading" aria-level={2}>
        {document.title}
      </Txt>
      <Txt variant="tiny" tone="paperMuted" align="center" selectable>
        {document.number}
      </Txt>
    </Column>
    <Txt variant="figure" tone="paper" align="center">
      {document.organization}
    </Txt>
    {document.blocks.map((block, index) => (
      <Block key={index} block={block} />
    ))}
  </Column>
);

const styles = StyleSheet.create({
  paper: { padding: space.lg, borderRadius: radius.md, backgroundColor: colors.paper },
  notice: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.warning, overflow: 'hidden' },
  highlight: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.paperMark,
  },
  pair: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.paperRule },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flexShrink: 1 },
});
