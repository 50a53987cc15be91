import { rangeOf } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import { formatQuantity } from '@footprint/core/calculation/workingText';
import { catalogs } from '@footprint/core/catalog/catalog';
import { errorTexts } from '@footprint/core/i18n/errors';
import { syncTexts } from '@footprint/core/i18n/sync';
import { scopeModeTexts, terms } from '@footprint/core/i18n/terms';
import { translators, type Locale } from '@footprint/core/i18n/text';
import type { NotKept } from '@/store/notices';

type Parts = (string | null | undefined)[];

// The assessment may be gone, and its catalog version with it.
const sourceName = (factorId: string | undefined, locale: Locale): string | undefined =>
  catalogs.flatMap(({ sources }) => sources).find(({ id }) => id === factorId)?.name[locale];

/** What the edit was about, then all that was typed, so that it can be typed again. */
const partsOf = ({ edit, factorId }: NotKept, locale: Locale): Parts => {
  const t = translators[locale];
  switch (edit.kind) {
    case 'assessment': {
      const { title, scopeMode, boundaryNote } = edit.body;
      return [title, formatRange(rangeOf(edit.body), locale), t(scopeModeTexts[scopeMode]), boundaryNote];
    }
    case 'entry': {
      const { quantity, unit, from, to, site, note, ownFactor } = edit.body;
      return [
        sourceName(edit.body.factorId, locale),
        quantity && unit ? formatQuantity(quantity, unit, t) : t(syncTexts.blank),
        from && to && formatRange({ from, to }, locale),
        site,
        ownFactor && t(terms.ownFactor, { source: `${ownFactor.kgCO2ePerBaseUnit}, ${ownFactor.source}` }),
        note,
      ];
    }
    case 'deletion':
      return [sourceName(factorId, locale), t(syncTexts.deletion)];
    case 'answer':
    case 'decision':
      return [t(syncTexts[edit.kind]), t(syncTexts[edit.body.value ?? 'takenBack']), edit.body.reason];
  }
};

export const describeNotKept = (item: NotKept, locale: Locale): { value: string; why: string } => {
  const t = translators[locale];
  const { reason, byName } = item.notKept;
  return {
    value: partsOf(item, locale).filter(Boolean).join(' · '),
    why:
      reason === 'replaced' ? t(syncTexts.replaced, { name: byName ?? t(terms.formerMember) }) : t(errorTexts[reason]),
  };
};
