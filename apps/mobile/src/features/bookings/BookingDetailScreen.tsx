import { PHOTO_KINDS, spanOf } from '@tsuyanote/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { MemoText } from '../../components/MemoText';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { useStoreQuery } from '../../providers/localStore';
import { colors, sizes, spacing } from '../../theme';
import { PhotoSlotView } from '../photos/PhotoSlotView';
import { DeletedRowScreen } from '../sync/DeletedRowScreen';
import { PendingSyncIcon } from '../sync/PendingSyncIcon';
import { BookingActions } from './BookingActions';
import { StatusTag } from './StatusTag';

type Props = { id: string };

export function BookingDetailScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { booking, client, pendingSync } = useStoreQuery(
    ['booking', id],
    ({ view }) => {
      const found = view.getBooking(id);
      return {
        booking: found,
        client: found && view.getClient(found.clientId),
        pendingSync: view.isPendingSync(id),
      };
    },
  );
  if (!booking || !client) return <DeletedRowScreen row="booking" />;

  const span = spanOf(booking);
  const openEditor = (): void =>
    router.navigate({ pathname: '/booking/edit', params: { id } });

  return (
    <Page
      header={
        <DetailHeader
          overline={formats.formatDate(span.start)}
          title={formats.formatTimeSpan(span)}
          onEdit={openEditor}
        />
      }
    >
      <Panel style={styles.details}>
        <Row>
          <Tappable
            role="link"
            onPress={() => router.navigate(`/client/${client.id}`)}
            style={styles.client}
          >
            <AppText
              variant="heading"
              color={colors.wine}
              numberOfLines={2}
              style={styles.name}
            >
              {client.name}
            </AppText>
            <Icon name="chevron-forward" size={16} />
          </Tappable>
          {pendingSync && <PendingSyncIcon />}
          <View role="status">
            <StatusTag status={booking.status} />
          </View>
        </Row>
        <MemoText text={client.memo} />
        <DetailRow label={t('booking.menu')} value={booking.menu} />
        <DetailRow
          label={t('booking.price')}
          value={formats.formatYen(booking.priceYen)}
        />
        {booking.note.trim() !== '' && (
          <View>
            <AppText variant="small" color={colors.softInk}>
              {t('booking.note')}
            </AppText>
            <AppText selectable>{booking.note}</AppText>
          </View>
        )}
      </Panel>
      <Panel style={styles.photos}>
        {PHOTO_KINDS.map((kind) => (
          <PhotoSlotView key={kind} bookingId={id} kind={kind} />
        ))}
      </Panel>
      <BookingActions booking={booking} />
    </Page>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  client: {
    flex: 1,
    minHeight: sizes.touch,
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  photos: { flexDirection: 'row', gap: spacing.sm },
});
