import { scanTexts } from '@footprint/core/i18n/scanning';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCardView } from '@/components/entries/cardView';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import { ScanSheet } from './ScanSheet';

type Props = { assessmentId: string; cardKey: string };

/** Reads the card only while open, so that the button does not draw again at each keystroke. */
const OpenScan = ({ assessmentId, cardKey, onClose }: Props & { onClose: () => void }): ReactElement | null => {
  const view = useCardView(assessmentId, cardKey);
  return view && <ScanSheet view={view} onClose={onClose} />;
};

/** For a wrapping row of buttons. */
export const ScanButton = (card: Props): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="scan"
        label={t(scanTexts.scan)}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {!online && (
        <Txt variant="caption" tone="muted" style={styles.notice}>
          {t(scanTexts.offline)}
        </Txt>
      )}
      {open && <OpenScan {...card} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ notice: { width: '100%' } });
