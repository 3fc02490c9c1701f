import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPanel } from '../../components/EmptyPanel';
import { goBack } from '../../components/goBack';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { useStoreQuery } from '../../providers/localStore';
import { FailedChangePanel } from './FailedChangePanel';

export function FailedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useStoreQuery(['failedChanges'], ({ failedChanges }) =>
    failedChanges.listEntries(),
  );

  return (
    <Page header={t('sync.failed')}>
      {entries.map((entry) => (
        <FailedChangePanel key={entry.sequence} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyPanel
          icon="cloud-done-outline"
          title={t('sync.noneFailed')}
          message={t('sync.noneFailedMessage')}
        >
          <PillButton
            variant="outline"
            label={t('common.close')}
            onPress={goBack}
          />
        </EmptyPanel>
      )}
    </Page>
  );
}
