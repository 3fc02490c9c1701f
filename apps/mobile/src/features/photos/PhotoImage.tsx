import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '@tsuyanote/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { PhotoWithState } from '../../offline/view/ReadModel';
import { useLocalStore } from '../../providers/localStore';
import { colors, spacing } from '../../theme';

const RETRY_MS = 15_000;

type Props = { photo: PhotoWithState; size: PhotoSize };

/** Fills its parent. Set `key` to `photo.id`. */
export function PhotoImage({ photo, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useLocalStore();
  const { data: uri, isError } = useQuery({
    // The local URI changes when the upload completes.
    queryKey: ['photo', photo.id, size, photo.uploadState === 'uploaded'],
    queryFn: () => photoStore.resolveUri(photo, size),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
  const isFull = size === 'full';
  const color = isFull ? colors.onWine : colors.softInk;

  if (uri) {
    // `PhotoStore` is the only image cache, so sign-out has one cache to clear.
    return (
      <Image
        source={uri}
        cachePolicy="none"
        contentFit={isFull ? 'contain' : 'cover'}
        accessibilityLabel={t(`photo.${photo.kind}`)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View
      role="img"
      aria-label={t(isError ? 'photo.notHere' : 'photo.loading')}
      style={styles.absent}
    >
      {isError && <Icon name="cloud-offline-outline" color={color} />}
      {isFull &&
        (isError ? (
          <AppText color={color}>{t('photo.notHere')}</AppText>
        ) : (
          <ActivityIndicator color={color} aria-hidden />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  absent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
