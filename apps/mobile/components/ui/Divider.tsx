import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';

export const Divider = (): ReactElement => <View style={styles.line} />;

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.hairline } });
