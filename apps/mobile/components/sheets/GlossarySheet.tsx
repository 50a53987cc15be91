import { glossary, type TermId } from '@footprint/core/guidance/glossary';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { Sheet } from './Sheet';

type SheetProps = { id: TermId; onClose: () => void };

const GlossarySheet = ({ id, onClose }: SheetProps): ReactElement => {
  const t = useTranslate();
  const [shown, setShown] = useState(id);
  const { name, meaning, seeAlso } = glossary[shown];
  return (
    <Sheet title={t(name)} leading={<IconChip icon="glossary" />} onClose={onClose}>
      <Txt aria-live="polite">{t(meaning)}</Txt>
      <Txt variant="caption" tone="muted">
        {t(texts.seeAlso)}
      </Txt>
      <Row wrap>
        {seeAlso.map((other) => (
          <Chip key={other} label={t(glossary[other].name)} onPress={() => setShown(other)} />
        ))}
      </Row>
    </Sheet>
  );
};

type Props = {
  id: TermId;
  /** Only a question mark, for use beside text that already names the term. */
  iconOnly?: boolean;
};

/** A term of art that opens its glossary entry. */
export const Term = ({ id, iconOnly }: Props): ReactElement => {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const term = t(glossary[id].name);
  const question = t(texts.whatIs, { term });
  return (
    <>
      {iconOnly ? (
        <IconButton icon="help" tone="accent" size={20} label={question} onPress={() => setOpen(true)} />
      ) : (
        <TextLink icon="help" label={term} aria-label={question} onPress={() => setOpen(true)} />
      )}
      {open && <GlossarySheet id={id} onClose={() => setOpen(false)} />}
    </>
  );
};
