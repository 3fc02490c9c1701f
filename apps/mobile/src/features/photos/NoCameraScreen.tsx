import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPanel } from '../../components/EmptyPanel';
import { goBack } from '../../components/goBack';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import type { PhotoSlot } from '../../offline/edits/PhotoEditor';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { PhotoFailure } from './PhotoFailure';
import { usePhotoImporter } from './usePhotoImporter';

type Props = { slot: PhotoSlot; isDenied: boolean };

export function NoCameraScreen({ slot, isDenied }: Props): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const importer = usePhotoImporter();

  const libraryImport = useAction(async () => {
    const uri = await importer.pickImage(slot);
    if (!uri) return;
    await importer.importImage(slot, uri);
    goBack();
  });

  return (
    <Page header={t(`photo.${slot.kind}`)}>
      <EmptyPanel
        icon="camera-outline"
        title={t(isDenied ? 'photo.cameraOff' : 'photo.cameraBroken')}
        message={t(
          isDenied ? 'photo.cameraOffMessage' : 'photo.cameraBrokenMessage',
        )}
      >
        {isDenied && (
          <PillButton label={t('photo.openSettings')} onPress={openSettings} />
        )}
        <PillButton
          variant="outline"
          label={t('photo.choose')}
          busy={libraryImport.busy}
          onPress={libraryImport.run}
        />
        <PhotoFailure error={libraryImport.error} />
      </EmptyPanel>
    </Page>
  );
}
