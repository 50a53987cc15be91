import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { useTranslate } from '@/store/language';
import { colors, radius } from '@/theme';

type Props = { heights?: number[] };

/** The outline of the cards that are on their way. */
export const Skeleton = ({ heights = [140, 88, 88] }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t(commonTexts.loading)}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({ block: { borderRadius: radius.xl, backgroundColor: colors.surface } });
