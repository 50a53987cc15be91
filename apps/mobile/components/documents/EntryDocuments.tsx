import type { Inventory } from '@footprint/core/contract/assessments';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { useCallback, useState, type ReactElement } from 'react';
import { attempt } from '@/components/entries/cardEdits';
import { Sheet } from '@/components/sheets/Sheet';
import { Column } from '@/components/ui/Column';
import { TextLink } from '@/components/ui/TextLink';
import { RequestError } from '@/lib/requestError';
import { updateEntry } from '@/store/edits';
import { confirm } from '@/store/feedback';
import { getInventory, useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { discardUpload } from '@/store/uploads';
import { DocumentChooser, type ChosenDocument } from './DocumentChooser';
import { DocumentRow } from './DocumentRow';

type Props = { assessmentId: string; entryId: string };

/** An entry's documents. Attaching needs no network, and a change is saved at once. */
export const EntryDocuments = ({ assessmentId, entryId }: Props): ReactElement => {
  const t = useTranslate();
  const [attaching, setAttaching] = useState(false);
  const idsIn = useCallback(
    (inventory?: Inventory): string[] => inventory?.entries.find(({ id }) => id === entryId)?.documentIds ?? [],
    [entryId],
  );
  const documentIds = useInventory(assessmentId, idsIn);
  const editable = useInventory(assessmentId, ({ assessment }) => assessment.status === 'draft');

  const change = (next: (ids: string[]) => string[]): boolean =>
    attempt(t, () => {
      const saved = updateEntry(assessmentId, entryId, { documentIds: next(idsIn(getInventory(assessmentId))) });
      if (!saved) throw new RequestError('not_found');
    });

  const attach = ({ id }: ChosenDocument): void => {
    setAttaching(false);
    if (!change((ids) => [...ids, id])) void discardUpload(id);
  };

  const remove = async (id: string): Promise<void> => {
    const question = {
      title: t(documentTexts.removeTitle),
      message: t(documentTexts.removeMessage),
      confirmLabel: t(documentTexts.remove),
      destructive: true,
    };
    if ((await confirm(question)) && change((ids) => ids.filter((other) => other !== id))) await discardUpload(id);
  };

  return (
    <Column>
      {documentIds.map((id) => (
        <DocumentRow key={id} assessmentId={assessmentId} id={id} onRemove={editable ? () => remove(id) : undefined} />
      ))}
      {editable && <TextLink icon="attach" label={t(documentTexts.attach)} onPress={() => setAttaching(true)} />}
      {editable && attaching && (
        <Sheet title={t(documentTexts.attach)} onClose={() => setAttaching(false)}>
          <DocumentChooser assessmentId={assessmentId} onChosen={attach} />
        </Sheet>
      )}
    </Column>
  );
};
