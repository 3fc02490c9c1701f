import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { ClientSearchView } from '../search/ClientSearchView';
import { SyncBanner } from '../sync/SyncBanner';

const openClient = (id: string): void => router.navigate(`/client/${id}`);
const addClient = (query?: string): void =>
  router.navigate({ pathname: '/client/edit', params: query ? { query } : {} });

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ClientSearchView
        title={t('tabs.clients')}
        onPick={openClient}
        onAdd={addClient}
      >
        <SyncBanner />
      </ClientSearchView>
      <AddButton label={t('client.add')} onPress={addClient} />
    </>
  );
}
