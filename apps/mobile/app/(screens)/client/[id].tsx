import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { ClientDetailScreen } from '../../../src/features/clients/ClientDetailScreen';

export default function ClientDetailRoute(): ReactNode {
  return (
    <ClientDetailScreen
      {...useLocalSearchParams<ComponentProps<typeof ClientDetailScreen>>()}
    />
  );
}
