import { PHOTO_KINDS, type Client } from '@tsuyanote/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { PillButton } from '../../components/PillButton';
import { useConfirm } from '../../components/ConfirmProvider';
import { useLocalStore } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';

type Props = { client: Client };

export function DeleteClientButton({ client }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { view, rows } = useLocalStore();

  const deletion = useAction(async () => {
    const bookings = view.listHistory(client.id);
    const photos = bookings.flatMap(({ id }) =>
      PHOTO_KINDS.filter((kind) => view.getPhoto(id, kind)),
    );
    const message = t('client.deleteMessage', {
      bookings: t('client.bookingCount', { count: bookings.length }),
      photos: t('client.photoCount', { count: photos.length }),
    });
    if (
      !(await confirm({
        title: t('client.deleteTitle'),
        message,
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await rows.deleteClient(client);
    router.dismissTo('/clients');
  });

  return (
    <>
      <FailureNotice error={deletion.error} />
      <PillButton
        variant="dangerLink"
        label={t('client.delete')}
        onPress={deletion.run}
      />
    </>
  );
}
