import { after, newId, stocked } from '@/__tests__/support/plans';
import {
  closeTo,
  extentOf,
  fitted,
  MAX_ZOOM,
  MIN_ZOOM,
  nearViewport,
  nextZoom,
  pannedByDrag,
  pointInPlan,
  revealing,
  zoomedAbout,
} from '@/domain/camera/view';
import { addSegment } from '@/domain/editing';
import { boxInPlan, findPosition, rightOf, topOf } from '@/domain/layout';
import { toLength } from '@/domain/rows';

const PHONE = { width: 390, height: 540 };

function shows(view, box) {
  const [from, to] = [pointInPlan(view, 0, PHONE.height), pointInPlan(view, PHONE.width, 0)];
  return from.x <= box.x && from.y <= box.y && to.x >= rightOf(box) && to.y >= topOf(box);
}

test('zooming keeps what is under the fingers in place', () => {
  const view = { x: 30, y: 480, zoom: 1 };
  expect(pointInPlan(zoomedAbout(view, 120, 300, 4), 120, 300)).toEqual(pointInPlan(view, 120, 300));
});

test('the buttons end at 25% and 400%, also from the overview', () => {
  expect([
    nextZoom(MAX_ZOOM, 1),
    nextZoom(MIN_ZOOM, -1),
    nextZoom(0.07, -1),
    nextZoom(0.07, 1),
    nextZoom(0.84, 1),
  ]).toEqual([null, null, null, MIN_ZOOM, 1]);
});

test('Fit shows a long aisle below 25%, and going to a position leaves that overview', () => {
  const shelf = stocked('10x1@100');
  const plan = after(shelf.plan, addSegment(shelf.plan, newId, { widthCm: 1800 }));
  const overview = fitted(extentOf(plan), PHONE);
  expect([overview.zoom < MIN_ZOOM, shows(overview, extentOf(plan))]).toEqual([true, true]);
  const place = findPosition(plan, shelf.a);
  const near = revealing(overview, place, PHONE);
  expect([near.zoom >= MIN_ZOOM, shows(near, boxInPlan(place))]).toEqual([true, true]);
  expect(revealing(near, place, PHONE)).toEqual(near);
});

test('Fit takes in what sticks out', () => {
  expect(extentOf(stocked('10x15@0').plan).width).toBe(toLength(150));
});

test('what is drawn in full always covers the screen', () => {
  for (let x = -1000; x < 200; x += 37) {
    const view = { x, y: 700 - x, zoom: 1.5 };
    const near = nearViewport(view, PHONE);
    const [from, to] = [pointInPlan(view, 0, PHONE.height), pointInPlan(view, PHONE.width, 0)];
    expect([near.x < from.x, near.y < from.y, rightOf(near) > to.x, topOf(near) > to.y]).toEqual([
      true,
      true,
      true,
      true,
    ]);
  }
});

describe('a drag near the edge of the screen', () => {
  // 1,200 × 600 points at this zoom.
  const extent = { x: 0, y: 0, width: toLength(400), height: toLength(200) };
  const view = { x: -300, y: 550, zoom: 1 };
  const middle = { x: 195, y: 270 };
  const panned = (at, ms, from = middle) => pannedByDrag(view, { at: { ...middle, ...at }, from }, ms, extent, PHONE);

  test('pans faster the nearer it comes, and not at all from further in', () => {
    expect([340, 370, 390, 500].map((x) => panned({ x }, 20).x)).toEqual([-300, -307, -314, -314]);
    expect(panned({ y: 0 }, 20)).toEqual({ ...view, y: 564 });
  });

  test('stops once that end of the planogram shows', () => {
    expect(panned({ x: 0, y: 0 }, 9999)).toEqual({ x: 30, y: 644, zoom: 1 });
    expect(panned({ x: 390, y: 540 }, 9999)).toEqual({ x: -840, y: 468, zoom: 1 });
  });

  test('does not pan while it leads away from the edge where it began', () => {
    expect(panned({ x: 20 }, 20, { ...middle, x: 5 })).toEqual(view);
  });
});

test('going close to the first product leaves no empty half of the screen at its left', () => {
  const { plan, a } = stocked('10x1@0');
  const place = findPosition(plan, a);
  const view = closeTo({ x: 0, y: 0, zoom: MIN_ZOOM }, place, extentOf(plan), PHONE);
  expect([view.zoom, view.x, shows(view, boxInPlan(place))]).toEqual([1, 30, true]);
});
