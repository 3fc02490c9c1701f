import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../theme';
import type { Heading } from './listItems';

export function ListHeading({ heading }: Heading): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText
      role="heading"
      variant="label"
      color={colors.wine}
      style={styles.heading}
    >
      {heading === 'similar' || heading === 'phone'
        ? t(`search.${heading}`)
        : heading}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.inset,
  },
});
