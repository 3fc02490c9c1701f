import { CALENDAR_VIEWS, type CalendarView } from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { AppText } from '../../components/AppText';
import { DateDialog } from '../../components/form/DateDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormats } from '../../i18n/useFormats';
import { getWeekDays } from '../../i18n/week';
import { colors, sizes, spacing } from '../../theme';

type Props = {
  view: CalendarView;
  day: Date;
  today: Date;
  onView: (view: CalendarView) => void;
  onStep: (direction: number) => void;
  onGoTo: (day: Date) => void;
};

export function CalendarHeader({
  view,
  day,
  today,
  onView,
  onStep,
  onGoTo,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isPicking, setPicking] = useState(false);
  const title =
    view === 'day'
      ? formats.formatDate(day)
      : formats.formatWeek(getWeekDays(day), today);

  return (
    <Header>
      <Tappable
        aria-label={`${title} ${t('calendar.chooseDate')}`}
        onPress={() => setPicking(true)}
        style={styles.titleTarget}
      >
        <AppText variant="title" color={colors.onWine} style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.onWine} />
      </Tappable>
      <Row gap={0} spread>
        <SegmentedControl
          variant="header"
          label={t('calendar.view')}
          options={CALENDAR_VIEWS}
          getLabel={(option) => t(`calendar.${option}`)}
          value={view}
          onChange={onView}
        />
        <Row gap={0} style={styles.steps}>
          <IconButton
            icon="chevron-back"
            label={t(`calendar.previous.${view}`)}
            color={colors.onWine}
            onPress={() => onStep(-1)}
          />
          <HeaderButton
            label={t('calendar.today')}
            onPress={() => onGoTo(today)}
          />
          <IconButton
            icon="chevron-forward"
            label={t(`calendar.next.${view}`)}
            color={colors.onWine}
            onPress={() => onStep(1)}
          />
        </Row>
      </Row>
      {isPicking && (
        <DateDialog
          value={day}
          onSelect={onGoTo}
          onClose={() => setPicking(false)}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  titleTarget: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  steps: { marginRight: -spacing.sm },
});
