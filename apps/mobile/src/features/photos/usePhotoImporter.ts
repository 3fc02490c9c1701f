import { useEffect, useMemo } from 'react';

import { useLocalStore } from '../../providers/localStore';
import { useServices } from '../../providers/services';
import { PhotoImporter } from './PhotoImporter';

export function usePhotoImporter(): PhotoImporter {
  const { photos } = useLocalStore();
  const { deleteTempFile } = useServices();
  return useMemo(
    () => new PhotoImporter(photos, deleteTempFile),
    [photos, deleteTempFile],
  );
}

export function InterruptedPickRecovery(): null {
  const importer = usePhotoImporter();
  useEffect(() => {
    // On failure the slot is unchanged and the original is still in the library.
    importer.recoverInterruptedPick().catch(() => undefined);
  }, [importer]);
  return null;
}
