import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { CameraScreen } from '../../src/features/photos/CameraScreen';

export default function CameraRoute(): ReactNode {
  return (
    <CameraScreen
      {...useLocalSearchParams<ComponentProps<typeof CameraScreen>>()}
    />
  );
}
