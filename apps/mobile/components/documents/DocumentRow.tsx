import { errorTexts } from '@footprint/core/i18n/errors';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { PDF_MIME } from '@footprint/core/report/fileName';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { useUploads } from '@/store/uploads';
import { DocumentSheet } from './DocumentSheet';

type Props = { assessmentId: string; id: string; onRemove?: () => void };

export const DocumentRow = ({ assessmentId, id, onRemove }: Props): ReactElement => {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const upload = useUploads((uploads) => uploads[id]);
  const stored = useInventory(assessmentId, ({ documents }) => documents.find((document) => document.id === id));
  const known = stored ?? upload;
  const name = known?.name ?? t(documentTexts.document);
  const unsent = upload?.refusal
    ? errorTexts[upload.refusal]
    : upload
      ? documentTexts.waiting
      : documentTexts.elsewhere;
  return (
    <Row gap="xs">
      <Column grow>
        <ListRow
          icon={!stored ? (upload?.refusal ? 'error' : 'pending') : stored.mime === PDF_MIME ? 'pdf' : 'image'}
          tone={upload?.refusal ? 'danger' : undefined}
          label={name}
          detail={stored ? undefined : t(unsent)}
          trailing={false}
          disabled={!known}
          onPress={() => setOpen(true)}
        />
      </Column>
      {onRemove && (
        <IconButton
          icon="delete"
          tone="muted"
          size={20}
          label={t(documentTexts.removeNamed, { name })}
          onPress={onRemove}
        />
      )}
      {open && known && <DocumentSheet id={id} name={name} mime={known.mime} onClose={() => setOpen(false)} />}
    </Row>
  );
};
