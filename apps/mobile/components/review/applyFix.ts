import type { Inventory } from '@footprint/core/contract/assessments';
import type { Fix } from '@footprint/core/guidance/checks/fixes';
import { describeBill } from '@footprint/core/guidance/checks/subject';
import { checkTexts } from '@footprint/core/i18n/stepReview';
import { translators, type Locale } from '@footprint/core/i18n/text';
import { selectSources } from '@/components/sources/selectSources';
import { deleteEntries, updateEntries } from '@/store/edits';
import { confirm, notify } from '@/store/feedback';
import { goToStep, type Destination } from './steps';

const MOST_NAMED = 3;

/** Carries out a finding's fix. A sheet gives `leave`, to close before another step opens; a card of Step 3 does not. */
export const applyFix = async (fix: Fix, inventory: Inventory, locale: Locale, leave?: () => void): Promise<void> => {
  const t = translators[locale];
  const { id } = inventory.assessment;
  const ids = new Set('entryIds' in fix ? fix.entryIds : []);
  const entries = inventory.entries.filter((entry) => ids.has(entry.id));
  const go = (destination: Destination): void => {
    leave?.();
    goToStep(id, destination, !leave && destination.step === 'entries');
  };
  switch (fix.kind) {
    case 'open':
      return go({ step: 'entries', card: fix.cardKey, entry: fix.entryId, tool: fix.tool });
    case 'question':
      return go({ step: 'sources', question: fix.questionId });
    case 'period':
      return go({ step: 'period' });
    case 'add':
      if (await selectSources(id, { add: [fix.cardKey] })) go({ step: 'entries', card: fix.cardKey });
      return;
    case 'removeSource':
      await selectSources(id, { remove: [fix.cardKey] });
      return;
    case 'change': {
      const before = entries.map(({ id: entryId, quantity, unit, ownFactor }) => ({
        entryId,
        patch: { quantity, unit, ownFactor },
      }));
      updateEntries(
        id,
        entries.map((entry) => ({ entryId: entry.id, patch: fix.patch })),
      );
      return notify(t(checkTexts.changed), {
        action: { label: t(checkTexts.undo), onPress: () => updateEntries(id, before) },
      });
    }
    case 'remove': {
      const filled = entries.filter((entry) => entry.quantity !== null);
      const question = {
        title: t(checkTexts.removeTitle, { count: filled.length }),
        message: filled
          .slice(0, MOST_NAMED)
          .map((entry) => describeBill(entry, locale))
          .join('\n'),
        confirmLabel: t(checkTexts.remove),
        destructive: true,
      };
      if (filled.length === 0 || (await confirm(question))) deleteEntries(id, fix.entryIds);
    }
  }
};
