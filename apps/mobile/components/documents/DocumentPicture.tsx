import { documentTexts } from '@footprint/core/i18n/scanning';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { displayUri, releaseUri, type DocumentFile } from '@/lib/documents/files';
import { useTranslate } from '@/store/language';
import { colors, radius, space } from '@/theme';

type Props = { file: DocumentFile; height: number };

/** Enough to read the small print of an A4 page on a phone. */
const ENLARGED = 2.5;

/** The picture fills the frame's width and scrolls. It starts at its middle, where a photo's subject is. */
export const DocumentPicture = ({ file, height }: Props): ReactElement => {
  const t = useTranslate();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [shown, setShown] = useState<{ uri: string; aspectRatio: number }>();
  const [enlarged, setEnlarged] = useState(false);

  useEffect(() => {
    const uri = displayUri(file);
    Image.getSize(
      uri,
      (width, tall) => setShown({ uri, aspectRatio: width / tall }),
      () => setShown(undefined),
    );
    return () => releaseUri(uri);
  }, [file]);

  const width = frameWidth * (enlarged ? ENLARGED : 1);
  return (
    <View style={[styles.frame, { height }]} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={down}
        nestedScrollEnabled
        tabIndex={0}
        onContentSizeChange={(_, tall) =>
          down.current?.scrollTo({ y: Math.max(0, tall - height) / 2, animated: false })
        }
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={enlarged ? 0 : undefined}
          onContentSizeChange={(wide) => across.current?.scrollTo({ x: (wide - frameWidth) / 2, animated: false })}
        >
          {shown && (
            <Image
              accessible
              aria-label={file.name}
              source={{ uri: shown.uri }}
              style={{ width, height: width / shown.aspectRatio }}
            />
          )}
        </ScrollView>
      </ScrollView>
      <Button
        variant="secondary"
        icon="search"
        label={t(enlarged ? documentTexts.shrink : documentTexts.enlarge)}
        style={styles.zoom}
        onPress={() => setEnlarged(!enlarged)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.paper },
  zoom: { position: 'absolute', right: space.xs, bottom: space.xs, backgroundColor: colors.sheet },
});
