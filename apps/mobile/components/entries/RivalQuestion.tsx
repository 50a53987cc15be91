import type { Entry } from '@footprint/core/contract/entries';
import { billTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { summaryOf } from './wording';

type Props = {
  rivals: Entry[];
  /** Given the entries to remove: all of them, or none. */ onSave: (replaced: Entry[]) => void;
};

const MOST_NAMED = 3;

/** Asks whether a new entry replaces those that it would double. */
export const RivalQuestion = ({ rivals, onSave }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const named = rivals.slice(0, MOST_NAMED).map((rival) => summaryOf(rival, locale));
  const entries = named.join('; ') + (rivals.length > MOST_NAMED ? ` (+${rivals.length - MOST_NAMED})` : '');
  return (
    <>
      <Txt variant="caption" tone="warning" role="alert">
        {t(billTexts.rivals, { entries })}
      </Txt>
      <Row wrap>
        <Button grow variant="secondary" label={t(billTexts.keepBoth)} onPress={() => onSave([])} />
        <Button grow variant="secondary" icon="check" label={t(billTexts.replace)} onPress={() => onSave(rivals)} />
      </Row>
    </>
  );
};
