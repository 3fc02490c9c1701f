import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/useFormats';
import { getWeekDays } from '../../i18n/week';
import { colors } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

type Props = {
  month: { getTime(): number };
  addMonth: (count: number) => void;
};

export function MonthHeader({ month, addMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = new Date(month.getTime());

  return (
    <View>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous.month')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="strong">{formats.formatMonth(date)}</AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next.month')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0}>
        {getWeekDays(date).map((day) => (
          <AppText
            key={day.getDay()}
            variant="caption"
            color={colors.softInk}
            centered
            style={styles.weekday}
          >
            {formats.formatWeekday(day)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1 } });
