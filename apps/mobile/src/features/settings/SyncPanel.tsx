import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useSyncStatus } from '../../providers/SyncScheduler';
import { colors, sizes, spacing, tones } from '../../theme';

export function SyncPanel(): ReactNode {
  const { t } = useTranslation();
  const { pendingCount, failedCount } = useSyncStatus();

  return (
    <Panel style={styles.panel}>
      <Row spread>
        <AppText role="heading" variant="label">
          {t('sync.title')}
        </AppText>
        {pendingCount > 0 && (
          <Tag
            tone={tones.amber}
            icon="cloud-upload-outline"
            label={t('sync.waiting', { count: pendingCount })}
          />
        )}
        {pendingCount + failedCount === 0 && (
          <Tag tone={tones.green} icon="checkmark" label={t('sync.allSent')} />
        )}
      </Row>
      <Tappable onPress={() => router.navigate('/unsynced')}>
        <Row style={styles.link}>
          <AppText style={styles.label}>{t('sync.failed')}</AppText>
          <Tag
            tone={failedCount > 0 ? tones.red : tones.grey}
            label={String(failedCount)}
          />
          <Icon name="chevron-forward" size={16} color={colors.softInk} />
        </Row>
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.xs },
  link: { minHeight: sizes.touch },
  label: { flex: 1 },
});
