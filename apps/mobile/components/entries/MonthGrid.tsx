import { hasContent } from '@footprint/core/guidance/cardEntries';
import { bySite, isTotal, siteKey } from '@footprint/core/guidance/coverage';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import type { CardView } from './cardView';
import { SiteMonths } from './SiteMonths';
import { SitePicker } from './SitePicker';
import type { Open } from './tools';

type Props = { view: CardView; /** Starts at this entry's site. */ entryId?: string; open: Open; onDone: () => void };

/** The months of one site at a time. */
export const MonthGrid = ({ view, entryId, open, onDone }: Props): ReactElement => {
  const sites = bySite(view.entries.filter(hasContent));
  const [site, setSite] = useState(
    () =>
      (view.entries.find(({ id }) => id === entryId) ?? sites.find(({ entries }) => !entries.some(isTotal)) ?? sites[0])
        ?.site ?? null,
  );
  // One string, so that typing a month does not redraw the picker.
  const known = sites.flatMap((each) => each.site ?? []).join('\n');
  return (
    <Column gap="sm">
      <SitePicker known={known} value={site} onChange={setSite} />
      <SiteMonths key={siteKey(site)} view={view} site={site} open={open} onDone={onDone} />
    </Column>
  );
};
