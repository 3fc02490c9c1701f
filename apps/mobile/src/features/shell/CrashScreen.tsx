import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderTitle } from '../../components/HeaderTitle';
import { EmptyPanel } from '../../components/EmptyPanel';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);

  return (
    <Page
      header={
        <Header>
          <HeaderTitle title={t('brand.name')} />
        </Header>
      }
    >
      <EmptyPanel
        icon="warning-outline"
        title={t('errorScreen.crashed')}
        message={t('errorScreen.crashedMessage')}
      >
        <PillButton label={t('common.retry')} onPress={retry} />
      </EmptyPanel>
    </Page>
  );
}
