import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '@/theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & { onPress: () => void; style?: StyleProp<ViewStyle> };

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export const Tappable = ({ role = 'button', style, onPress, disabled, ...rest }: Props): ReactElement => {
  // react-native-web presses only buttons with the space bar.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
