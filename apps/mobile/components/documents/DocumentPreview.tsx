import { commonTexts } from '@footprint/core/i18n/common';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { PDF_MIME } from '@footprint/core/report/fileName';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { DocumentFile } from '@/lib/documents/files';
import { shareFile } from '@/lib/share';
import { notify } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { DocumentPicture } from './DocumentPicture';

type Props = {
  file: DocumentFile;
  /** The part of the screen's height that a picture takes. */
  heightShare: number;
};

/** A picture is shown in place. A PDF opens in the device's own viewer. */
export const DocumentPreview = ({ file, heightShare }: Props): ReactElement => {
  const t = useTranslate();
  if (file.mime !== PDF_MIME) return <DocumentPicture file={file} heightShare={heightShare} />;
  const open = (): Promise<void> => shareFile(file).catch(() => notify(t(commonTexts.failed), { tone: 'danger' }));
  return <ListRow icon="pdf" label={file.name} detail={t(documentTexts.open)} onPress={open} />;
};
