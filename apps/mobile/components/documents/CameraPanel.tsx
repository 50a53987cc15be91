import { localDate } from '@footprint/core/calculation/dates';
import { formatDate } from '@footprint/core/calculation/dateText';
import { documentTexts } from '@footprint/core/i18n/scanning';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { raiseResolution } from '@/lib/documents/camera';
import type { Picked } from '@/lib/documents/prepare';
import { useLocale, useTranslate } from '@/store/language';
import { colors, radius } from '@/theme';

type Props = { onPhoto: (photo: Picked) => void; onFailure: () => void };

export const CameraPanel = ({ onPhoto, onFailure }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { height } = useWindowDimensions();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking'>('starting');

  const take = async (): Promise<void> => {
    setState('taking');
    const photo = await camera.current?.takePictureAsync({ imageType: 'jpg' }).catch(() => undefined);
    if (!photo) return onFailure();
    onPhoto({ uri: photo.uri, name: t(documentTexts.photoName, { date: formatDate(localDate(new Date()), locale) }) });
  };

  return (
    <>
      <View aria-hidden style={[styles.frame, { height: height * 0.48 }]}>
        <CameraView
          ref={camera}
          style={styles.camera}
          onCameraReady={() => raiseResolution().then(() => setState('ready'), onFailure)}
          onMountError={onFailure}
        />
      </View>
      <Button icon="camera" label={t(documentTexts.shutter)} busy={state !== 'ready'} onPress={take} />
    </>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.ground },
  camera: { flex: 1 },
});
