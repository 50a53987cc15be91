import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

type Props = { children: ReactNode };

/** Links stand well apart on a line, and need no space between lines: each is already a tall target. */
export const LinkRow = ({ children }: Props): ReactElement => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg } });
