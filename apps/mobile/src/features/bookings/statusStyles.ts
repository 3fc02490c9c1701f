import type { BookingStatus } from '@tsuyanote/shared';

import type { IconName } from '../../components/Icon';
import { tones, type Tone } from '../../theme';

export const STATUS_STYLES: Record<
  BookingStatus,
  { tone: Tone; icon: IconName }
> = {
  booked: { tone: tones.rose, icon: 'time-outline' },
  completed: { tone: tones.green, icon: 'checkmark-circle-outline' },
  cancelled: { tone: tones.grey, icon: 'close-circle-outline' },
  no_show: { tone: tones.amber, icon: 'warning-outline' },
};
