import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Tag({ label, tone, icon }: Props): ReactNode {
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tone.fill }]}>
      {icon && <Icon name={icon} size={13} color={tone.text} />}
      <AppText variant="tag" color={tone.text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
});
