import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { colors } from '../theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';
import { ButtonRow } from './ButtonRow';

export type ConfirmPrompt = {
  title: string;
  message: string;
  confirmLabel: string;
  denyLabel?: string;
  destructive?: boolean;
};

/** Resolves to true for `confirmLabel`, false for `denyLabel`, and null on dismissal. */
type Confirm = (prompt: ConfirmPrompt) => Promise<boolean | null>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm)
    throw new Error('useConfirm must be used within <ConfirmProvider>.');
  return confirm;
}

/** For use inside a Modal, because iOS presents only from the topmost one. */
export function useConfirmDialog(): [Confirm, ReactNode] {
  const { t } = useTranslation();
  const [active, setActive] = useState<
    ConfirmPrompt & { resolve: (result: boolean | null) => void }
  >();

  const confirm = useCallback<Confirm>((prompt) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setActive({ ...prompt, resolve }));
  }, []);

  const resolvePrompt = (value: boolean | null): void => {
    active?.resolve(value);
    setActive(undefined);
  };

  const dialog = active && (
    <Dialog
      title={active.title}
      onClose={() => resolvePrompt(null)}
      actions={
        <ButtonRow>
          <PillButton
            variant="outline"
            label={active.denyLabel ?? t('common.back')}
            onPress={() => resolvePrompt(active.denyLabel ? false : null)}
          />
          <PillButton
            variant={active.destructive ? 'danger' : 'solid'}
            label={active.confirmLabel}
            onPress={() => resolvePrompt(true)}
          />
        </ButtonRow>
      }
    >
      <AppText color={colors.softInk} centered>
        {active.message}
      </AppText>
    </Dialog>
  );
  return [confirm, dialog];
}

type Props = { children: ReactNode };

export function ConfirmProvider({ children }: Props): ReactNode {
  const [confirm, dialog] = useConfirmDialog();
  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog}
    </ConfirmContext>
  );
}
