import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../theme';
import { Header } from './Header';
import { HeaderButton } from './HeaderButton';
import { HeaderTitle } from './HeaderTitle';
import { AppText } from './AppText';
import { goBack } from './goBack';

const LONG_TITLE_LENGTH = 24;

type Props = { overline: string; title: string; onEdit: () => void };

export function DetailHeader({ overline, title, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Header>
      <HeaderTitle onBack={goBack}>
        <HeaderButton label={t('common.edit')} onPress={onEdit} />
      </HeaderTitle>
      <View>
        <AppText variant="small" color={colors.gold} numberOfLines={2}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'strong' : 'title'}
          color={colors.onWine}
        >
          {title}
        </AppText>
      </View>
    </Header>
  );
}
