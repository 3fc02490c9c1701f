import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { colors, GRID_FONT_SCALE, spacing } from '../../theme';
import { STATUS_STYLES } from '../bookings/statusStyles';
import { PendingSyncIcon } from '../sync/PendingSyncIcon';
import type { Block } from './dayLayout';

// The duration whose height fits one line of text.
const DAY_LINE_MINUTES = 15;
const WEEK_LINE_MINUTES = 22;

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: GRID_FONT_SCALE };

// Uses a muted colour, because opacity would reduce the contrast below 4.5:1.
const getTextColor = ({ booking }: Block): string =>
  booking.status === 'cancelled' ? colors.softInk : colors.ink;

type Props = { block: Block; time: string };

/** Shows time, name and menu on separate lines, or on shared lines in a short block. */
export function DayBlockContent({ block, time }: Props): ReactNode {
  const { t } = useTranslation();
  const { booking, clientName, pendingSync, laneCount } = block;
  const { tone, icon } = STATUS_STYLES[booking.status];
  const lineCount = (block.to - block.from) / DAY_LINE_MINUTES;

  const name = (
    <AppText
      variant={lineCount > 3 ? 'strong' : 'label'}
      color={getTextColor(block)}
      {...oneLine}
      style={styles.shrinkable}
    >
      {clientName}
    </AppText>
  );
  const menu = (
    <AppText
      variant="caption"
      color={colors.softInk}
      {...oneLine}
      style={lineCount < 3 && styles.fill}
    >
      {booking.menu}
    </AppText>
  );

  return (
    <View style={[styles.day, lineCount > 4 && styles.padded]}>
      <Row gap={4}>
        <Icon name={icon} size={13} color={tone.text} />
        <AppText
          variant="tag"
          color={tone.text}
          {...oneLine}
          style={styles.time}
        >
          {time}
        </AppText>
        {lineCount >= 2 && laneCount <= 2 && (
          <AppText
            variant="tag"
            color={tone.text}
            {...oneLine}
            style={styles.shrinkable}
          >
            {t(`status.${booking.status}`)}
          </AppText>
        )}
        {pendingSync && <PendingSyncIcon />}
        {lineCount < 2 && (
          <>
            {name}
            {menu}
          </>
        )}
      </Row>
      {lineCount >= 2 &&
        (lineCount < 3 ? (
          <Row gap={spacing.xs}>
            {name}
            {menu}
          </Row>
        ) : (
          <>
            {name}
            {menu}
          </>
        ))}
    </View>
  );
}

/** Shows the surname and the status icon. */
export function WeekBlockContent({ block }: Props): ReactNode {
  const { tone, icon } = STATUS_STYLES[block.booking.status];
  const [surname] = block.clientName.split(/\s/);
  // One line is reserved for the icon.
  const nameLineCount =
    Math.floor((block.to - block.from) / WEEK_LINE_MINUTES) - 1;
  const showsName = nameLineCount > 0 || block.laneCount === 1;

  return (
    <View style={[styles.compact, nameLineCount < 1 && styles.inline]}>
      {showsName && (
        <AppText
          variant="tag"
          color={getTextColor(block)}
          numberOfLines={Math.max(1, nameLineCount)}
          ellipsizeMode="clip"
          allowFontScaling={false}
          style={styles.shrinkable}
        >
          {surname}
        </AppText>
      )}
      <Row gap={0} style={styles.icons}>
        <Icon name={icon} size={12} color={tone.text} />
        {block.pendingSync && <PendingSyncIcon />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs },
  padded: { paddingTop: spacing.xs },
  time: { flexShrink: 0 },
  shrinkable: { flexShrink: 1 },
  fill: { flex: 1 },
  compact: { paddingTop: 3, paddingLeft: 2 },
  inline: { flexDirection: 'row' },
  icons: { flexWrap: 'wrap' },
});
