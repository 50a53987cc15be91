import type { Card } from '@footprint/core/calculation/card';
import { formatExact } from '@footprint/core/calculation/format';
import { formatCitation, formatQuantity } from '@footprint/core/calculation/workingText';
import type { Inventory } from '@footprint/core/contract/assessments';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import { categoryTexts, scopeTexts } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { IconChip } from '@/components/ui/IconChip';
import { iconForSource } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { ShortList } from './ShortList';
import { SourceLine } from './SourceLine';
import { goToStep } from './steps';

type Props = { inventory: Inventory; card: Card; onClose: () => void };

const NOTES = { scope: null, non_kyoto: texts.nonKyotoNote, memo: texts.memoNote };

/** A source's exact kg, the arithmetic of each entry, and where its factor comes from. */
export const SourceSheet = ({ inventory, card, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const { assessment, footprint } = inventory;
  const { source } = card;
  const entries = new Map(inventory.entries.map((entry) => [entry.id, entry]));
  const startOf = ({ entryId }: Card['lines'][number]): string => entries.get(entryId)?.from ?? '';
  const lines = [...card.lines].sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b)));
  const note = NOTES[source.countsTowards];
  const memo = source.countsTowards === 'memo';
  const followed = (card.follows ?? []).flatMap(({ key, baseQuantity, perBaseUnit }) => {
    const other = footprint.cards.find((each) => each.key === key)?.source;
    return other ? `${t(other.name)}: ${formatQuantity(baseQuantity, other.baseUnit, t)} × ${perBaseUnit}` : [];
  });
  const open = (entry?: string): void => {
    onClose();
    goToStep(assessment.id, { step: 'entries', card: card.key, entry: inventory.final ? undefined : entry });
  };
  const label = t(inventory.final ? texts.seeEntries : texts.editEntries);
  return (
    <Sheet
      title={t(source.name)}
      leading={<IconChip icon={iconForSource(source)} tint={source.scope} size={36} />}
      footer={<Button variant="secondary" icon="bill" label={label} onPress={() => open()} />}
      onClose={onClose}
    >
      <Column>
        <Txt variant="caption" tone="muted">
          {t(scopeTexts[source.scope])} · {t(categoryTexts[card.category])}
        </Txt>
        <Txt variant="figure">
          {memo
            ? formatQuantity(card.baseQuantity, source.baseUnit, t)
            : t(texts.exactKg, { kg: formatExact(card.kg) })}
        </Txt>
        {note && <Txt tone="muted">{t(note)}</Txt>}
      </Column>
      <Divider />
      {followed.length > 0 && (
        <Column>
          <Txt variant="label">{t(texts.follows)}</Txt>
          <Txt variant="caption">{followed.join('\n')}</Txt>
        </Column>
      )}
      <ShortList items={lines} first={12}>
        {(line) => (
          <SourceLine
            key={line.entryId}
            {...{ line, source }}
            entry={entries.get(line.entryId)}
            onPress={() => open(lines.length > 1 ? line.entryId : undefined)}
          />
        )}
      </ShortList>
      {card.biogenicKg !== '0' && (
        <Txt variant="caption" tone="muted">
          {t(texts.alsoBiogenic, { kg: formatExact(card.biogenicKg) })}
        </Txt>
      )}
      {!memo && lines.some((line) => !line.ownFactorSource) && (
        <Column>
          <Txt variant="label">{t(texts.factorFrom)}</Txt>
          <Txt variant="caption" tone="muted">
            {formatCitation(null, source, t)} · {t(texts.edition, { version: assessment.factorVersion })}
          </Txt>
        </Column>
      )}
    </Sheet>
  );
};
