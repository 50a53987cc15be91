import { sourceOf } from '@footprint/core/calculation/footprint';
import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { Entry } from '@footprint/core/contract/entries';
import { bill } from '@footprint/core/guidance/calculators/bills';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { hasContent } from '@footprint/core/guidance/cardEntries';
import { problemTexts } from '@footprint/core/i18n/errors';
import { billTexts, entryTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { EntryDocuments } from '@/components/documents/EntryDocuments';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { IconChip } from '@/components/ui/IconChip';
import { Notice } from '@/components/ui/Notice';
import { iconForSource } from '@/components/ui/sourceIcons';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { confirm } from '@/store/feedback';
import { useLocale, useTranslate } from '@/store/language';
import { CalculatorFields } from './CalculatorFields';
import { attempt, removeEntries } from './cardEdits';
import type { CardView } from './cardView';
import { CoversFields } from './CoversFields';
import { DetailFields } from './DetailFields';
import { EntryFooter } from './EntryFooter';
import { useEntryForm, type FormStart } from './useEntryForm';
import { daysOf, summaryOf } from './wording';

type Props = FormStart & { view: CardView; onClose: () => void; onSaved: () => void };

/** One form for a bill and for every calculator, new or being edited. */
export const EntrySheet = ({ view, onClose, onSaved, ...start }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const form = useEntryForm(view, start);
  const [tried, setTried] = useState(false);
  const { at, card, frame } = view;
  const { entry } = start;
  const { draft, amounts, refusals } = form;
  const { calculator } = draft;

  // A blank field is not at fault until she tries to save.
  const errorIn = (field: string | null): string | undefined => {
    const reason = refusals.find((refusal) => refusal.field === field)?.reason;
    return reason && (tried || reason !== problemTexts.required) ? t(reason) : undefined;
  };

  const remove = async (removed: Entry): Promise<void> => {
    const question = {
      title: t(billTexts.removeEntryTitle),
      message: summaryOf(removed, locale),
      confirmLabel: t(entryTexts.remove),
      destructive: true,
    };
    if (hasContent(removed) && !(await confirm(question))) return;
    if (attempt(t, () => removeEntries(at, card.source, [removed]))) onSaved();
  };

  const plainTitle = entry ? billTexts.editEntry : entryTexts.addBill;
  const problem = errorIn(null) ?? (tried && refusals.length > 0 ? t(billTexts.incomplete) : undefined);
  return (
    <Sheet
      title={t(calculator === bill ? plainTitle : calculator.title)}
      leading={<IconChip icon={iconForSource(card.source)} tint={card.source.scope} size={36} />}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <EntryFooter
          view={view}
          entry={entry}
          form={form}
          problem={problem}
          onRefused={() => setTried(true)}
          onSaved={onSaved}
        />
      }
    >
      <Txt tone="muted">
        {[t(card.source.name), calculator.intro && t(calculator.intro)].filter(Boolean).join(': ')}
      </Txt>
      <CalculatorFields source={card.source} form={form} errorIn={errorIn} />
      {!calculator.findsDates && <CoversFields view={view} form={form} errorIn={errorIn} />}
      {amounts.map((amount) => {
        const working = describeWorking(amount, locale);
        const title = [daysOf(amount, locale), amount.working?.estimated && t(terms.estimated)]
          .filter(Boolean)
          .join(' · ');
        return (
          !!working && (
            <Notice key={amount.from} tone="accent" icon="calculator" title={title} message={working}>
              {amount.factorId !== card.source.id && (
                <Txt variant="caption">
                  {t(billTexts.goesTo, { name: t(sourceOf(sourcesFor(frame), amount.factorId).name) })}
                </Txt>
              )}
            </Notice>
          )
        );
      })}
      {entry && calculator !== bill && (
        <TextLink icon="edit" label={t(billTexts.typeInstead)} onPress={form.typeInstead} />
      )}
      <DetailFields view={view} form={form} />
      {entry && <EntryDocuments assessmentId={at.assessmentId} entryId={entry.id} />}
      {entry && (
        <Button variant="danger" icon="delete" label={t(billTexts.removeEntry)} onPress={() => remove(entry)} />
      )}
    </Sheet>
  );
};
