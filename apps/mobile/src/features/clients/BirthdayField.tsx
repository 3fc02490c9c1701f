import type { Birthday } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/form/PickerField';
import { describeFieldError } from '../../i18n/messages';
import { useFormats } from '../../i18n/useFormats';
import { BirthdayDialog } from './BirthdayDialog';
import type { ClientFormState } from './useClientForm';

const PARTS = ['birthYear', 'birthMonth', 'birthDay'] as const;

type Props = { form: ClientFormState };

export function BirthdayField({
  form: { control, setValue },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { errors } = useFormState({ control });
  const [birthYear, birthMonth, birthDay] = useWatch({ control, name: PARTS });
  const birthday = { birthYear, birthMonth, birthDay };

  const setBirthday = (selected: Birthday): void => {
    for (const part of PARTS)
      setValue(part, selected[part], {
        shouldDirty: true,
        shouldValidate: part === 'birthDay',
      });
  };

  return (
    <PickerField
      label={t('birthday.title')}
      value={formats.formatBirthday(birthday)}
      placeholder={t('birthday.unset')}
      errorMessage={describeFieldError(t, 'birthDay', errors.birthDay)}
    >
      {(close) => (
        <BirthdayDialog
          value={birthday}
          onSelect={setBirthday}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
