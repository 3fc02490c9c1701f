import {
  validateBirthday,
  daysInBirthMonth,
  LEAP_YEAR,
  MINUTE_MS,
  NO_BIRTHDAY,
  type Birthday,
} from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { createRange } from '../../components/createRange';
import { ChoiceGrid } from '../../components/form/ChoiceGrid';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { ButtonRow } from '../../components/ButtonRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormats } from '../../i18n/useFormats';
import { useNow } from '../../providers/useNow';
import { sizes, spacing, tones } from '../../theme';
import { YearChoices } from './YearChoices';

const STEPS = ['month', 'day', 'year'] as const;

type Props = {
  value: Birthday;
  onSelect: (birthday: Birthday) => void;
  onClose: () => void;
};

export function BirthdayDialog({ value, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = new Date(useNow());
  const [draft, setDraft] = useState(value);
  const [step, setStep] = useState<(typeof STEPS)[number]>('month');
  const [isSubmitted, setSubmitted] = useState(false);

  const errorCode = validateBirthday(
    draft,
    today.getTime() - today.getTimezoneOffset() * MINUTE_MS,
  );
  const formatMonth = (month: number): string =>
    formats.formatMonthName(new Date(LEAP_YEAR, month - 1));
  const stepLabels = {
    month: draft.birthMonth && formatMonth(draft.birthMonth),
    day: draft.birthDay && t('birthday.dayOf', { day: draft.birthDay }),
    year: draft.birthYear && t('birthday.yearOf', { year: draft.birthYear }),
  };

  const createPartSetter =
    (part: keyof Birthday, nextStep: typeof step) =>
    (number: number | null): void => {
      setDraft({ ...draft, [part]: number });
      setStep(nextStep);
    };
  const submitBirthday = (birthday: Birthday): void => {
    onSelect(birthday);
    onClose();
  };

  const actions = (
    <>
      {isSubmitted && errorCode && (
        <Notice tone={tones.red} text={t(`validation.${errorCode}`)} />
      )}
      <ButtonRow>
        <PillButton
          variant="outline"
          label={t(value.birthMonth ? 'birthday.clear' : 'common.close')}
          onPress={() => submitBirthday(NO_BIRTHDAY)}
        />
        <PillButton
          label={t('common.done')}
          onPress={() =>
            errorCode ? setSubmitted(true) : submitBirthday(draft)
          }
        />
      </ButtonRow>
    </>
  );

  return (
    <Dialog title={t('birthday.title')} onClose={onClose} actions={actions}>
      <SegmentedControl
        variant="card"
        label={t('birthday.title')}
        options={STEPS}
        getLabel={(part) => stepLabels[part] || t(`birthday.${part}`)}
        value={step}
        onChange={setStep}
      />
      <View style={styles.choices}>
        {step === 'month' && (
          <ChoiceGrid
            label={t('birthday.month')}
            options={createRange(1, 12)}
            getLabel={formatMonth}
            columns={3}
            value={draft.birthMonth}
            onSelect={createPartSetter('birthMonth', 'day')}
          />
        )}
        {step === 'day' && (
          <ChoiceGrid
            label={t('birthday.day')}
            options={createRange(
              1,
              daysInBirthMonth(draft.birthMonth ?? 1, null),
            )}
            getLabel={String}
            columns={6}
            value={draft.birthDay}
            onSelect={createPartSetter('birthDay', 'year')}
          />
        )}
        {step === 'year' && (
          <YearChoices
            value={draft.birthYear}
            thisYear={today.getFullYear()}
            onSelect={createPartSetter('birthYear', 'year')}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { minHeight: 6 * sizes.touch, gap: spacing.sm },
});
