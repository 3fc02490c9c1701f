import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  /** Called without the press event, so it may have optional parameters. */
  onPress: () => void;
};

/** A Pressable with a button role and pressed feedback. */
export function Tappable({ style, onPress, ...pressable }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
