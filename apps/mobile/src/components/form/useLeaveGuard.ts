import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, type ConfirmPrompt } from '../ConfirmProvider';

export function buildDiscardPrompt(t: TFunction): ConfirmPrompt {
  return {
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('common.discard'),
    destructive: true,
  };
}

/** Asks for confirmation before a dirty form is removed. Returns a function that disables the guard. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirm(buildDiscardPrompt(t))))
      navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
