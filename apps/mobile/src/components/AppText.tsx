import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '../theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
};

/** Text in one of the theme's typography variants. */
export function AppText({
  variant = 'body',
  color = colors.ink,
  centered,
  style,
  ...text
}: Props): ReactNode {
  return (
    <Text
      {...text}
      style={[styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});
