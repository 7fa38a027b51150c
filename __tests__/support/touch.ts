import type { Locator, Page } from 'playwright-core';

export interface Spot {
  x: number;
  y: number;
}

/** The element's box once it has stopped gliding. */
export async function restingBox(locator: Locator) {
  await locator.waitFor();
  return locator.evaluate(async (element) => {
    for (let still = 0, last = ''; still < 4;) {
      await new Promise(requestAnimationFrame);
      const now = JSON.stringify(element.getBoundingClientRect());
      still = now === last ? still + 1 : 0;
      last = now;
    }
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height };
  });
}

export async function centreOf(locator: Locator): Promise<Spot> {
  const { x, y, width, height } = await restingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, sent to Chromium as a screen would send them. */
export async function fingersOn(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  let touching: Spot[] = [];
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', spots: Spot[]) => {
    touching = spots;
    return cdp.send('Input.dispatchTouchEvent', { type, touchPoints: spots.map((spot, id) => ({ ...spot, id })) });
  };

  const fingers = {
    down: (...spots: Spot[]) => send('touchStart', spots),
    up: () => send('touchEnd', []),

    async moveTo(ends: Spot[], steps = 12) {
      const starts = touching;
      for (let step = 1; step <= steps; step++) {
        const part = step / steps;
        await send(
          'touchMove',
          ends.map((end, at) => {
            const { x, y } = starts[at] ?? end;
            return { x: x + (end.x - x) * part, y: y + (end.y - y) * part };
          }),
        );
      }
    },

    async drag(from: Spot, by: Spot) {
      await fingers.down(from);
      await fingers.moveTo([{ x: from.x + by.x, y: from.y + by.y }]);
      // Lifted in motion it would be a fling, and Chromium takes the next tap as the end of that.
      await page.waitForTimeout(150);
      await fingers.up();
    },

    /** Two fingers side by side about `centre`, from one distance apart to another. */
    async pinch(centre: Spot, from: number, to: number) {
      await fingers.down(...apart(centre, from));
      await fingers.moveTo(apart(centre, to), 24);
      await fingers.up();
    },
  };
  return fingers;
}

export function apart({ x, y }: Spot, distance: number): Spot[] {
  return [
    { x: x - distance / 2, y },
    { x: x + distance / 2, y },
  ];
}
