import { formatDate } from '@footprint/core/calculation/dateText';
import type { OwnFactor } from '@footprint/core/calculation/line';
import { OWN_FACTOR } from '@footprint/core/calculation/numbers';
import { formatFactor } from '@footprint/core/calculation/workingText';
import type { Source } from '@footprint/core/catalog/types';
import { LIMITS } from '@footprint/core/contract/limits';
import { earlierFactor, isFarFromCatalog } from '@footprint/core/guidance/cardEntries';
import { commonTexts } from '@footprint/core/i18n/common';
import { problemTexts } from '@footprint/core/i18n/errors';
import { ownFactorTexts } from '@footprint/core/i18n/stepEntry';
import { singularOf } from '@footprint/core/i18n/units';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import type { Frame } from './cardView';

type Props = {
  source: Source;
  frame: Frame;
  appliesTo: string;
  value: OwnFactor | null;
  /** Some entries have an own factor, though not all the same one. */
  mixed?: boolean;
  onSave: (factor: OwnFactor | null) => void;
  onClose: () => void;
};

export const OwnFactorSheet = ({ source, frame, appliesTo, value, mixed, onSave, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [initial] = useState({
    factor: value?.kgCO2ePerBaseUnit ?? null,
    origin: value?.source ?? '',
    biogenic: value?.biogenicKgPerBaseUnit ?? null,
    biogenicUnreadable: false,
  });
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const { factor, origin, biogenic } = draft;
  const unit = t(singularOf(source.baseUnit));
  const required = tried ? t(problemTexts.required) : undefined;

  const save = (): void => {
    setTried(true);
    if (factor === null || origin.trim() === '' || draft.biogenicUnreadable) return;
    onSave({
      kgCO2ePerBaseUnit: factor,
      source: origin.trim(),
      ...(biogenic !== null && { biogenicKgPerBaseUnit: biogenic }),
    });
  };

  const earlier = earlierFactor(source, frame);
  const date = earlier ? formatDate(earlier.until, locale) : '';
  return (
    <Sheet
      title={t(ownFactorTexts.title)}
      dirty={draft !== initial}
      onClose={onClose}
      footer={<Button label={t(commonTexts.save)} onPress={save} />}
    >
      <Txt tone="muted">
        {t(ownFactorTexts.catalogValue, { factor: formatFactor(source.kgCO2ePerBaseUnit, source, t) })} {appliesTo}
      </Txt>
      {earlier && (
        <Notice message={t(ownFactorTexts.earlier, { date })}>
          <TextLink
            label={t(ownFactorTexts.useEarlier, { factor: formatFactor(earlier.kgCO2ePerBaseUnit, source, t) })}
            onPress={() =>
              onSave({
                kgCO2ePerBaseUnit: earlier.kgCO2ePerBaseUnit,
                source: t(ownFactorTexts.earlierSource, { publisher: source.citation.publisher, date }),
              })
            }
          />
        </Notice>
      )}
      <NumberField
        label={t(ownFactorTexts.factor, { unit })}
        limits={OWN_FACTOR}
        value={factor}
        error={factor === null ? required : undefined}
        onChange={(typed) => setDraft({ ...draft, factor: typed })}
      />
      {factor !== null && isFarFromCatalog(factor, source) && (
        <Notice tone="warning" message={t(ownFactorTexts.farOff, { unit })} />
      )}
      <TextField
        label={t(ownFactorTexts.source)}
        hint={t(ownFactorTexts.sourceHint)}
        maxLength={LIMITS.labelCharacters}
        value={origin}
        error={origin.trim() === '' ? required : undefined}
        onChangeText={(typed) => setDraft({ ...draft, origin: typed })}
      />
      {!!source.biogenicKgPerBaseUnit && (
        <NumberField
          label={t(ownFactorTexts.biogenic, { unit })}
          hint={t(ownFactorTexts.biogenicHint, { factor: formatFactor(source.biogenicKgPerBaseUnit, source, t) })}
          limits={OWN_FACTOR}
          value={biogenic}
          onChange={(typed, state) => setDraft({ ...draft, biogenic: typed, biogenicUnreadable: state === 'invalid' })}
        />
      )}
      {(!!value || mixed) && <TextLink icon="undo" label={t(ownFactorTexts.useCatalog)} onPress={() => onSave(null)} />}
    </Sheet>
  );
};
