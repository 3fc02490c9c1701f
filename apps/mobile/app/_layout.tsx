import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmProvider } from '../src/components/ConfirmProvider';
import { SignInGate } from '../src/features/shell/SignInGate';
import { AppProviders } from '../src/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '../src/features/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppProviders>
        <ConfirmProvider>
          <SignInGate />
        </ConfirmProvider>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
