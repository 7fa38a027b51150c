import { pegGridOf } from '@/domain/layout';
import type { Fixture } from '@/domain/rows';

import { clipped, hatched, paragraph, path, rectangle, type Area } from './shapes';
import type { PdfTexts } from './types';

/** In pixels: where holes are closer, only every second, third… one is drawn. */
const CLOSEST_HOLES = 4;

function pegboard(fixture: Fixture, area: Area, scale: number): string {
  const grid = pegGridOf(fixture);
  const pitch = grid.pitch * scale * Math.ceil(CLOSEST_HOLES / (grid.pitch * scale));
  const top = area.height - grid.top * scale;
  const rows: (string | number)[] = [];
  for (let y = top; y < (grid.singleRow ? top + 1 : area.height); y += pitch) rows.push('M', 0, y, 'H', area.width);
  // Dashes of no length with round ends are dots.
  const holes = path('holes', rows, { 'stroke-width': pitch / 4, 'stroke-dasharray': `0 ${pitch.toFixed(3)}` });
  const rail = grid.singleRow ? rectangle('rail', { ...area, height: Math.min(area.height, top + pitch) }) : '';
  return rectangle('board', area) + rail + clipped(area, holes);
}

function bar(area: Area): string {
  const bracket = {
    y: area.y - area.height * 0.6,
    width: Math.min(area.height, area.width),
    height: area.height * 2.2,
  };
  return (
    rectangle('bar', area, area.height / 2) +
    rectangle('bar', { ...bracket, x: area.x }) +
    rectangle('bar', { ...bracket, x: area.x + area.width - bracket.width })
  );
}

function basket({ x, y, width, height }: Area): string {
  const wires: (string | number)[] = [];
  for (let along = 5; along < width; along += 5) wires.push('M', x + along, y, 'v', height);
  return rectangle('bin', { x, y, width, height }) + path('wire', wires);
}

/** What stands behind the products. `scale` is in pixels per step of a `Length`. */
export function drawFixture(fixture: Fixture, area: Area, scale: number, texts: PdfTexts): string {
  const name = texts.fixtureType(fixture.type);
  switch (fixture.type) {
    case 'shelf':
      return rectangle('shelf', area);
    case 'bar':
      return bar(area);
    case 'pegboard_multi':
    case 'pegboard_single':
      return pegboard(fixture, area, scale);
    case 'bin':
      return basket(area);
    case 'chest':
      return rectangle('chest', area, 3) + rectangle('lid', { ...area, height: area.height / 12 }, 2);
    case 'sign':
      return rectangle('sign', area, 2) + paragraph('light', fixture.text || name, area, 18);
    case 'obstruction':
      return hatched('obstruction', area) + paragraph('dark', name, area, 9, { plate: 'plate' });
  }
}
