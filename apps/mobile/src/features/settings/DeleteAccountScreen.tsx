import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DELETION_STEPS } from '../../api/Backend';
import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/FailureNotice';
import { TextField } from '../../components/form/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useAccount, useSession } from '../../providers/AccountProvider';
import { useStoreQuery } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';
import { colors, tones } from '../../theme';

const confirmationSchema = z.object({
  word: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^DELETE$/i, 'not_delete'),
});

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { manager } = useAccount();
  const session = useSession();
  const completedSteps = useStoreQuery(
    ['deletionSteps'],
    ({ deletion }) => deletion.completedSteps,
  );
  const hasBegun = completedSteps.length > 0;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { word: '' },
  });
  const deletion = useAction(() => manager.deleteAccount(session), {
    once: true,
  });
  const submitForm = hasBegun
    ? deletion.run
    : handleSubmit(() => deletion.run());

  return (
    <Page header={t('settings.deleteAccount')}>
      <Panel>
        <AppText color={colors.softInk}>{t('settings.deleteMessage')}</AppText>
        {hasBegun ? (
          DELETION_STEPS.map((step) => (
            <Row key={step} spread>
              <AppText variant="strong">{t(`settings.step.${step}`)}</AppText>
              {completedSteps.includes(step) && (
                <Tag
                  tone={tones.grey}
                  icon="checkmark"
                  label={t('settings.stepDone')}
                />
              )}
            </Row>
          ))
        ) : (
          <TextField
            control={control}
            name="word"
            label={t('settings.typeDelete')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        )}
        <FailureNotice error={deletion.error} />
        <PillButton
          variant="danger"
          label={t(
            hasBegun ? 'settings.finishDeleting' : 'settings.deleteForGood',
          )}
          busy={deletion.busy}
          onPress={submitForm}
        />
      </Panel>
    </Page>
  );
}
