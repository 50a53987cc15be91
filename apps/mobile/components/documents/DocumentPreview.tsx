import { commonTexts } from '@footprint/core/i18n/common';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { PDF_MIME } from '@footprint/core/report/fileName';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import type { DocumentFile } from '@/lib/documents/files';
import { shareFile } from '@/lib/share';
import { notify } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { colors, radius, space } from '@/theme';
import { DocumentPicture } from './DocumentPicture';

type Props = {
  file: DocumentFile;
  /** The part of the screen's height that it may take. */
  heightShare: number;
  /** What was read from it. */
  text?: string;
};

/** A picture is shown in place. A PDF shows its text, and opens in the device's own viewer. */
export const DocumentPreview = ({ file, heightShare, text }: Props): ReactElement => {
  const t = useTranslate();
  const height = useWindowDimensions().height * heightShare;
  if (file.mime !== PDF_MIME) return <DocumentPicture file={file} height={height} />;
  const open = (): Promise<void> => shareFile(file).catch(() => notify(t(commonTexts.failed), { tone: 'danger' }));
  return (
    <>
      <ListRow icon="pdf" label={file.name} detail={t(documentTexts.open)} onPress={open} />
      {!!text && (
        <ScrollView nestedScrollEnabled tabIndex={0} style={[styles.paper, { maxHeight: height * 0.8 }]}>
          <Txt variant="caption" tone="paper" style={styles.text}>
            {text}
          </Txt>
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  paper: { borderRadius: radius.md, backgroundColor: colors.paper },
  text: { padding: space.md },
});
