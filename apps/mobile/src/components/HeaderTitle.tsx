import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

type Props = { title?: string; onBack?: () => void; children?: ReactNode };

/** The first row of a header. `children` are aligned right. */
export function HeaderTitle({ title, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0} spread style={styles.row}>
      {onBack && (
        <View style={styles.back}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            color={colors.onWine}
            onPress={onBack}
          />
        </View>
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant="title"
          color={colors.onWine}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  back: { marginLeft: -spacing.sm },
  title: { flex: 1 },
});
