import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { useConfirmDialog } from '../ConfirmProvider';
import { buildDiscardPrompt } from './useLeaveGuard';

type Props = {
  title: string;
  hasChanges?: boolean;
  onClose: () => void;
  children: (requestClose: () => void) => ReactNode;
};

/** A full-screen modal. The form underneath stays mounted. */
export function FullScreenModal({
  title,
  hasChanges,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [confirm, dialog] = useConfirmDialog();
  const requestClose = async (): Promise<void> => {
    if (!hasChanges || (await confirm(buildDiscardPrompt(t)))) onClose();
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      {children(requestClose)}
      {dialog}
    </Modal>
  );
}
