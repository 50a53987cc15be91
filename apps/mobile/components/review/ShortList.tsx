import { reviewTexts } from '@footprint/core/i18n/stepReview';
import { useState, type ReactElement } from 'react';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslate } from '@/store/language';

type Props<T> = { items: readonly T[]; first: number; children: (item: T, index: number) => ReactElement };

const PAGE = 50;

/** The first few items, and more on request: a card may hold thousands. One item is never hidden on its own. */
export const ShortList = <T,>({ items, first, children }: Props<T>): ReactElement => {
  const t = useTranslate();
  const [limit, setLimit] = useState(first);
  const shown = items.length === limit + 1 && limit > 0 ? items : items.slice(0, limit);
  const next = Math.min(PAGE, items.length - shown.length);
  return (
    <>
      {shown.map(children)}
      {next > 0 && (
        <TextLink
          icon="expand"
          label={t(reviewTexts.showMore, { count: next })}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </>
  );
};
