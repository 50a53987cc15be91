import { followsOthers } from '@footprint/core/calculation/card';
import { formatCitation } from '@footprint/core/calculation/workingText';
import { bill } from '@footprint/core/guidance/calculators/bills';
import { calculatorsFor } from '@footprint/core/guidance/calculators/calculators';
import { hasContent, isPlain, takesOwnFactor } from '@footprint/core/guidance/cardEntries';
import { entryTexts, ownFactorTexts } from '@footprint/core/i18n/stepEntry';
import { useState, type ReactElement } from 'react';
import { selectSources } from '@/components/sources/selectSources';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { CardTool } from './CardTool';
import type { CardView } from './cardView';
import type { Opening, Open } from './tools';

type Props = {
  view: CardView;
  /** Lists only the ways to reach a quantity, for the guide. */ waysOnly?: boolean;
  open: Open;
  onDone: () => void;
};

/** Everything that can be done with a card. What it opens stacks on the sheet that holds it. */
export const CardMenu = ({ view, waysOnly, open, onDone }: Props): ReactElement => {
  const t = useTranslate();
  const [chosen, setChosen] = useState<Omit<Opening, 'cardKey'> | null>(null);
  const { at, card, entries } = view;
  const { source, category } = card;
  const only = isPlain(entries) && entries.find(hasContent);
  const calculators = calculatorsFor(source, category).filter(({ findsDates }) => !findsDates || !isPlain(entries));

  const remove = async (): Promise<void> => {
    if (await selectSources(at.assessmentId, { remove: [at.cardKey] })) onDone();
  };

  return (
    <Column>
      <Txt variant="label" tone="muted">
        {t(entryTexts.otherWays)}
      </Txt>
      <ListRow icon="bill" label={t(entryTexts.addBill)} onPress={() => setChosen({ tool: bill.id })} />
      {!followsOthers(source) && (
        <ListRow
          icon="calendar"
          label={t(entryTexts.byMonth)}
          onPress={() => open({ cardKey: at.cardKey, tool: 'months' })}
        />
      )}
      {calculators.map(({ id, title }) => (
        <ListRow key={id} icon="calculator" label={t(title)} onPress={() => setChosen({ tool: id })} />
      ))}
      {!waysOnly && (
        <>
          <Divider />
          {only && (
            <ListRow icon="site" label={t(entryTexts.details)} onPress={() => setChosen({ entryId: only.id })} />
          )}
          {takesOwnFactor(source) && (
            <ListRow icon="edit" label={t(ownFactorTexts.title)} onPress={() => setChosen({ tool: 'own_factor' })} />
          )}
          <ListRow icon="delete" tone="danger" label={t(entryTexts.removeSource)} trailing={false} onPress={remove} />
          {!!source.citation.publisher && (
            <Txt variant="caption" tone="muted">
              {t(entryTexts.factorFrom, { citation: formatCitation(null, source, t) })}
            </Txt>
          )}
        </>
      )}
      {chosen && <CardTool view={view} {...chosen} onClose={() => setChosen(null)} onDone={onDone} />}
    </Column>
  );
};
