import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for a phone's camera, and looks again when the user comes back from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'refused' {
  const [access, setAccess] = useState<'asking' | 'granted' | 'refused'>('asking');
  useEffect(() => {
    const follow = (answer: Promise<PermissionResponse>): void =>
      void answer.then(
        ({ granted }) => setAccess(granted ? 'granted' : 'refused'),
        () => setAccess('refused'),
      );
    follow(Camera.requestCameraPermissionsAsync());
    // Only looks: the system's own question also makes the app active again, and would be asked without end.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow(Camera.getCameraPermissionsAsync());
    });
    return () => subscription.remove();
  }, []);
  return access;
}
