import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { Header } from './Header';
import { HeaderTitle } from './HeaderTitle';
import { goBack } from './goBack';

type Props = {
  /** A title for the default header with a back button, or a custom header element. */
  header: ReactNode;
  /** Set for a tall header, which would leave no space above the keyboard. */
  headerScrolls?: boolean;
  onBack?: () => void;
  /** Fixed to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Page({
  header,
  headerScrolls,
  onBack = goBack,
  footer,
  children,
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const headerElement =
    typeof header === 'string' ? (
      <Header>
        <HeaderTitle title={header} onBack={onBack} />
      </Header>
    ) : (
      header
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!headerScrolls && headerElement}
      <ScrollView keyboardShouldPersistTaps="handled">
        {headerScrolls && headerElement}
        <View style={[styles.content, !footer && { marginBottom: bottom }]}>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md, padding: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
});
