import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useAccount } from '../../providers/AccountProvider';
import { SyncScheduler } from '../../providers/SyncScheduler';
import { DISPLAY_FONT } from '../../theme';
import { InterruptedPickRecovery } from '../photos/usePhotoImporter';
import { stackOptions } from './stackOptions';

export function SignInGate(): ReactNode {
  const isSignedIn = useAccount().session !== null;
  const [fontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT]: Fraunces_600SemiBold,
    ...Ionicons.font,
  });
  const isReady = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="light" />
      {isSignedIn && <SyncScheduler />}
      {isSignedIn && <InterruptedPickRecovery />}
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(screens)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
