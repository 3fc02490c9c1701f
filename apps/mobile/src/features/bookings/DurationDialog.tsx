import { DURATION_MIN } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { createRange } from '../../components/createRange';
import { ChoiceGrid } from '../../components/form/ChoiceGrid';
import { describeDuration } from '../../i18n/messages';

const DURATIONS = createRange(
  DURATION_MIN.least,
  DURATION_MIN.most,
  DURATION_MIN.step,
);

type Props = {
  value: number;
  onSelect: (minutes: number) => void;
  onClose: () => void;
};

export function DurationDialog({ value, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('booking.duration')} onClose={onClose}>
      <ChoiceGrid
        label={t('booking.duration')}
        options={DURATIONS}
        getLabel={(minutes) => describeDuration(t, minutes)}
        columns={3}
        value={value}
        onSelect={(minutes) => {
          onSelect(minutes);
          onClose();
        }}
      />
    </Dialog>
  );
}
