import { DURATION_MIN } from '@tsuyanote/shared';
import { setHours, setMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { createRange } from '../../components/createRange';
import { ChoiceGrid } from '../../components/form/ChoiceGrid';
import { PillButton } from '../../components/PillButton';
import { useFormats } from '../../i18n/useFormats';

type Props = {
  value: Date;
  onChange: (start: Date) => void;
  onClose: () => void;
};

export function StartTimeDialog({
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <Dialog
      title={`${t('booking.start')} ${formats.formatTime(value)}`}
      onClose={onClose}
      actions={<PillButton label={t('common.done')} onPress={onClose} />}
    >
      <ChoiceGrid
        label={t('booking.hour')}
        options={createRange(0, 23)}
        getLabel={formats.formatHour}
        columns={4}
        value={value.getHours()}
        onSelect={(hour) => onChange(setHours(value, hour))}
      />
      <ChoiceGrid
        label={t('booking.minute')}
        options={createRange(0, 59, DURATION_MIN.step)}
        getLabel={(minute) =>
          t('booking.minuteOf', { minute: String(minute).padStart(2, '0') })
        }
        columns={4}
        value={value.getMinutes()}
        onSelect={(minute) => onChange(setMinutes(value, minute))}
      />
    </Dialog>
  );
}
