import { syncTexts } from '@footprint/core/i18n/sync';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { dismissNotKept, type NotKept } from '@/store/notices';
import { describeNotKept } from './describeNotKept';

type Props = { edits: readonly NotKept[]; latest: NotKept };

export const NotKeptNotice = ({ edits, latest }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [listed, setListed] = useState(false);
  const title = t(syncTexts.notKept, { count: edits.length });
  const { value, why } = describeNotKept(latest, locale);
  const dismiss = (): void => dismissNotKept(edits);
  return (
    <Notice tone="danger" title={title}>
      <Txt variant="caption" numberOfLines={2}>
        {value}
      </Txt>
      <Txt variant="caption" tone="muted">
        {why}
      </Txt>
      <Row wrap spread>
        <TextLink label={t(syncTexts.showAll)} onPress={() => setListed(true)} />
        {edits.length === 1 && <TextLink label={t(syncTexts.dismiss)} onPress={dismiss} />}
      </Row>
      {listed && (
        <Sheet
          title={title}
          onClose={() => setListed(false)}
          footer={<Button label={t(syncTexts.dismiss)} onPress={dismiss} />}
        >
          {edits.map((edit) => {
            const described = describeNotKept(edit, locale);
            return (
              <Column key={edit.key}>
                <Txt variant="strong" selectable>
                  {described.value}
                </Txt>
                <Txt variant="caption" tone="muted">{`${edit.notKept.assessmentTitle} · ${described.why}`}</Txt>
              </Column>
            );
          })}
        </Sheet>
      )}
    </Notice>
  );
};
