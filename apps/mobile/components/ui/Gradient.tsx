import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '@/theme';

type Props = ViewProps & { name: keyof typeof gradients };

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

export const Gradient = ({ name, ...rest }: Props): ReactElement => (
  <LinearGradient colors={gradients[name]} start={FROM} end={TO} {...rest} />
);
