import { PHOTO_KINDS, type Booking } from '@tsuyanote/shared';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { useStoreQuery } from '../../providers/localStore';
import { colors, spacing } from '../../theme';
import { StatusTag } from '../bookings/StatusTag';
import { PhotoTile } from '../photos/PhotoTile';
import { PendingSyncIcon } from '../sync/PendingSyncIcon';

const MAX_THUMBNAIL_WIDTH = 72;

type Props = { booking: Booking };

export const HistoryRow = memo(function HistoryRow({
  booking: { id, startAt, menu, status },
}: Props): ReactNode {
  const formats = useFormats();
  const width = Math.min(
    MAX_THUMBNAIL_WIDTH,
    Math.floor(useWindowDimensions().width / 6),
  );
  const { photos, pendingSync } = useStoreQuery(
    ['historyRow', id],
    ({ view }) => ({
      photos: PHOTO_KINDS.map((kind) => view.getPhoto(id, kind)),
      pendingSync: view.isPendingSync(id),
    }),
  );

  return (
    <Tappable onPress={() => router.navigate(`/booking/${id}`)}>
      <Panel style={styles.row}>
        <View style={styles.textBlock}>
          <AppText variant="label">
            {formats.formatDate(Date.parse(startAt))}
          </AppText>
          {menu !== '' && (
            <AppText variant="small" color={colors.softInk} numberOfLines={2}>
              {menu}
            </AppText>
          )}
          <Row gap={spacing.xs}>
            <StatusTag status={status} />
            {pendingSync && <PendingSyncIcon />}
          </Row>
        </View>
        {PHOTO_KINDS.map((kind, index) => (
          <View key={kind} style={{ width }}>
            <PhotoTile photo={photos[index]} />
          </View>
        ))}
      </Panel>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  textBlock: { flex: 1, gap: 2 },
});
