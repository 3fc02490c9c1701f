import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { PhotoScreen } from '../../src/features/photos/PhotoScreen';

export default function PhotoRoute(): ReactNode {
  return (
    <PhotoScreen
      {...useLocalSearchParams<ComponentProps<typeof PhotoScreen>>()}
    />
  );
}
