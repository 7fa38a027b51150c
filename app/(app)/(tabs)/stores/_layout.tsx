import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function StoresLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
