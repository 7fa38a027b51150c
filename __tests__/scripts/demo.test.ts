import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { httpClient } from '@/__tests__/support/server';
import { planWarnings } from '@/domain/analysis';
import { planOf } from '@/domain/layout';
import type { PulledTables } from '@/domain/protocol/wire';
import { dayOf, standingsOf } from '@/domain/publishing';
import { FIXTURE_TYPES, descriptorOf, TABLE_NAMES } from '@/domain/rows';
import { differencesOf } from '@/domain/visits';

const ROOT = join(__dirname, '../..');
const folder = mkdtempSync(join(tmpdir(), 'planogram-demo-'));

/** Runs `work` against the demo, started with settings that name other data. */
async function withDemo<T>(work: (url: string, printed: string) => Promise<T>) {
  const tsx = pathToFileURL(require.resolve('tsx')).href;
  const settings = { PORT: '0', DATA_DIR: join(folder, 'real-data'), DATABASE_URL: 'not an address' };
  const child = spawn(process.execPath, ['--import', tsx, join(ROOT, 'scripts/demo/main.ts')], {
    cwd: folder,
    env: { ...settings, TSX_TSCONFIG_PATH: join(ROOT, 'tsconfig.json') } as unknown as NodeJS.ProcessEnv,
  });
  const ended = once(child, 'close');
  let printed = '';
  try {
    const url = await new Promise<string>((resolve, reject) => {
      child.stderr.on('data', (chunk) => (printed += chunk));
      child.stdout.on('data', (chunk) => {
        const address = /(http\S+)\n/.exec((printed += chunk))?.[1];
        if (address) resolve(address);
      });
      void ended.then(() => reject(new Error(printed)));
    });
    return await work(url, printed);
  } finally {
    child.kill();
    await ended;
  }
}

async function signIn(url: string, [email, password]: string[]) {
  const { token, user } = await httpClient(url).login(email, password);
  return { ...httpClient(url, token), user };
}

function plansIn({ planograms, segments, fixtures, positions, products }: PulledTables) {
  return planograms.map((planogram) => {
    const own = segments.filter(({ planogramId }) => planogramId === planogram.id);
    const mounted = fixtures.filter(({ segmentId }) => own.some(({ id }) => id === segmentId));
    const placed = positions.filter(({ fixtureId, deleted }) => !deleted && mounted.some(({ id }) => id === fixtureId));
    return planOf({ planogram, segments: own, fixtures: mounted, positions: placed, products });
  });
}

afterAll(() => rmSync(folder, { recursive: true }));

test('the demo fills a folder of its own once, and keeps it', async () => {
  // As an interrupted first start leaves it.
  mkdirSync(join(folder, 'planogram-demo-data.unfinished'));
  writeFileSync(join(folder, 'planogram-demo-data.unfinished/planogram.db'), 'half written');

  const { logins, tables } = await withDemo(async (url, printed) => {
    const logins = [...printed.matchAll(/E-mail: +(\S+)\s+Password: (\S+)/g)].map((found) => found.slice(1));
    const clients = await Promise.all(logins.map((login) => signIn(url, login)));
    expect(clients.map(({ user }) => user.role)).toEqual(['manager', 'field']);
    expect(logins[0][1]).not.toBe(logins[1][1]);

    const { tables } = await clients[1].pull();
    for (const { imageUrl } of tables.products) {
      const reply = await clients[1].send(imageUrl!);
      expect([reply.status, (await reply.blob()).type]).toEqual([200, 'image/png']);
    }
    return { logins, tables };
  });

  for (const table of TABLE_NAMES.filter((name) => descriptorOf(name).since === 1)) {
    expect(tables[table].length).toBeGreaterThan(1);
    for (const row of tables[table]) expect(row).toMatchObject(descriptorOf(table).fields.parse(row));
  }
  expect(new Set(tables.fixtures.map(({ type }) => type))).toEqual(new Set(FIXTURE_TYPES));
  const warnings = plansIn(tables).flatMap(planWarnings);
  expect(warnings.map(({ code }) => code)).toEqual(['overflow']);

  const { publishedPlans: plans, assignments, visits, verdicts } = tables;
  const standings = standingsOf({ plans, assignments, visits, verdicts }, dayOf(new Date()));
  expect(standings.map(({ state }) => state).sort()).toEqual(['done', 'done', 'due', 'overdue']);
  expect(visits.map((visit) => differencesOf(visit)?.map(({ kind }) => kind))).toEqual([['facings', 'removed'], []]);
  expect(tables.attachments.filter(({ parentType }) => parentType === 'position')).toHaveLength(1);

  await withDemo(async (url, printed) => {
    expect(printed).not.toContain('Password');
    expect((await (await signIn(url, logins[0])).pull()).tables).toEqual(tables);
  });
  expect(readdirSync(folder)).toEqual(['planogram-demo-data']);
});
