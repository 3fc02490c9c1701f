import {
  applyNameChange,
  getComposedReading,
  readingSchema,
  toKanaKey,
} from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { PillButton } from '../../components/PillButton';
import type { ClientFormState } from './useClientForm';

type Props = { form: ClientFormState };

/** The name and reading fields. Suggests the kana typed while composing the name. */
export function NameFields({
  form: { control, getValues, setValue },
}: Props): ReactNode {
  const { t } = useTranslation();
  const [segments, setSegments] = useState(() =>
    applyNameChange([], getValues('name')),
  );
  const [isNameEdited, setNameEdited] = useState(false);
  // An uncontrolled input shows a new value only after a remount.
  const [inputKey, setInputKey] = useState(0);
  const kana = useWatch({ control, name: 'kana' });
  const { data: suggestion } = readingSchema.safeParse(
    getComposedReading(segments),
  );

  const trackName = (name: string): void => {
    setSegments((previous) => applyNameChange(previous, name));
    setNameEdited(true);
  };
  const applySuggestion = (reading: string): void => {
    setValue('kana', reading, { shouldDirty: true, shouldValidate: true });
    setInputKey(inputKey + 1);
  };

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('client.name')}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={trackName}
      />
      <TextField
        key={inputKey}
        control={control}
        name="kana"
        label={t('client.kana')}
        hint={t('client.kanaHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {isNameEdited &&
        suggestion !== undefined &&
        toKanaKey(suggestion) !== toKanaKey(kana) && (
          <PillButton
            variant="outline"
            icon="arrow-up"
            label={t('client.useReading', { reading: suggestion })}
            onPress={() => applySuggestion(suggestion)}
          />
        )}
    </>
  );
}
