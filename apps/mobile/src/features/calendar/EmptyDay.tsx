import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { colors, spacing } from '../../theme';

type Props = { onAdd: () => void };

/** Compact, so that the timeline below stays usable. */
export function EmptyDay({ onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel style={styles.panel}>
      <View style={styles.textBlock}>
        <AppText variant="strong">{t('calendar.empty')}</AppText>
        <AppText variant="small" color={colors.softInk}>
          {t('calendar.emptyMessage')}
        </AppText>
      </View>
      <PillButton
        variant="outline"
        icon="add"
        label={t('calendar.add')}
        onPress={onAdd}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingVertical: spacing.sm,
  },
  textBlock: { flex: 1 },
});
