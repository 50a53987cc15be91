import { bySite, isMetered, isTotal } from '@footprint/core/guidance/coverage';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement } from 'react';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import type { CardView } from './cardView';
import { CoverageStrip } from './CoverageStrip';

type Props = { view: CardView };

const MOST_SITES = 3;

/** A strip for each site that has bills. Other sources than metered ones get one once they have several. */
export const SiteStrips = ({ view: { card, entries, frame } }: Props): ReactElement => {
  const t = useTranslate();
  const leastBills = isMetered(card.source) ? 1 : 3;
  const sites = bySite(entries.filter(({ quantity }) => quantity !== null)).filter(
    (site) => site.entries.length >= leastBills && !site.entries.some(isTotal),
  );
  return (
    <>
      {sites.slice(0, MOST_SITES).map(({ key, site, entries: bills }) => (
        <CoverageStrip key={key} source={card.source} site={site} entries={bills} period={frame} />
      ))}
      {sites.length > MOST_SITES && (
        <Txt variant="caption" tone="muted">
          {t(entryTexts.moreSites, { count: sites.length - MOST_SITES })}
        </Txt>
      )}
    </>
  );
};
