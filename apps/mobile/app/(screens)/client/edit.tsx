import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { ClientEditScreen } from '../../../src/features/clients/ClientEditScreen';

export default function ClientEditRoute(): ReactNode {
  return (
    <ClientEditScreen
      {...useLocalSearchParams<ComponentProps<typeof ClientEditScreen>>()}
    />
  );
}
