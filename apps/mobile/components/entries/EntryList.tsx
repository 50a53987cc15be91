import { formatExact } from '@footprint/core/calculation/format';
import type { Entry } from '@footprint/core/contract/entries';
import { isStranded } from '@footprint/core/contract/status';
import { hasContent } from '@footprint/core/guidance/cardEntries';
import { bySite } from '@footprint/core/guidance/coverage';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { useCallback, useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import type { CardView } from './cardView';
import { EntryRow } from './EntryRow';
import type { Open } from './tools';

type Props = { view: CardView; open: Open };

const ALWAYS_SHOWN = 4;
const PAGE = 24;

const byDate = (a: Entry, b: Entry): number => (`${a.from ?? ''}${a.id}` < `${b.from ?? ''}${b.id}` ? -1 : 1);

/** A card's entries by site and date. A long list is folded, and opens a page at a time. */
export const EntryList = ({ view: { at, card, entries, frame }, open }: Props): ReactElement | null => {
  const t = useTranslate();
  const [unfolded, setUnfolded] = useState(false);
  const [wantedPage, setPage] = useState(0);
  const onOpen = useCallback((entryId: string) => open({ cardKey: at.cardKey, entryId }), [open, at]);
  const listed = entries.filter(hasContent);
  if (listed.length === 0) return null;

  const foldable = listed.length > ALWAYS_SHOWN;
  // What blocks finalizing is never folded away.
  const shown = foldable && !unfolded ? listed.filter((entry) => isStranded(entry, frame)) : listed;
  const pages = Math.ceil(shown.length / PAGE);
  const page = Math.max(0, Math.min(wantedPage, pages - 1));
  const rows = bySite(shown)
    .flatMap((site) => site.entries.sort(byDate))
    .slice(page * PAGE, (page + 1) * PAGE);
  return (
    <Column>
      {foldable && (
        <TextLink
          icon={unfolded ? 'collapse' : 'expand'}
          aria-expanded={unfolded}
          label={
            unfolded
              ? t(entryTexts.hideEntries)
              : t(entryTexts.showEntries, { count: formatExact(String(listed.length)) })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {pages > 1 && (
        <Row spread>
          <IconButton
            icon="previous"
            label={t(entryTexts.earlierPage)}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Txt variant="caption" tone="muted" aria-live="polite">
            {t(entryTexts.pageOf, {
              first: page * PAGE + 1,
              last: page * PAGE + rows.length,
              all: formatExact(String(shown.length)),
            })}
          </Txt>
          <IconButton
            icon="next"
            label={t(entryTexts.laterPage)}
            disabled={page === pages - 1}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
      {rows.map((entry) => (
        <EntryRow key={entry.id} entry={entry} source={card.source} frame={frame} onOpen={onOpen} />
      ))}
    </Column>
  );
};
