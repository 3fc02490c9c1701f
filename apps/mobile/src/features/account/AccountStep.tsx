import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/FailureNotice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import type { Action } from '../../providers/useAction';
import { colors } from '../../theme';

type Props = {
  title: string;
  message: string;
  submitLabel: string;
  action: Action<never>;
  onSubmit: () => void;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** One step of the sign-up or password reset flow. */
export function AccountStep({
  title,
  message,
  submitLabel,
  action,
  onSubmit,
  onBack,
  footer,
  children,
}: Props): ReactNode {
  return (
    <Page header={title} onBack={onBack}>
      <Panel>
        <AppText color={colors.softInk}>{message}</AppText>
        {children}
        <FailureNotice error={action.error} onRetry={onSubmit} />
        <PillButton label={submitLabel} busy={action.busy} onPress={onSubmit} />
      </Panel>
      {footer}
    </Page>
  );
}
