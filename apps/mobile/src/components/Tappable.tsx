import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with a button role and pressed feedback. */
export function Tappable({ style, ...pressable }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
