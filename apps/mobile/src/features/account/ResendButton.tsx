import { CODE_LIMITS } from '@tsuyanote/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { tones } from '../../theme';

type Props = { send: () => Promise<void> };

export function ResendButton({ send }: Props): ReactNode {
  const { t } = useTranslation();
  const { now } = useServices();
  const [sent, setSent] = useState(() => ({ at: now(), again: false }));
  const [time, setTime] = useState(now);

  // Reads the clock instead of counting ticks, because timers pause in the background.
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 1000);
    return () => clearInterval(timer);
  }, [now]);

  const resend = useAction(async () => {
    await send();
    setSent({ at: now(), again: true });
  });
  const seconds =
    CODE_LIMITS.secondsBetweenSends -
    Math.max(0, Math.floor((time - sent.at) / 1000));

  return (
    <>
      {sent.again && seconds > 0 && (
        <Notice
          tone={tones.green}
          icon="mail-outline"
          text={t('account.resent')}
        />
      )}
      <FailureNotice error={resend.error} />
      <PillButton
        variant="link"
        label={
          seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')
        }
        disabled={seconds > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </>
  );
}
