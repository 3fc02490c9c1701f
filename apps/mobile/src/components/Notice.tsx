import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

type Props = {
  text: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
};

export function Notice({
  text,
  icon = 'alert-circle-outline',
  tone = tones.amber,
  onPress,
}: Props): ReactNode {
  const strip = (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: tone.fill }]}
    >
      <Icon name={icon} size={18} color={tone.text} />
      <AppText variant="label" color={tone.text} style={styles.text}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={tone.text} />}
    </Row>
  );
  return onPress ? (
    <Tappable aria-label={text} onPress={onPress}>
      {strip}
    </Tappable>
  ) : (
    strip
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  text: { flex: 1, minWidth: 0 },
});
