import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { stackOptions } from '../../src/features/shell/stackOptions';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactNode {
  return <Stack screenOptions={stackOptions} />;
}
