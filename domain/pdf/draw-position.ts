import { positionWarnings } from '@/domain/analysis';
import { faceShown, isPictureRotated } from '@/domain/drawing';

import { element } from './markup';
import { code, paragraph, rectangle, tag, tagSize, type Area } from './shapes';
import type { Entry, Job } from './types';

/** In pixels: smaller facings merge into one, which also bounds the size of the document. */
const SMALLEST_FACING = 3;
const BADGE_FONT = 10;
/** The most of a position's height that its badges take. */
const BADGE_SHARE = 0.24;

/** What a facing is drawn as: its picture, a grey box in place of a missing one, or a plain pack. */
type Look = 'picture' | 'missing' | 'pack';

/** `rotated` gives it a quarter turn to the left. */
export function embeddedImage(id: string, { x, y, width, height }: Area, rotated = false): string {
  const matrix = rotated ? [0, -height, width, 0, x, y + height] : [width, 0, 0, height, x, y];
  return element('use', { href: `#${id}`, transform: `matrix(${matrix.map((part) => +part.toFixed(2))})` });
}

function facingsOf({ position: { position } }: Entry, area: Area): Area[] {
  const drawable = (count: number, length: number): number => (length / count < SMALLEST_FACING ? 1 : count);
  const columns = drawable(position.facingsWide, area.width);
  const rows = drawable(position.facingsHigh, area.height);
  const [width, height] = [area.width / columns, area.height / rows];
  return Array.from({ length: columns * rows }, (_, at) => ({
    x: area.x + (at % columns) * width,
    y: area.y + Math.floor(at / columns) * height,
    width,
    height,
  }));
}

function lowerHalf(area: Area): Area {
  return { ...area, y: area.y + area.height / 2, height: area.height / 2 };
}

/** A larger part for the name and a smaller one for the UPC, both along the longer side. */
function nameAndCode(area: Area): [Area, Area] {
  if (area.height > area.width * 1.5) {
    const left = { ...area, width: area.width * 0.68 };
    return [left, { ...area, x: area.x + left.width, width: area.width - left.width }];
  }
  const upper = { ...area, height: area.height * 0.72 };
  return [upper, { ...area, y: area.y + upper.height, height: area.height - upper.height }];
}

interface Badges {
  markup: string;
  /** What they leave of the position. */
  rest: Area;
}

/** A row at the position's foot: its number and, in a reset pack, its facings across. */
function badges({ options }: Job, { number, position }: Entry, area: Area): Badges {
  const isPack = options.kind === 'pack';
  if (!isPack && !options.list) return { markup: '', rest: area };
  const [name, count] = [String(number), `×${position.position.facingsWide}`];
  const [left, right] = [tagSize(name, 1), isPack ? tagSize(count, 1).width : 0];
  const tallest = Math.max(area.height * BADGE_SHARE, Math.min(area.height, 7));
  const size = Math.min(BADGE_FONT, area.width / (left.width + right), tallest / left.height);
  const rest = { ...area, height: area.height - size * left.height };
  const y = area.y + rest.height;
  const facings = isPack ? tag('count', count, area.x + left.width * size, y, size, 'name') : '';
  return { markup: tag('badge', name, area.x, y, size) + facings, rest };
}

/** The name and, for a missing image, the UPC. */
function lettering({ options, texts }: Job, entry: Entry, area: Area, look: Look): string {
  const [pictured, imageMissing] = [look === 'picture', look === 'missing'];
  const face = faceShown(entry.position.position.orientation);
  const { name, upc } = entry.position.product;
  const [nameArea, codeArea] = imageMissing ? nameAndCode(area) : [pictured ? lowerHalf(area) : area, area];
  const style = { plate: 'plate', mostCutLines: pictured ? 1 : Infinity };
  const text = face === 'front' ? options.labels && name : texts.face(face, name);
  const label = text ? paragraph('dark', text, nameArea, 8, style) : '';
  return label + (imageMissing ? code(upc, label ? codeArea : area) : '');
}

function lookOf({ options, imageIds }: Job, { position: { position, product } }: Entry): Look {
  if (!options.images || faceShown(position.orientation) !== 'front') return 'pack';
  return imageIds.has(product.id) ? 'picture' : 'missing';
}

/** In two layers, so that a bin's wires can pass between them. */
export function drawPosition(job: Job, entry: Entry, area: Area): { packs: string; letters: string } {
  const { position, product } = entry.position;
  const look = lookOf(job, entry);
  const imageId = look === 'picture' && job.imageIds.get(product.id);
  const facings = facingsOf(entry, area).map((facing) =>
    imageId ? embeddedImage(imageId, facing, isPictureRotated(position.orientation)) : rectangle(look, facing),
  );
  const outline = rectangle(positionWarnings(entry.position).length > 0 ? 'flagged' : 'outline', area);
  const { markup, rest } = badges(job, entry, area);
  return { packs: facings.join('') + outline, letters: lettering(job, entry, rest, look) + markup };
}
