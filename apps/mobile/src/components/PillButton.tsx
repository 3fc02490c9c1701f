import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  solid: {
    backgroundColor: colors.wine,
    borderColor: colors.wine,
    text: colors.onWine,
  },
  outline: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    text: colors.wine,
  },
  danger: {
    backgroundColor: colors.danger,
    borderColor: colors.danger,
    text: colors.onWine,
  },
  link: { borderWidth: 0, minHeight: sizes.touch, text: colors.wine },
  dangerLink: { borderWidth: 0, minHeight: sizes.touch, text: colors.danger },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
};

export function PillButton({
  label,
  onPress,
  variant = 'solid',
  icon,
  busy,
  disabled,
}: Props): ReactNode {
  const { text, ...surface } = VARIANTS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Tappable
      onPress={onPress}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[styles.pill, surface]}
    >
      {busy && <ActivityIndicator color={text} aria-hidden />}
      {icon && <Icon name={icon} color={text} />}
      <AppText
        variant={isLink ? 'body' : 'strong'}
        color={text}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
