import type { CalendarView } from '@tsuyanote/shared';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createRange } from '../../components/createRange';
import { useFormats } from '../../i18n/useFormats';
import { colors } from '../../theme';
import type { Hours } from './dayLayout';
import { toPixels, HOUR_GUTTER } from './scales';

type Props = Hours & { view: CalendarView };

export const HourGrid = memo(function HourGrid({
  view,
  first,
  last,
}: Props): ReactNode {
  const formats = useFormats();
  return createRange(first, last).map((hour) => (
    <View
      key={hour}
      aria-hidden
      style={[styles.rule, { top: toPixels((hour - first) * 60, view) }]}
    >
      <AppText
        variant="smallNumeral"
        color={colors.softInk}
        centered
        allowFontScaling={false}
        style={styles.label}
      >
        {formats.formatHour(hour)}
      </AppText>
    </View>
  ));
});

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    left: HOUR_GUTTER,
    right: 0,
    height: 1,
    backgroundColor: colors.rule,
  },
  label: {
    position: 'absolute',
    left: -HOUR_GUTTER,
    top: -8,
    width: HOUR_GUTTER,
  },
});
