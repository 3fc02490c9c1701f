import { countCodePoints } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../../components/AddButton';
import { EmptyPanel } from '../../components/EmptyPanel';
import { PillButton } from '../../components/PillButton';
import { spacing } from '../../theme';
import { getFieldForQuery } from './getFieldForQuery';

const MAX_LABEL_QUERY_LENGTH = 16;

type Props = { query: string; onAdd: (query: string) => void };

export function EmptyResults({ query, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const showsQueryInLabel =
    query &&
    getFieldForQuery(query) !== 'phone' &&
    countCodePoints(query) <= MAX_LABEL_QUERY_LENGTH;
  const addButton = (
    <PillButton
      variant={query ? 'outline' : 'solid'}
      label={
        showsQueryInLabel ? t('search.addQuery', { query }) : t('client.new')
      }
      onPress={() => onAdd(query)}
    />
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    >
      {query ? (
        <EmptyPanel
          icon="search-outline"
          title={t('search.noMatch')}
          message={t('search.noMatchMessage')}
        >
          {addButton}
        </EmptyPanel>
      ) : (
        <EmptyPanel
          icon="people-outline"
          title={t('search.none')}
          message={t('search.noneMessage')}
        >
          {addButton}
        </EmptyPanel>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingBottom: ADD_BUTTON_CLEARANCE },
});
