import { problemOf } from '@footprint/core/contract/fields';
import { decisionInputSchema } from '@footprint/core/contract/responses';
import { commonTexts } from '@footprint/core/i18n/common';
import { problemTexts, type ProblemCode } from '@footprint/core/i18n/errors';
import { checkTexts } from '@footprint/core/i18n/stepReview';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useTranslate } from '@/store/language';

type Props = { onConfirm: (reason: string) => void; onCancel: () => void; onDirty?: (dirty: boolean) => void };

export const ReasonForm = ({ onConfirm, onCancel, onDirty }: Props): ReactElement => {
  const t = useTranslate();
  const [reason, setReason] = useState('');
  const [problem, setProblem] = useState<ProblemCode | null>(null);
  const type = (text: string): void => {
    setReason(text);
    setProblem(null);
    onDirty?.(text.trim() !== '');
  };
  const submit = (): void => {
    const decision = { value: 'confirmed', reason: reason.trim(), updatedAt: new Date().toISOString() };
    const { error } = decisionInputSchema.safeParse(decision);
    if (error) return setProblem(problemOf(error.issues[0]?.message));
    onDirty?.(false);
    onConfirm(decision.reason);
  };
  const cancel = (): void => {
    onDirty?.(false);
    onCancel();
  };
  return (
    <Column gap="sm">
      <TextField
        autoFocus
        label={t(checkTexts.reason)}
        hint={t(checkTexts.reasonHint)}
        error={problem ? t(problemTexts[problem]) : undefined}
        value={reason}
        returnKeyType="done"
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Row wrap>
        <Button grow variant="secondary" label={t(commonTexts.cancel)} onPress={cancel} />
        <Button grow variant="secondary" icon="check" label={t(checkTexts.confirm)} onPress={submit} />
      </Row>
    </Column>
  );
};
