import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { createElement } from 'react';
import type { AppStateStatus } from 'react-native';

import { appState } from './native-app-state';
import { requireOutsideJest } from './outside-jest';
import type * as ServerSupport from './server';

const { startTestServer, PASSWORD } = requireOutsideJest<typeof ServerSupport>('./server.ts');

configure({ asyncUtilTimeout: 30_000 });

/** Syncing and saving go on between a test's steps, as they do on a phone. */
const OUTSIDE_ACT = /not wrapped in act/;

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function goTo(path: string) {
  await act(async () => router.navigate(path as Href));
}

export function setAppState(state: AppStateStatus) {
  act(() => appState.changeTo(state));
}

/** Renders the real routes. Not through renderRouter, whose fake timers would stall the sync and React's scheduler. */
export function startApp() {
  render(createElement(ExpoRoot, { context: getMockContext('./app'), location: '/' }));
}

/** Nothing is measured here, so this gives its size to every view that waits for one. */
export function layOut(width = 390, height = 520) {
  const waiting = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  for (const view of waiting) {
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  }
}

/**
 * Call once in a test file, which is then one phone with an empty real server. A test fails if the console shows an
 * error or a warning.
 */
export function setUpPhone({ expectedOnConsole }: { expectedOnConsole?: RegExp } = {}) {
  const isProblem = (text: string) => !OUTSIDE_ACT.test(text) && !expectedOnConsole?.test(text);
  let server: ServerSupport.TestServer;
  let user: Awaited<ReturnType<typeof server.addUser>> | undefined;
  const consoleProblems: string[] = [];

  beforeAll(async () => {
    server = await startTestServer();
    process.env.EXPO_PUBLIC_API_URL = server.url;
    for (const level of ['error', 'warn'] as const) {
      jest.spyOn(console, level).mockImplementation((...parts) => void consoleProblems.push(format(...parts)));
    }
  });
  afterEach(() => expect(consoleProblems.splice(0).filter(isProblem)).toEqual([]));
  afterAll(async () => {
    await jest.requireActual('@/services/auth/app-session.service').appSession.signOut();
    await server.close();
  });

  return {
    password: PASSWORD,
    get server() {
      return server;
    },

    /** Starts the app. The first call adds a user and signs them in; seed the server before it. */
    async open(path?: string, given?: ServerSupport.TestUser) {
      startApp();
      if (!user) {
        user = await server.addUser(given);
        fireEvent.changeText(await screen.findByLabelText('E-mail'), user.email);
        fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
        await press('Sign in');
        await screen.findAllByText(/Synced/);
      }
      await screen.findAllByTestId('sync-badge');
      if (path) await goTo(path);
      return user;
    },
  };
}
