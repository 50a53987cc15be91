import { LIMITS } from '@footprint/core/contract/limits';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { memo, useState, type ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { useHoldEntry } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import type { CardRef } from './cardView';

type Props = {
  at: CardRef;
  entryId: string | undefined;
  note: string;
  readOnly: boolean;
  onChange: (note: string) => void;
};

export const NoteField = memo(({ at, entryId, note, readOnly, onChange }: Props): ReactElement => {
  const t = useTranslate();
  const [focused, setFocused] = useState(false);
  useHoldEntry(at.assessmentId, entryId, focused);
  return (
    <TextField
      hideLabel
      label={t(entryTexts.note)}
      placeholder={t(entryTexts.notePrompt)}
      maxLength={LIMITS.noteCharacters}
      readOnly={readOnly}
      value={note}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
});
