import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { PhotoWithState } from '../../offline/view/ReadModel';
import { colors, radius, spacing, tones } from '../../theme';
import { PhotoImage } from './PhotoImage';

const BADGE_TONES = { pending: tones.amber, failed: tones.red };

type Props = { photo?: PhotoWithState; children?: ReactNode };

/** A square thumbnail with an upload badge. Without `photo`, renders `children`. */
export function PhotoTile({
  photo,
  children = <Icon name="image-outline" color={colors.softInk} />,
}: Props): ReactNode {
  const { t } = useTranslation();
  const state = photo?.uploadState ?? 'uploaded';

  return (
    <View style={styles.tile}>
      {photo ? (
        <PhotoImage key={photo.id} photo={photo} size="thumb" />
      ) : (
        children
      )}
      {state !== 'uploaded' && (
        <AppText
          variant="tag"
          color={BADGE_TONES[state].text}
          centered
          allowFontScaling={false}
          style={[styles.badge, { backgroundColor: BADGE_TONES[state].fill }]}
        >
          {t(`photo.${state}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  badge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
  },
});
