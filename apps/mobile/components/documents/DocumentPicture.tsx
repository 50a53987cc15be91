import { documentTexts } from '@footprint/core/i18n/scanning';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextLink } from '@/components/ui/TextLink';
import { displayUri, type DocumentFile } from '@/lib/documents/files';
import { useTranslate } from '@/store/language';
import { colors, radius } from '@/theme';

type Props = { file: DocumentFile; heightShare: number };

/** Wide enough to read the small print of an A4 page. */
const ENLARGED_WIDTH = 900;

export const DocumentPicture = ({ file, heightShare }: Props): ReactElement => {
  const t = useTranslate();
  const height = useWindowDimensions().height * heightShare;
  const [shown, setShown] = useState<{ uri: string; aspectRatio: number }>();
  const [enlarged, setEnlarged] = useState(false);

  useEffect(() => {
    const { uri, release } = displayUri(file);
    Image.getSize(
      uri,
      (width, tall) => setShown({ uri, aspectRatio: width / tall }),
      () => setShown(undefined),
    );
    return release;
  }, [file]);

  const picture = shown && (
    <Image
      accessible
      aria-label={file.name}
      source={{ uri: shown.uri }}
      resizeMode="contain"
      style={enlarged ? { width: ENLARGED_WIDTH, height: ENLARGED_WIDTH / shown.aspectRatio } : { height }}
    />
  );
  return (
    <View>
      <View style={[styles.frame, { height }]}>
        {enlarged ? (
          <ScrollView nestedScrollEnabled tabIndex={0}>
            <ScrollView horizontal tabIndex={0}>
              {picture}
            </ScrollView>
          </ScrollView>
        ) : (
          picture
        )}
      </View>
      <TextLink
        centered
        icon="search"
        label={t(enlarged ? documentTexts.shrink : documentTexts.enlarge)}
        onPress={() => setEnlarged(!enlarged)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.surface },
});
