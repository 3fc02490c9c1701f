import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../components/goBack';
import { PillButton } from '../../components/PillButton';
import type { PhotoSlot } from '../../offline/edits/PhotoEditor';
import { useStoreQuery } from '../../providers/localStore';
import { DeletedRowScreen } from '../sync/DeletedRowScreen';
import { MediaLayout } from './MediaLayout';
import { PhotoImage } from './PhotoImage';

export function PhotoScreen({ bookingId, kind }: PhotoSlot): ReactNode {
  const { t } = useTranslation();
  const photo = useStoreQuery(['slot', { bookingId, kind }], ({ view }) =>
    view.getPhoto(bookingId, kind),
  );
  if (!photo) return <DeletedRowScreen row="photo" />;

  return (
    <MediaLayout
      title={t(`photo.${kind}`)}
      footer={<PillButton label={t('common.close')} onPress={goBack} />}
    >
      <PhotoImage key={photo.id} photo={photo} size="full" />
    </MediaLayout>
  );
}
