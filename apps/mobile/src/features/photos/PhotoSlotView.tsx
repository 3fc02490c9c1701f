import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { useConfirm } from '../../components/ConfirmProvider';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import type { PhotoSlot } from '../../offline/edits/PhotoEditor';
import { useLocalStore, useStoreQuery } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';
import { colors, sizes, spacing } from '../../theme';
import { PhotoFailure } from './PhotoFailure';
import { PhotoSourceDialog } from './PhotoSourceDialog';
import { PhotoTile } from './PhotoTile';
import { usePhotoImporter } from './usePhotoImporter';

export function PhotoSlotView(slot: PhotoSlot): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const importer = usePhotoImporter();
  const { photos } = useLocalStore();
  const photo = useStoreQuery(['slot', slot], ({ view }) =>
    view.getPhoto(slot.bookingId, slot.kind),
  );
  const [isChoosing, setChoosing] = useState(false);
  const labelParams = { slot: t(`photo.${slot.kind}`) };

  const libraryImport = useAction(async () => {
    // Closes the dialog after the picker: iOS dismisses a picker whose presenter closes.
    const uri = await importer
      .pickImage(slot)
      .finally(() => setChoosing(false));
    if (uri) await importer.importImage(slot, uri);
  });
  const removal = useAction(async () => {
    const prompt = {
      title: t('photo.removeTitle'),
      message: t('photo.removeMessage'),
      confirmLabel: t('photo.remove'),
      destructive: true,
    };
    if (await confirm(prompt)) await photos.clearSlot(slot);
  });
  const retry = useAction((photoId: string) => photos.retryUpload(photoId));
  const openCamera = (): void => {
    setChoosing(false);
    router.navigate({ pathname: '/camera', params: slot });
  };

  return (
    <View style={styles.slot}>
      <AppText variant="label">{labelParams.slot}</AppText>
      <Tappable
        aria-label={t(photo ? 'photo.view' : 'photo.addTo', labelParams)}
        disabled={libraryImport.busy}
        onPress={() =>
          photo
            ? router.navigate({ pathname: '/photo', params: slot })
            : setChoosing(true)
        }
      >
        <PhotoTile photo={photo}>
          {libraryImport.busy ? (
            <ActivityIndicator color={colors.wine} aria-hidden />
          ) : (
            <Icon name="camera-outline" size={28} />
          )}
          <AppText variant="small" color={colors.wine} centered>
            {t(libraryImport.busy ? 'photo.saving' : 'photo.add')}
          </AppText>
        </PhotoTile>
      </Tappable>
      {photo?.uploadState === 'failed' && (
        <PillButton
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry.run(photo.id)}
        />
      )}
      <PhotoFailure
        error={libraryImport.error ?? removal.error ?? retry.error}
      />
      {photo && (
        <Row gap={0} style={styles.actions}>
          <Tappable
            aria-label={t('photo.replaceIn', labelParams)}
            onPress={() => setChoosing(true)}
            style={styles.action}
          >
            <AppText variant="label" color={colors.wine}>
              {t('photo.replace')}
            </AppText>
          </Tappable>
          <Tappable
            aria-label={t('photo.removeFrom', labelParams)}
            onPress={removal.run}
            style={styles.action}
          >
            <AppText variant="label" color={colors.danger}>
              {t('photo.remove')}
            </AppText>
          </Tappable>
        </Row>
      )}
      {isChoosing && (
        <PhotoSourceDialog
          title={labelParams.slot}
          onCamera={openCamera}
          onLibrary={libraryImport.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: spacing.xs },
  actions: {
    flexWrap: 'wrap',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  action: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
