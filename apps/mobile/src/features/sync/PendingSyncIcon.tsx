import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { tones } from '../../theme';

export function PendingSyncIcon(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('sync.unsent')}>
      <Icon name="cloud-upload-outline" size={14} color={tones.amber.text} />
    </View>
  );
}
