import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

export default {
  name: 'Planogram',
  slug: 'planogram',
  scheme: 'planogram',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { supportsTablet: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-secure-store'],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
