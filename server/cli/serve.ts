import type { Command } from 'commander';

import { createFirstManager } from '@/server/accounts/first-manager';
import { startHttpServer } from '@/server/http-server';
import { readSettings, type Settings } from '@/server/settings';
import { withStorage } from '@/server/storage/storage';

import { print } from './print';

function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

export async function serve(settings: Settings, webDir: string): Promise<void> {
  await withStorage(settings, async (storage) => {
    const server = await startHttpServer(storage, { ...settings, webDir });
    try {
      const stopped = stopSignal();
      const manager = await createFirstManager(storage);
      if (manager) {
        print('Created an empty workspace and its manager. The password is shown only now.');
        print(`  E-mail:   ${manager.email}\n  Password: ${manager.password}`);
      }
      print(`Serving ${server.servesWebApp ? 'the app and its API' : 'the API'} at ${server.url}`);
      await stopped;
    } finally {
      await server.close();
    }
  });
}

export function addServeCommand(program: Command, webDir: string): void {
  program
    .command('serve')
    .description('serve the API and the browser app')
    .action(() => serve(readSettings(), webDir));
}
