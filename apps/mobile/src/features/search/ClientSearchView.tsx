import { toKanaKey } from '@tsuyanote/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { HeaderTitle } from '../../components/HeaderTitle';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme';
import { FirstSyncGate } from '../sync/FirstSyncGate';
import { ClientList } from './ClientList';
import { EmptyResults } from './EmptyResults';
import { SearchBox } from './SearchBox';
import { useClientSearch } from './useClientSearch';

type Props = {
  title: string;
  onBack?: () => void;
  onPick: (clientId: string) => void;
  onAdd: (query: string) => void;
  /** Rendered between the header and the list. */
  children?: ReactNode;
};

/** The search box and result list, shared by the Clients tab and the booking form. */
export function ClientSearchView({
  title,
  onBack,
  onPick,
  onAdd,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const search = useClientSearch();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => search.find(query), [search, query]);

  return (
    <View style={styles.page}>
      <Header>
        <HeaderTitle title={title} onBack={onBack}>
          {matches.length > 0 && (
            <AppText variant="small" color={colors.onWine}>
              {t('search.count', { count: matches.length })}
            </AppText>
          )}
        </HeaderTitle>
        <SearchBox onChange={(text) => setQuery(toKanaKey(text) ? text : '')} />
      </Header>
      {children}
      <FirstSyncGate>
        {matches.length > 0 ? (
          <ClientList
            search={search}
            query={query}
            matches={matches}
            onPick={onPick}
          />
        ) : (
          <EmptyResults query={query.trim()} onAdd={onAdd} />
        )}
      </FirstSyncGate>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
