import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPanel } from '../../components/EmptyPanel';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { useAccount } from '../../providers/AccountProvider';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAccount();
  const goToStart = (): void => router.replace(session ? '/' : '/welcome');

  return (
    <Page header={t('brand.name')} onBack={goToStart}>
      <EmptyPanel
        icon="compass-outline"
        title={t('errorScreen.notFound')}
        message={t('errorScreen.notFoundMessage')}
      >
        <PillButton label={t('errorScreen.home')} onPress={goToStart} />
      </EmptyPanel>
    </Page>
  );
}
