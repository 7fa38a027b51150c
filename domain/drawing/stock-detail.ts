import { clamp, rightOf, topOf, type Box, type FixtureLayout, type PositionLayout } from '@/domain/layout';

/** The box around neighbours that are drawn as one, relative to their fixture. */
export interface StockBlock extends Box {
  items: [PositionLayout, ...PositionLayout[]];
}

export interface StockDetail {
  blocks: StockBlock[];
  /** The positions that are drawn each by itself. */
  singles: readonly PositionLayout[];
  /** Whether those may show their packs, and not only their box. */
  showsPacks: boolean;
}

/** In points: the mean width of a fixture's positions, from which on they are drawn one by one, and with their packs. */
const LEAST_WIDTH = {
  usual: { single: 4, packs: 0 },
  /** Such a planogram can fill the whole screen with its smallest positions. */
  large: { single: 7, packs: 10 },
};

const MOST_BLOCKS = 4;
/** In points. */
const NARROWEST_BLOCK = 10;

function takeIn(block: StockBlock, item: PositionLayout): void {
  const [right, top] = [Math.max(rightOf(block), rightOf(item)), Math.max(topOf(block), topOf(item))];
  block.x = Math.min(block.x, item.x);
  block.y = Math.min(block.y, item.y);
  block.width = right - block.x;
  block.height = top - block.y;
  block.items.push(item);
}

/** One for each stretch of the fixture that holds any of `items`. */
function blocksOf(items: PositionLayout[], { width }: FixtureLayout, scale: number): StockBlock[] {
  const stretches = clamp(Math.floor((width * scale) / NARROWEST_BLOCK), 1, MOST_BLOCKS);
  const blocks = new Map<number, StockBlock>();
  for (const item of items) {
    const stretch = clamp(Math.floor(((item.x + item.width / 2) * stretches) / width), 0, stretches - 1);
    const block = blocks.get(stretch);
    if (block) takeIn(block, item);
    else blocks.set(stretch, { x: item.x, y: item.y, width: item.width, height: item.height, items: [item] });
  }
  return [...blocks.values()];
}

/** How much of a fixture's stock can be made out at `scale` points per step of a `Length`. */
export function stockDetail(layout: FixtureLayout, scale: number, size: keyof typeof LEAST_WIDTH): StockDetail {
  const { positions } = layout;
  const least = LEAST_WIDTH[size];
  if (positions.length <= MOST_BLOCKS) return { blocks: [], singles: positions, showsPacks: true };

  const meanWidth = (positions.reduce((sum, item) => sum + item.width, 0) * scale) / positions.length;
  if (meanWidth >= least.single) return { blocks: [], singles: positions, showsPacks: meanWidth >= least.packs };

  const isSingle = (item: PositionLayout): boolean => item.width * scale >= least.single;
  const small = positions.filter((item) => !isSingle(item));
  return { blocks: blocksOf(small, layout, scale), singles: positions.filter(isSingle), showsPacks: false };
}
