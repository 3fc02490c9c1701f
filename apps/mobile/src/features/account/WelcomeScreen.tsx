import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { BrandMark } from '../../components/BrandMark';
import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/FailureNotice';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { useLanguage } from '../../providers/LanguageProvider';
import { useAction } from '../../providers/useAction';
import { colors, spacing } from '../../theme';
import { SignInPanel } from './SignInPanel';
import { UnsentWorkPanel } from './UnsentWorkPanel';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale, selectLocale } = useLanguage();
  const otherLocale = locale === 'ja' ? 'en' : 'ja';
  const switchLanguage = useAction(() => selectLocale(otherLocale));

  const header = (
    <Header>
      <View style={styles.language}>
        <HeaderButton
          label={t(`language.${otherLocale}`)}
          onPress={switchLanguage.run}
        />
      </View>
      <View style={styles.brand}>
        <BrandMark />
        <AppText
          role="heading"
          variant="wordmark"
          color={colors.gold}
          allowFontScaling={false}
        >
          {t('brand.name')}
        </AppText>
        <AppText variant="small" color={colors.onWine} centered>
          {t('brand.tagline')}
        </AppText>
      </View>
    </Header>
  );

  return (
    <Page header={header} headerScrolls>
      <FailureNotice error={switchLanguage.error} />
      <UnsentWorkPanel />
      <SignInPanel />
      <PillButton
        variant="outline"
        label={t('account.signUp')}
        onPress={() => router.navigate('/sign-up')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  brand: { alignItems: 'center', paddingBottom: spacing.xl },
});
