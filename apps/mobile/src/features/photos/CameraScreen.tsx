import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { goBack } from '../../components/goBack';
import { Tappable } from '../../components/Tappable';
import type { PhotoSlot } from '../../offline/edits/PhotoEditor';
import { useAction } from '../../providers/useAction';
import { colors, radius } from '../../theme';
import { MediaLayout } from './MediaLayout';
import { NoCameraScreen } from './NoCameraScreen';
import { PhotoFailure } from './PhotoFailure';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoImporter } from './usePhotoImporter';

export function CameraScreen({ bookingId, kind }: PhotoSlot): ReactNode {
  const { t } = useTranslation();
  const importer = usePhotoImporter();
  const access = useCameraAccess();
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<
    'starting' | 'ready' | 'broken'
  >('starting');
  const slot = { bookingId, kind };

  const capture = useAction(
    async () => {
      const picture = await camera.current
        ?.takePictureAsync()
        .catch(() => undefined);
      if (!picture) return setCameraState('broken');
      await importer.importImage(slot, picture.uri);
      goBack();
    },
    { once: true },
  );

  if (access === 'denied' || cameraState === 'broken')
    return <NoCameraScreen slot={slot} isDenied={access === 'denied'} />;

  const footer = (
    <>
      <PhotoFailure error={capture.error} />
      <Tappable
        aria-label={t('photo.shutter')}
        disabled={cameraState !== 'ready' || capture.busy}
        onPress={capture.run}
        style={styles.shutter}
      >
        {capture.busy && <ActivityIndicator color={colors.wine} aria-hidden />}
      </Tappable>
    </>
  );

  return (
    <MediaLayout title={t(`photo.${kind}`)} footer={footer}>
      {access === 'granted' && (
        <CameraView
          ref={camera}
          facing="back"
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('broken')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </MediaLayout>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.gold,
    backgroundColor: colors.card,
  },
});
