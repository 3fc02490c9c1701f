import { set } from 'date-fns';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateDialog } from '../../components/form/DateDialog';
import { PickerField } from '../../components/form/PickerField';
import { Row } from '../../components/Row';
import { describeDuration } from '../../i18n/messages';
import { useFormats } from '../../i18n/useFormats';
import type { BookingControl } from './bookingForm';
import { DurationDialog } from './DurationDialog';
import { StartTimeDialog } from './StartTimeDialog';

type Props = { control: BookingControl };

export function TimingFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field: startAt } = useController({ control, name: 'startAt' });
  const { field: duration } = useController({ control, name: 'durationMin' });

  const start = new Date(startAt.value);
  const setStart = (date: Date): void => startAt.onChange(date.toISOString());
  const moveToDay = (day: Date): void =>
    setStart(
      set(day, { hours: start.getHours(), minutes: start.getMinutes() }),
    );

  return (
    <>
      <PickerField label={t('booking.date')} value={formats.formatDate(start)}>
        {(close) => (
          <DateDialog value={start} onSelect={moveToDay} onClose={close} />
        )}
      </PickerField>
      <Row style={styles.pair}>
        <PickerField
          label={t('booking.start')}
          value={formats.formatTime(start)}
          style={styles.field}
        >
          {(close) => (
            <StartTimeDialog
              value={start}
              onChange={setStart}
              onClose={close}
            />
          )}
        </PickerField>
        <PickerField
          label={t('booking.duration')}
          value={describeDuration(t, duration.value)}
          style={styles.field}
        >
          {(close) => (
            <DurationDialog
              value={duration.value}
              onSelect={duration.onChange}
              onClose={close}
            />
          )}
        </PickerField>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
