import type { Finding } from '@footprint/core/contract/responses';
import { explainFinding, type Explanation } from '@footprint/core/guidance/checks/explain';
import { findingsOf, isConfirmed } from '@footprint/core/guidance/checks/findings';
import type { Locale } from '@footprint/core/i18n/text';
import { useEffect, useState } from 'react';
import { getInventory } from '@/store/inventory';
import { useLocale } from '@/store/language';
import { useSync } from '@/store/sync';

type CardFindings = { shown: { finding: Finding; explanation: Explanation }[]; more: number };

/** Longer than the pause between two digits, so that the "4" of "48000" is never called too small. */
const SETTLE_MS = 700;
const MOST_SHOWN = 2;

const read = (id: string, cardKey: string, locale: Locale): CardFindings => {
  const inventory = getInventory(id);
  if (!inventory || inventory.final) return { shown: [], more: 0 };
  // The card has its own offer to recalculate.
  const open = findingsOf(inventory).filter(
    (finding) => finding.cardKey === cardKey && finding.code !== 'stale_estimate' && !isConfirmed(finding, inventory),
  );
  const shown = open
    .slice(0, MOST_SHOWN)
    .map((finding) => ({ finding, explanation: explainFinding(finding, inventory, locale) }));
  return { shown, more: open.length - shown.length };
};

/** One card's open findings. The checks wait until typing pauses, and the card redraws only if they changed. */
export const useCardFindings = (id: string, cardKey: string): CardFindings => {
  const locale = useLocale();
  const [findings, setFindings] = useState(() => read(id, cardKey, locale));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let drawn = JSON.stringify(findings);
    const refresh = (): void => {
      const next = read(id, cardKey, locale);
      if (drawn !== (drawn = JSON.stringify(next))) setFindings(next);
    };
    refresh();
    const unsubscribe = useSync.subscribe(({ inventories: { [id]: now } }, { inventories: { [id]: before } }) => {
      if (now === before) return;
      clearTimeout(timer);
      timer = setTimeout(refresh, now?.decisions === before?.decisions ? SETTLE_MS : 0);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `findings` only seeds the comparison
  }, [id, cardKey, locale]);
  return findings;
};
