import type { Exclusion } from '@footprint/core/guidance/exclusions';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import type { ReactElement } from 'react';
import { Term } from '@/components/sheets/GlossarySheet';
import { Column } from '@/components/ui/Column';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { Section } from './Section';
import { ShortList } from './ShortList';

type Props = { exclusions: readonly Exclusion[] };

export const Exclusions = ({ exclusions }: Props): ReactElement => {
  const t = useTranslate();
  const note = t(texts.leftOutCount, { count: exclusions.length });
  return (
    <Section title={t(texts.leftOut)} note={note} trailing={<Term id="exclusion" iconOnly />}>
      <ShortList items={exclusions} first={2}>
        {({ subject, reason }, index) => (
          <Column key={index}>
            <Txt variant="label">{subject}</Txt>
            <Txt variant="caption" tone="muted">
              {reason}
            </Txt>
          </Column>
        )}
      </ShortList>
    </Section>
  );
};
