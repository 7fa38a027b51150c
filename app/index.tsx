import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function Start(): ReactElement {
  return <Redirect href="/stores" />;
}
