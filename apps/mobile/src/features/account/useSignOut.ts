import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  useConfirm,
  type ConfirmPrompt,
} from '../../components/ConfirmProvider';
import { useAccount, useSession } from '../../providers/AccountProvider';
import { useAction, type Action } from '../../providers/useAction';

export function buildDiscardUnsentPrompt(
  t: TFunction,
  count: number,
): ConfirmPrompt {
  return {
    title: t('account.discardUnsentTitle'),
    message: t('account.discardUnsentMessage', { count }),
    confirmLabel: t('common.discard'),
    destructive: true,
  };
}

/** Syncs first, and asks for confirmation before discarding unsent changes. */
export function useSignOut(): Action<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { manager } = useAccount();
  const session = useSession();

  return useAction(async () => {
    await session.store.syncNow();
    // A 401 during the sync has already ended the session and kept the outbox.
    if (manager.state.session !== session) return;

    const { pendingCount, failedCount } = session.store.sync.getStatus();
    const unsentCount = pendingCount + failedCount;
    const prompt = {
      ...buildDiscardUnsentPrompt(t, unsentCount),
      confirmLabel: t('settings.signOutAnyway'),
    };
    if (unsentCount === 0 || (await confirm(prompt)))
      await manager.signOut(session);
  });
}
