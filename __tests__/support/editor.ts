import type { Page } from 'playwright-core';

import type { PlanogramRows } from '@/domain/rows';

import { badgeSays, eventually, type DeviceOptions, type setUpBrowser } from './browser';
import { aStore } from './rows';
import { fingersOn, restingBox } from './touch';

type App = ReturnType<typeof setUpBrowser>;

export async function seedPlanogram(app: App, { planogram, ...rest }: PlanogramRows) {
  await app.server.seed({ stores: [aStore({ id: planogram.storeId })], planograms: [planogram], ...rest });
}

export function editorOn(page: Page) {
  const position = (id: string) => page.getByTestId(`position-${id}`);
  const fixture = (id: string) => page.getByTestId(`fixture-${id}`);
  return {
    position,
    fixture,
    says: (testId: string, text: string) =>
      eventually(async () => expect(await page.getByTestId(testId).textContent()).toBe(text)),
    async selectPosition(id: string) {
      await position(id).tap();
      await page.getByTestId('facings-count').waitFor();
    },
    /** A position's drawn x and width in centimetres, measured against its 120 cm fixture. */
    async measure(positionId: string, fixtureId: string) {
      const shelf = await restingBox(fixture(fixtureId));
      const box = await restingBox(position(positionId));
      const cm = (points: number) => Math.round((points * 1200) / shelf.width) / 10 + 0;
      return { x: cm(box.x - shelf.x), width: cm(box.width) };
    },
  };
}

/** A new user's device, with the seeded planogram open in the editor. */
export async function openEditor(app: App, planogramId: string, options: DeviceOptions = {}) {
  const device = await app.openDevice({ path: `/planograms/${planogramId}`, ...options });
  await device.page.getByTestId('canvas').waitFor();
  await badgeSays(device.page, 'Synced');
  return { ...device, ...editorOn(device.page), fingers: await fingersOn(device.page) };
}

export async function seedAndOpen(app: App, rows: PlanogramRows, options?: DeviceOptions) {
  await seedPlanogram(app, rows);
  return openEditor(app, rows.planogram.id, options);
}
