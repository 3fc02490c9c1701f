import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { PillButton } from '../../components/PillButton';

type Props = {
  title: string;
  onCamera: () => void;
  onLibrary: () => void;
  onClose: () => void;
};

export function PhotoSourceDialog({
  title,
  onCamera,
  onLibrary,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <PillButton
          variant="link"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      <PillButton
        icon="camera-outline"
        label={t('photo.take')}
        onPress={onCamera}
      />
      <PillButton
        variant="outline"
        icon="images-outline"
        label={t('photo.choose')}
        onPress={onLibrary}
      />
    </Dialog>
  );
}
