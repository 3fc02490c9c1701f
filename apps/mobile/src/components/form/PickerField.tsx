import { useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { FieldFrame } from './FieldFrame';

type Props = {
  label: string;
  value: string;
  placeholder?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  /** Renders the picker while it is open. */
  children: (close: () => void) => ReactNode;
};

export function PickerField({
  label,
  value,
  placeholder,
  errorMessage,
  style,
  children,
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const displayText = value || placeholder;
  const openPicker = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };

  return (
    <FieldFrame label={label} errorMessage={errorMessage} style={style}>
      <Tappable
        aria-label={`${label}: ${displayText}`}
        onPress={openPicker}
        style={styles.target}
      >
        <AppText
          color={value ? colors.ink : colors.softInk}
          style={styles.value}
        >
          {displayText}
        </AppText>
        <Icon name="chevron-down" size={16} color={colors.softInk} />
      </Tappable>
      {isOpen && children(() => setOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    padding: spacing.sm,
  },
  value: { flex: 1, minWidth: 0 },
});
