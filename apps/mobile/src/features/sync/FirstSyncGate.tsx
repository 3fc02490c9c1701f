import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { EmptyPanel } from '../../components/EmptyPanel';
import { PillButton } from '../../components/PillButton';
import { useLocalStore } from '../../providers/localStore';
import { useSyncStatus } from '../../providers/SyncScheduler';
import { colors, spacing } from '../../theme';

type Props = { children: ReactNode };

/** Shows progress until the first sync completes, because partial data would look like free slots. */
export function FirstSyncGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const { syncNow } = useLocalStore();
  const { firstSyncRowCount, errorKind } = useSyncStatus();
  if (firstSyncRowCount === null) return children;

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyPanel
        icon="cloud-download-outline"
        title={t('sync.first')}
        message={
          errorKind === 'connection'
            ? t('sync.firstOffline')
            : t('sync.firstMessage', { count: firstSyncRowCount })
        }
      >
        {errorKind ? (
          <PillButton
            variant="outline"
            label={t('common.retry')}
            onPress={syncNow}
          />
        ) : (
          <ActivityIndicator color={colors.wine} aria-label={t('sync.first')} />
        )}
      </EmptyPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.gutter } });
