import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Row';

type Props = { label: string; value: string };

export function DetailRow({ label, value }: Props): ReactNode {
  if (!value) return null;
  return (
    <Row gap={spacing.gutter} style={styles.row}>
      <AppText variant="small" color={colors.softInk}>
        {label}
      </AppText>
      <AppText variant="strong" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
