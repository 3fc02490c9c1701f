import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

type Props = { children: ReactNode };

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: Props): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        (pill) => pill && <View style={styles.half}>{pill}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
