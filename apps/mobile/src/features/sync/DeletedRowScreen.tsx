import type { RowType } from '@tsuyanote/shared';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPanel } from '../../components/EmptyPanel';
import { goBack } from '../../components/goBack';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';

type Props = { row: RowType };

export function DeletedRowScreen({ row }: Props): ReactNode {
  const { t } = useTranslation();
  // After a local delete, the screen is already transitioning out.
  if (!useIsFocused()) return null;

  return (
    <Page header={t('brand.name')}>
      <EmptyPanel
        icon="trash-outline"
        title={t(`${row}.gone`)}
        message={t('sync.goneMessage')}
      >
        <PillButton
          variant="outline"
          label={t('common.close')}
          onPress={goBack}
        />
      </EmptyPanel>
    </Page>
  );
}
