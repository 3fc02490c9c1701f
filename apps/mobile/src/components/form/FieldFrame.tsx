import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

type Props = {
  label: string;
  errorMessage?: string;
  hint?: string;
  focused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Renders the label, the input border, and the error or hint. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  focused,
  style,
  children,
}: Props): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      {errorMessage !== undefined ? (
        <AppText role="alert" variant="small" color={colors.danger}>
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="small" color={colors.softInk}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.wine },
  invalid: { borderColor: colors.danger },
});
