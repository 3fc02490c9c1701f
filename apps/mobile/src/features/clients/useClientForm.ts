import { zodResolver } from '@hookform/resolvers/zod';
import {
  clientFieldsSchema,
  NO_BIRTHDAY,
  type ClientFields,
} from '@tsuyanote/shared';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getFieldForQuery } from '../search/getFieldForQuery';

export type ClientFormState = UseFormReturn<
  ClientFields,
  unknown,
  ClientFields
>;

/** Returns empty fields, with `query` prefilled in the field that it fits. */
export function createClientFields(query = ''): ClientFields {
  return {
    name: '',
    kana: '',
    phone: '',
    memo: '',
    ...NO_BIRTHDAY,
    [getFieldForQuery(query)]: query,
  };
}

export function useClientForm(defaultValues: ClientFields): ClientFormState {
  return useForm({ resolver: zodResolver(clientFieldsSchema), defaultValues });
}
