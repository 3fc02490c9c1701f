import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { stackOptions } from '../../src/features/shell/stackOptions';
import { WhileSignedIn } from '../../src/providers/AccountProvider';

export default function ScreensLayout(): ReactNode {
  return (
    <WhileSignedIn>
      <Stack screenOptions={stackOptions} />
    </WhileSignedIn>
  );
}
