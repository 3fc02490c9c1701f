import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { BookingEditScreen } from '../../../src/features/bookings/BookingEditScreen';

export default function BookingEditRoute(): ReactNode {
  return (
    <BookingEditScreen
      {...useLocalSearchParams<ComponentProps<typeof BookingEditScreen>>()}
    />
  );
}
