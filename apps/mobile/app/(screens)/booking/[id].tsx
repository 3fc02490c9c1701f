import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { BookingDetailScreen } from '../../../src/features/bookings/BookingDetailScreen';

export default function BookingDetailRoute(): ReactNode {
  return (
    <BookingDetailScreen
      {...useLocalSearchParams<ComponentProps<typeof BookingDetailScreen>>()}
    />
  );
}
