import type { SampleDocument, SampleField } from '@footprint/core/guidance/guides/sampleDocuments';
import { guideSheetTexts } from '@footprint/core/i18n/guideSheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { colors, radius, space } from '@/theme';

type Props = { document: SampleDocument };

/** A drawn bill with the field to take marked, and the ones that people take by mistake struck out. */
export const SamplePaper = ({ document }: Props): ReactElement => {
  const t = useTranslate();
  const spoken = ({ label, value, mark }: SampleField): string =>
    `${t(label)} ${value}${mark ? `: ${t(guideSheetTexts[mark])}` : ''}`;
  const description = [t(document.title), ...document.rows.flat().map(spoken)].join('. ');
  return (
    <View accessible role="img" aria-label={description} style={styles.paper}>
      <Txt variant="label" tone="paper">
        {t(document.title)}
      </Txt>
      {document.rows.map((row, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.ruled]}>
          {row.map(({ label, value, mark }) => (
            <View key={value} style={[row.length > 1 ? styles.cell : styles.line, mark === 'take' && styles.marked]}>
              <Txt variant="tiny" tone="paperMuted" align={row.length > 1 ? 'center' : undefined}>
                {t(label)}
              </Txt>
              <Txt
                variant={mark === 'take' ? 'strong' : 'caption'}
                tone="paper"
                style={mark === 'never' && styles.struck}
              >
                {value}
              </Txt>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.paper, borderRadius: radius.md, padding: space.md, gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.paperRule, paddingTop: space.sm },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xs },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  marked: {
    backgroundColor: colors.paperMark,
    borderColor: colors.paperMarkEdge,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  struck: { textDecorationLine: 'line-through' },
});
