import { errorTexts } from '@footprint/core/i18n/errors';
import { scanTexts } from '@footprint/core/i18n/scanning';
import { useState, type ReactElement } from 'react';
import type { CardView } from '@/components/entries/cardView';
import { Sheet } from '@/components/sheets/Sheet';
import { IconChip } from '@/components/ui/IconChip';
import { iconForSource } from '@/components/ui/sourceIcons';
import { useTranslate } from '@/store/language';
import { discardUpload, useUploads } from '@/store/uploads';
import { DocumentChooser, type ChosenDocument } from './DocumentChooser';
import { DocumentPreview } from './DocumentPreview';
import { ProposalFields } from './ProposalFields';
import { ProposalFooter } from './ProposalFooter';
import { ReadingNotice } from './ReadingNotice';
import { useProposal } from './useProposal';
import { useScan } from './useScan';

type Props = { view: CardView; onClose: () => void };

/** One sheet from choosing a document to confirming it, because iOS cannot swap one modal for another. */
export const ScanSheet = ({ view, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const { source } = view.card;
  const [chosen, setChosen] = useState<ChosenDocument>();
  const [tried, setTried] = useState(false);
  const { read, ...reading } = useScan(source.id);
  const proposal = useProposal(view, reading.scan);
  const refusal = useUploads((uploads) => chosen && uploads[chosen.id]?.refusal);
  const document = refusal ? undefined : chosen;

  const discard = (): void => void (chosen && discardUpload(chosen.id));

  const choose = (next: ChosenDocument): void => {
    setChosen(next);
    read(next.id);
    discard();
  };

  return (
    <Sheet
      title={t(document ? scanTexts.checkTitle : scanTexts.scan)}
      leading={<IconChip icon={iconForSource(source)} tint={source.scope} size={36} />}
      dirty={proposal.dirty}
      onClose={() => {
        onClose();
        discard();
      }}
      footer={
        document && (
          <ProposalFooter
            {...{ view, proposal, tried }}
            documentId={document.id}
            onRefused={() => setTried(true)}
            onSaved={onClose}
          />
        )
      }
    >
      {document ? (
        <>
          <DocumentPreview file={document} heightShare={0.27} text={reading.scan?.text} />
          <ReadingNotice {...reading} onRetry={() => read(document.id)} />
          <ProposalFields view={view} proposal={proposal} tried={tried} />
        </>
      ) : (
        <DocumentChooser
          assessmentId={view.at.assessmentId}
          refusal={refusal ? errorTexts[refusal] : undefined}
          onChosen={choose}
        />
      )}
    </Sheet>
  );
};
