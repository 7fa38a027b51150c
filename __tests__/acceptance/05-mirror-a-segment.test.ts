import { button, eventually, setUpBrowser } from '../support/browser';
import { seedAndOpen } from '../support/editor';
import { stocked } from '../support/plans';

const app = setUpBrowser();

test('5. Mirror a segment', async () => {
  const { rows, segment, fixture, a } = stocked('10x3@0');
  const { page, ...editor } = await seedAndOpen(app, rows);
  await page.getByTestId(`segment-${segment.id}`).tap();

  await button(page, 'Mirror segment').tap();

  await eventually(async () => expect((await app.server.row('positions', a)).xCm).toBe(90));
  expect(await editor.measure(a, fixture.id)).toEqual({ x: 90, width: 30 });
});
