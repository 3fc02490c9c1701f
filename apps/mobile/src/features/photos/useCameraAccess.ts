import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission once. If denied, rechecks when the app returns to the foreground. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({
    get: false,
    request: true,
  });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refreshPermission(),
    );
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  if (!permission) return 'asking';
  return isDenied ? 'denied' : 'granted';
}
