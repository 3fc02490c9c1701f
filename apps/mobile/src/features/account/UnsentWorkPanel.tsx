import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useConfirm } from '../../components/ConfirmProvider';
import { useAccount } from '../../providers/AccountProvider';
import { useAction } from '../../providers/useAction';
import { buildDiscardUnsentPrompt } from './useSignOut';

export function UnsentWorkPanel(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { manager, unsentCount } = useAccount();
  const discard = useAction(async () => {
    if (await confirm(buildDiscardUnsentPrompt(t, unsentCount)))
      await manager.discardUnsent();
  });

  if (unsentCount === 0) return null;
  return (
    <Panel>
      <Notice
        icon="cloud-upload-outline"
        text={t('account.unsent', { count: unsentCount })}
      />
      <FailureNotice error={discard.error} />
      <PillButton
        variant="dangerLink"
        label={t('account.discardUnsent')}
        onPress={discard.run}
      />
    </Panel>
  );
}
