import { clamp } from '@/domain/layout';

import { element, escaped } from './markup';

/** On the page, in pixels: the origin is top left, and y runs down. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Shares of the font size. Text cannot be measured here, so the width of a letter is a generous mean. */
const LETTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.15;
const BASELINE = 0.92;

/** Smaller text is a smudge on paper. */
const SMALLEST_FONT = 4;

export function rectangle(style: string, { x, y, width, height }: Area, rx = 0): string {
  return element('rect', { class: style, x, y, width, height, rx });
}

export function path(style: string, steps: (string | number)[], more: Record<string, string | number> = {}): string {
  const d = steps.map((step) => (typeof step === 'number' ? step.toFixed(2) : step)).join(' ');
  return element('path', { class: style, d, ...more });
}

/** Its content is relative to `area`, and cut off at the edges. */
export function clipped({ x, y, width, height }: Area, ...content: string[]): string {
  return element('svg', { x, y, width, height }, ...content);
}

export function hatched(style: string, area: Area): string {
  const steps: (string | number)[] = [];
  for (let x = 0; x < area.width + area.height; x += 6) steps.push('M', x, 0, 'l', -area.height, area.height);
  return rectangle(style, area) + clipped(area, path(style, steps));
}

/** Every further size costs the browser a font of its own. */
function roundedFont(size: number): number {
  return Math.max(0.25, Math.floor(size * 4) / 4);
}

/** One line, centred on `x`, with its top at `y`. */
export function line(style: string, text: string, x: number, y: number, size: number): string {
  return element('text', { class: style, x, y: y + size * BASELINE, 'font-size': roundedFont(size) }, escaped(text));
}

export function tagSize(text: string, size: number): Pick<Area, 'width' | 'height'> {
  return { width: (text.length * LETTER_WIDTH + 0.6) * size, height: size * (LINE_HEIGHT + 0.2) };
}

/** Text on a plate, whose top left corner is given. */
export function tag(style: string, text: string, x: number, y: number, size: number, ink = 'light'): string {
  const { width, height } = tagSize(text, size);
  return rectangle(style, { x, y, width, height }, size / 4) + line(ink, text, x + width / 2, y + size / 10, size);
}

/** Null when a word is longer than a line. */
function wrapped(words: readonly string[], letters: number): string[] | null {
  const lines: string[] = [];
  for (const word of words) {
    if (word.length > letters) return null;
    const last = lines.length - 1;
    const joined = `${lines[last]} ${word}`;
    if (last >= 0 && joined.length <= letters) lines[last] = joined;
    else lines.push(word);
  }
  return lines;
}

interface Setting {
  lines: string[];
  size: number;
}

/** The whole text as large as fits; failing that, its start in the smallest font. */
function set(text: string, width: number, height: number, largest: number, mostCutLines: number): Setting {
  const words = text.trim().split(/\s+/);
  const lettersAt = (size: number): number => Math.floor(width / (size * LETTER_WIDTH));
  for (let size = largest; size >= SMALLEST_FONT; size -= 0.5) {
    const lines = wrapped(words, lettersAt(size));
    if (lines && lines.length * size * LINE_HEIGHT <= height) return { lines, size };
  }
  const letters = Math.max(1, lettersAt(SMALLEST_FONT));
  const room = letters < 4 ? 0 : clamp(Math.floor(height / (SMALLEST_FONT * LINE_HEIGHT)), 0, mostCutLines);
  // By code point, so that no emoji is cut in half.
  const lines = words.join(' ').match(new RegExp(`.{1,${letters}}`, 'gu')) ?? [];
  const kept = lines
    .slice(0, room)
    .map((part, at) => (at === room - 1 && lines.length > room ? part.replace(/.$/u, '…') : part));
  return { lines: kept, size: SMALLEST_FONT };
}

/** Draws in the middle of `area`, and reading upward when `turned`. */
function centred(area: Area, turned: boolean, ...content: string[]): string {
  const middle = `${(area.x + area.width / 2).toFixed(2)} ${(area.y + area.height / 2).toFixed(2)}`;
  return element('g', { transform: `translate(${middle})${turned ? ' rotate(-90)' : ''}` }, ...content);
}

interface ParagraphStyle {
  /** The style of a ground behind the text. */
  plate?: string;
  /** How much a text may cover when it cannot be shown whole. */
  mostCutLines?: number;
}

/** Wraps `text` within `area`, turned on its side where that reads much larger. Empty when there is no room. */
export function paragraph(
  style: string,
  text: string,
  area: Area,
  largest: number,
  { plate, mostCutLines = Infinity }: ParagraphStyle = {},
): string {
  const level = set(text, area.width - 1, area.height - 1, largest, mostCutLines);
  const upright = set(text, area.height - 1, area.width - 1, largest, mostCutLines);
  const turned = area.height > area.width && (upright.size > level.size * 1.3 || level.size === SMALLEST_FONT);
  const { lines, size } = turned ? upright : level;
  if (lines.length === 0) return '';
  const height = lines.length * size * LINE_HEIGHT;
  const width = Math.max(...lines.map(({ length }) => length)) * size * LETTER_WIDTH;
  return centred(
    area,
    turned,
    plate ? rectangle(plate, { x: -width / 2, y: -height / 2, width, height }, 1) : '',
    ...lines.map((part, at) => line(style, part, 0, at * size * LINE_HEIGHT - height / 2, size)),
  );
}

/** A code is never wrapped or cut: it runs along the longer side, as small as it must be. */
export function code(text: string, area: Area): string {
  const [short, long] = [Math.min(area.width, area.height), Math.max(area.width, area.height)];
  const size = Math.min(9, short * 0.8, long / ((text.length + 1) * LETTER_WIDTH));
  return centred(area, area.height > area.width, line('dark', text, 0, (-size * LINE_HEIGHT) / 2, size));
}
