import { toFullWidth } from '@tsuyanote/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyPanel } from '../../components/EmptyPanel';
import { PillButton } from '../../components/PillButton';
import { useStoreQuery } from '../../providers/localStore';
import { spacing } from '../../theme';
import { DeletedRowScreen } from '../sync/DeletedRowScreen';
import { ClientSummary } from './ClientSummary';
import { DeleteClientButton } from './DeleteClientButton';
import { HistoryRow } from './HistoryRow';

type Props = { id: string };

export function ClientDetailScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { client, history, pendingSync } = useStoreQuery(
    ['client', id],
    ({ view }) => ({
      client: view.getClient(id),
      history: view.listHistory(id),
      pendingSync: view.isPendingSync(id),
    }),
  );
  if (!client) return <DeletedRowScreen row="client" />;

  return (
    <>
      <DetailHeader
        overline={toFullWidth(client.kana)}
        title={client.name}
        onEdit={() =>
          router.navigate({ pathname: '/client/edit', params: { id } })
        }
      />
      <FlatList
        data={history}
        renderItem={({ item }) => <HistoryRow booking={item} />}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + spacing.gutter },
        ]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ClientSummary client={client} pendingSync={pendingSync} />
            <PillButton
              label={t('booking.new')}
              onPress={() =>
                router.navigate({
                  pathname: '/booking/edit',
                  params: { clientId: id },
                })
              }
            />
            <AppText role="heading" variant="heading">
              {t('client.history')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <EmptyPanel
            icon="images-outline"
            title={t('client.noHistory')}
            message={t('client.noHistoryMessage')}
          />
        }
        ListFooterComponent={<DeleteClientButton client={client} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter },
  header: { gap: spacing.md },
});
