import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { gradients } from '@/theme';

type Props = ViewProps & { name: keyof typeof gradients };

/** expo-linear-gradient measures each box and renders it twice on the web, which a long list of cards feels. */
export const Gradient = ({ name, style, ...rest }: Props): ReactElement => (
  <View
    style={[{ backgroundImage: `linear-gradient(135deg, ${gradients[name].join()})` } as ViewStyle, style]}
    {...rest}
  />
);
