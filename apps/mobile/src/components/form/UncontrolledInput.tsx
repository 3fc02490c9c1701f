import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, spacing, typography } from '../../theme';

export type UncontrolledInputProps = Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style'
> & { ref?: Ref<TextInput> };

/** Omits `value` and `maxLength`, and reads `defaultValue` once: each breaks IME composition on iOS. */
export function UncontrolledInput({
  defaultValue,
  ...input
}: UncontrolledInputProps): ReactNode {
  const [firstText] = useState(defaultValue);
  return (
    <TextInput
      placeholderTextColor={colors.softInk}
      cursorColor={colors.wine}
      // A multiline input grows instead, so that the page can scroll its caret above the keyboard.
      scrollEnabled={!input.multiline}
      {...input}
      defaultValue={firstText}
      style={[styles.input, input.multiline && styles.tall]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
});
