import { LOCALES } from '@tsuyanote/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderTitle } from '../../components/HeaderTitle';
import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/FailureNotice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useConfirm } from '../../components/ConfirmProvider';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../providers/AccountProvider';
import { useLanguage } from '../../providers/LanguageProvider';
import { useAction } from '../../providers/useAction';
import { useSignOut } from '../account/useSignOut';
import { SyncBanner } from '../sync/SyncBanner';
import { SyncPanel } from './SyncPanel';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { email } = useSession();
  const { locale, selectLocale } = useLanguage();
  const chooseLanguage = useAction(selectLocale);
  const signOut = useSignOut();

  const beginDeletion = async (): Promise<void> => {
    const prompt = {
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('settings.deleteContinue'),
      destructive: true,
    };
    if (await confirm(prompt)) router.navigate('/delete-account');
  };

  const header = (
    <>
      <Header>
        <HeaderTitle title={t('tabs.settings')} />
      </Header>
      <SyncBanner />
    </>
  );

  return (
    <Page header={header}>
      <Panel>
        <AppText role="heading" variant="label">
          {t('language.title')}
        </AppText>
        <SegmentedControl
          variant="card"
          label={t('language.title')}
          options={LOCALES}
          getLabel={(option) => t(`language.${option}`)}
          value={locale}
          onChange={chooseLanguage.run}
        />
        <FailureNotice error={chooseLanguage.error} />
      </Panel>
      <SyncPanel />
      <Panel>
        <AppText role="heading" variant="label">
          {t('settings.account')}
        </AppText>
        <AppText selectable>{email}</AppText>
        <FailureNotice error={signOut.error} />
        <PillButton
          variant="outline"
          label={t('settings.signOut')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
      </Panel>
      <PillButton
        variant="dangerLink"
        label={t('settings.deleteAccount')}
        onPress={beginDeletion}
      />
    </Page>
  );
}
