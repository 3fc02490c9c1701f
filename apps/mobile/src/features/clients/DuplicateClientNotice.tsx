import {
  toKanaKey,
  toNationalDigits,
  type Searchable,
} from '@tsuyanote/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLocalStore } from '../../providers/localStore';
import { getClientSearch } from '../search/getClientSearch';
import type { ClientFormState } from './useClientForm';

const MAX_LISTED_NAMES = 3;

const RULES = {
  kana: {
    toKey: (kana: string): string => toKanaKey(kana).toLowerCase(),
    message: 'client.sameReading',
  },
  phone: { toKey: toNationalDigits, message: 'client.samePhone' },
} as const;

function findDuplicates(
  clients: readonly Searchable[],
  field: keyof typeof RULES,
  text: string,
): Searchable[] {
  const { toKey } = RULES[field];
  const key = toKey(text);
  if (!key) return [];
  // The length check skips most conversions: half-width kana and spaces at most triple the length.
  const isSame = (other: string): boolean =>
    other.length <= 3 * key.length && toKey(other) === key;
  return getClientSearch(clients)
    .find(key)
    .map(({ client }) => client)
    .filter((client) => isSame(client[field]));
}

type Props = {
  control: ClientFormState['control'];
  field: keyof typeof RULES;
  exceptId: string;
};

/** Warns about existing clients with the same `field`. Never blocks the save. */
export function DuplicateClientNotice({
  control,
  field,
  exceptId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { view } = useLocalStore();
  const [clients] = useState(() => view.listClients());
  const text = useWatch({ control, name: field });
  const duplicates = useMemo(
    () =>
      findDuplicates(clients, field, text).filter(({ id }) => id !== exceptId),
    [clients, field, text, exceptId],
  );

  if (duplicates.length === 0) return null;
  const names = duplicates
    .slice(0, MAX_LISTED_NAMES)
    .map(({ name }) => name)
    .join(' / ');
  return (
    <Notice icon="people-outline" text={t(RULES[field].message, { names })} />
  );
}
