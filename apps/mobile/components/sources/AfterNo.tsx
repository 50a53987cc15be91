import { noteField, problemOf } from '@footprint/core/contract/fields';
import type { Standing } from '@footprint/core/guidance/questions/progress';
import { commonTexts } from '@footprint/core/i18n/common';
import { problemTexts } from '@footprint/core/i18n/errors';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { saveAnswer } from '@/store/edits';
import { useTranslate } from '@/store/language';

type Props = { assessmentId: string; standing: Standing };

/** The reason that the report will give, which she may put in her own words. */
export const AfterNo = ({ assessmentId, standing: { question, answer } }: Props): ReactElement => {
  const t = useTranslate();
  const [typed, setTyped] = useState<string | null>(null);
  const reason = answer?.reason ?? '';
  const issue = noteField.safeParse(typed ?? '').error?.issues[0];

  const save = (): void => {
    saveAnswer(assessmentId, question.id, { value: 'no', reason: typed?.trim() });
    setTyped(null);
  };

  return (
    <Row>
      <Txt variant="caption" tone="muted" grow>
        {t(texts.reportSays, { reason: reason || t(question.absent) })}
      </Txt>
      <IconButton icon="edit" size={20} tone="accent" label={t(texts.ownReason)} onPress={() => setTyped(reason)} />
      {typed !== null && (
        <Sheet
          title={t(texts.reasonTitle)}
          dirty={typed !== reason}
          footer={<Button label={t(commonTexts.save)} disabled={!!issue} onPress={save} />}
          onClose={() => setTyped(null)}
        >
          <Txt tone="muted">{t(question.subject)}</Txt>
          <TextField
            multiline
            label={t(texts.reason)}
            placeholder={t(question.absent)}
            value={typed}
            error={issue && t(problemTexts[problemOf(issue.message)])}
            onChangeText={setTyped}
          />
        </Sheet>
      )}
    </Row>
  );
};
