import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

type Props = {
  title: string;
  onClose: () => void;
  /** Defaults to a Close button. */
  actions?: ReactNode;
  children?: ReactNode;
};

/** Visible while mounted. Not animated, so that iOS can present a picker immediately afterwards. */
export function Dialog({
  title,
  onClose,
  actions,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + spacing.sm, paddingBottom: bottom + spacing.sm },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.card}>
          <AppText role="heading" variant="heading" centered>
            {title}
          </AppText>
          {children && (
            <ScrollView contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {actions ?? (
            <PillButton
              variant="outline"
              label={t('common.close')}
              onPress={onClose}
            />
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 350,
    maxHeight: '100%',
    gap: spacing.md,
    paddingVertical: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  body: { gap: spacing.sm },
});
