import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackendError } from '../../api/BackendError';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { FailureNotice } from '../../components/FailureNotice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../components/ConfirmProvider';
import type { Entry } from '../../offline/store/Outbox';
import { useLocalStore } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';
import { FailedChangeContent } from './FailedChangeContent';

type Props = { entry: Entry };

export function FailedChangePanel({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { failedChanges } = useLocalStore();

  const retry = useAction(() => failedChanges.retryEntry(entry));
  const dismiss = useAction(async () => {
    const prompt = {
      title: t('sync.dismissTitle'),
      message: t('sync.dismissMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (entry.op === 'delete' || (await confirm(prompt)))
      await failedChanges.dismissEntry(entry);
  });

  return (
    <Panel>
      <AppText role="heading" variant="heading">
        {entry.op === 'put'
          ? t(`sync.put.${entry.type}`)
          : t(`sync.delete.${entry.type}`)}
      </AppText>
      <FailureNotice
        error={
          retry.error ??
          dismiss.error ??
          (entry.failure && new BackendError(entry.failure))
        }
      />
      <DetailRow label={t('booking.client')} value={entry.clientName ?? ''} />
      {entry.op === 'put' && <FailedChangeContent {...entry} />}
      <ButtonRow>
        <PillButton
          variant="outline"
          label={t('sync.dismiss')}
          onPress={dismiss.run}
        />
        {/* No Retry for `changed_since`: the user must review the newer row before deleting again. */}
        {entry.failure !== 'changed_since' && (
          <PillButton
            label={t(
              entry.failure === 'superseded'
                ? 'sync.useThisPhoto'
                : 'common.retry',
            )}
            onPress={retry.run}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}
