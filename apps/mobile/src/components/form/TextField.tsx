import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '../../i18n/messages';
import { FieldFrame } from './FieldFrame';
import {
  UncontrolledInput,
  type UncontrolledInputProps,
} from './UncontrolledInput';

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  UncontrolledInputProps & {
    label: string;
    hint?: string;
    trailing?: ReactNode;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  trailing,
  onChangeText,
  ...input
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      focused={focused}
      errorMessage={describeFieldError(t, name, fieldState.error)}
    >
      <UncontrolledInput
        {...input}
        ref={ref}
        aria-label={label}
        defaultValue={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {trailing}
    </FieldFrame>
  );
}
