import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useStoreQuery } from '../../providers/localStore';
import { useSyncStatus } from '../../providers/SyncScheduler';
import { spacing, tones } from '../../theme';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { errorKind, pendingCount, failedCount } = useSyncStatus();
  const deletionBegun = useStoreQuery(
    ['deletionBegun'],
    ({ deletion }) => deletion.completedSteps.length > 0,
  );
  const isDeleting = deletionBegun || errorKind === 'account_deleting';
  if (!errorKind && !isDeleting && failedCount === 0) return null;

  return (
    <View style={styles.banner}>
      {errorKind === 'connection' && (
        <Notice
          icon="cloud-offline-outline"
          text={
            pendingCount > 0
              ? t('sync.offlineWaiting', { count: pendingCount })
              : t('sync.offline')
          }
        />
      )}
      {errorKind === 'storage' && (
        <Notice tone={tones.red} text={t('sync.storageFull')} />
      )}
      {isDeleting && (
        <Notice
          tone={tones.red}
          text={t('sync.deleting')}
          onPress={() => router.navigate('/delete-account')}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone={tones.red}
          text={t('sync.failedBanner', { count: failedCount })}
          onPress={() => router.navigate('/unsynced')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
