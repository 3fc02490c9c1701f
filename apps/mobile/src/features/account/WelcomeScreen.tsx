import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

// Below this window height, the mark would push the sign-up button off screen.
const MIN_HEIGHT_FOR_MARK = 700;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale, selectLocale } = useLanguage();
  const showsMark = useWindowDimensions().height >= MIN_HEIGHT_FOR_MARK;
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
      <View style={[styles.brand, showsMark && styles.padded]}>
        {showsMark && <BrandMark />}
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
  brand: { alignItems: 'center' },
  padded: { paddingBottom: spacing.xl },
});
