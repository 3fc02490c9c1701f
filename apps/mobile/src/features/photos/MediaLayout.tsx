import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderTitle } from '../../components/HeaderTitle';
import { goBack } from '../../components/goBack';
import { colors, spacing } from '../../theme';

type Props = { title: string; footer: ReactNode; children: ReactNode };

/** The dark layout of the camera and the full-screen photo. */
export function MediaLayout({ title, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.bar}>
        <HeaderTitle title={title} onBack={goBack} />
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.bar}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.mediaBackground },
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
});
