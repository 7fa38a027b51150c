// Stands for global.css. NativeWind leaves classes unstyled under Jest, so this does what its Metro plugin does.
import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import type * as Compiler from 'react-native-css-interop/dist/css-to-rn';

import 'react-native-css-interop/dist/runtime/components';

import { cssFile } from './native-styles';
import { requireOutsideJest } from './outside-jest';

const { cssToReactNativeRuntime } = requireOutsideJest<typeof Compiler>('react-native-css-interop/dist/css-to-rn');
const { cssToReactNativeRuntimeOptions } = requireOutsideJest<{ cssToReactNativeRuntimeOptions: object }>(
  'nativewind/dist/metro/common',
);

const css = readFileSync(cssFile(Platform.OS), 'utf8');
StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
