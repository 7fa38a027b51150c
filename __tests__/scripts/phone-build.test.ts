import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT } from '@/scripts/run';

const EXPO = join(ROOT, 'node_modules/expo/bin/cli');
const ENV = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
const FIREBASE_FILES = { 'GoogleService-Info.plist': plist.build({}), 'google-services.json': '{}' };

describe.each([
  ['without Firebase', {}],
  ['with Firebase', FIREBASE_FILES],
])('the generated projects %s', (_name, files) => {
  let folder: string;
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'planogram-prebuild-'));
    for (const source of ['app.config.ts', 'package.json', 'assets', 'scripts/firebase-files.js']) {
      cpSync(join(ROOT, source), join(folder, source), { recursive: true });
    }
    for (const [name, content] of Object.entries<string>(files)) writeFileSync(join(folder, name), content);
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
    execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install'], { cwd: folder, env: ENV, stdio: 'pipe' });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('iOS starts in a scene, explains each permission, may sync in the background and refuses cleartext', () => {
    const info = plist.parse(read('ios/Planogram/Info.plist'));
    expect(info).toMatchObject({
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        },
      },
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/barcodes.*shelves/),
      NSMicrophoneUsageDescription: expect.stringContaining('videos that you attach'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('to attach'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Dev Launcher'),
    });

    const delegate = read('ios/Planogram/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
    expect(delegate.includes('FirebaseApp.configure()')).toBe(files === FIREBASE_FILES);
  });

  test('Android asks for no more than it uses, hands Back to the app and refuses cleartext', async () => {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(folder, 'android/app/src/main/AndroidManifest.xml'),
    );
    const asked = manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest.application![0]!.$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    });
    expect(read('android/app/build.gradle').includes('firebase.crashlytics')).toBe(files === FIREBASE_FILES);
  });
});

test.each([
  ['ios', ''],
  ['android', 'http://planogram.example'],
])('a release bundle for %s fails with "%s" as its server', (platform, address) => {
  const folder = mkdtempSync(join(tmpdir(), 'planogram-bundle-'));
  const command = ['export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', join(folder, 'app.js')];
  const env = { ...ENV, NODE_ENV: 'production' as const, EXPO_PUBLIC_API_URL: address };
  expect(() => execFileSync(process.execPath, [EXPO, ...command], { cwd: ROOT, env, stdio: 'pipe' })).toThrow(
    /needs your server's https:\/\/ address/,
  );
  rmSync(folder, { recursive: true });
});
