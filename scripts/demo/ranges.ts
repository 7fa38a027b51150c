import type { PackShape } from './pack-shapes';

/** One made-up product line. Each of its variants is a product. */
export interface Range {
  brand: Brand;
  category: string;
  title: string;
  amount: string;
  shape: PackShape;
  /** Width, height and depth. */
  sizeCm: [number, number, number];
  /** The colour of each variant, by name. */
  variants: Record<string, string>;
}

export const BRAND_COLOURS = {
  Sunmeadow: '#B45309',
  Oatwick: '#365314',
  Brambleby: '#6B21A8',
  'Café Lunaire': '#3B2415',
  Fizzlow: '#1D4ED8',
  Crispello: '#9A3412',
  Frostine: '#0E7490',
  Voltique: '#111827',
  Dewleaf: '#047857',
  Tidyfox: '#1E3A8A',
} as const;

type Brand = keyof typeof BRAND_COLOURS;

const GRAINS = { Honey: '#FBBF24', Cocoa: '#A16207', Berry: '#EC7FB4', Almond: '#E9C99B', Apple: '#84CC16' };
const FRUITS = { Apricot: '#FB923C', Cherry: '#BE3455', Lemon: '#FDE047', Plum: '#8B5CF6', Lime: '#84CC16' };
const ROASTS = { Mild: '#E7C9A0', Classic: '#C08552', Dark: '#7C4A2D', Decaf: '#7DB9DE', Crema: '#F2B544' };
const LEAVES = { Mint: '#5EEAD4', Black: '#78716C', Green: '#86C95B', Chai: '#E8A14D', Rose: '#F9A8D4' };
const SODAS = { Cola: '#6B3A22', Orange: '#FB923C', Lime: '#A3E635', Grape: '#A78BFA', Tonic: '#A5E3F5' };
const SAVOURY = { Salted: '#60A5FA', Paprika: '#F97316', Cheese: '#FACC15', Onion: '#4ADE80', Pepper: '#A8A29E' };
const SCOOPS = { Vanilla: '#FDE9A9', Mocha: '#A47551', Mango: '#FDBA4D', Berry: '#F49AC1', Pistachio: '#B5D99C' };
const CELLS = { AA: '#FACC15', AAA: '#4ADE80', C: '#38BDF8', D: '#FB923C', '9V': '#C4B5FD' };
const SCENTS = { Aloe: '#86EFAC', Ocean: '#7DD3FC', Citrus: '#FDE047', Orchid: '#D8B4FE', Peach: '#FDBA9B' };
const INKS = { Blue: '#60A5FA', Green: '#4ADE80', Pink: '#F9A8D4', Yellow: '#FDE047', Violet: '#A78BFA' };

function line(
  brand: Brand,
  category: string,
  [title, amount]: [string, string],
  shape: PackShape,
  sizeCm: Range['sizeCm'],
  variants: Range['variants'],
): Range {
  return { brand, category, title, amount, shape, sizeCm, variants };
}

export const RANGES = {
  flakes: line('Sunmeadow', 'Cereal', ['Flakes', '500 g'], 'box', [19.8, 28, 7], GRAINS),
  hoops: line('Oatwick', 'Cereal', ['Hoops', '375 g'], 'box', [17, 25, 6], GRAINS),
  granola: line('Oatwick', 'Cereal', ['Granola', '450 g'], 'bag', [14.8, 22, 7], GRAINS),
  oatBars: line('Sunmeadow', 'Cereal', ['Bars', '6 × 25 g'], 'box', [13, 15, 4], GRAINS),
  jam: line('Brambleby', 'Spreads', ['Jam', '340 g'], 'jar', [7.9, 11, 7.9], FRUITS),
  compote: line('Sunmeadow', 'Spreads', ['Compote', '410 g'], 'can', [7.9, 10.5, 7.9], FRUITS),
  beans: line('Café Lunaire', 'Hot drinks', ['Beans', '500 g'], 'bag', [11.8, 21, 7], ROASTS),
  instant: line('Café Lunaire', 'Hot drinks', ['Instant', '200 g'], 'jar', [9.2, 17, 9.2], ROASTS),
  tea: line('Brambleby', 'Hot drinks', ['Tea', '40 bags'], 'box', [11.9, 9, 7], LEAVES),
  juice: line('Sunmeadow', 'Cold drinks', ['Juice', '1 l'], 'carton', [7.9, 22, 7.9], FRUITS),
  sodaBottles: line('Fizzlow', 'Cold drinks', ['Soda', '1.5 l'], 'bottle', [9.2, 31, 9.2], SODAS),
  sodaCans: line('Fizzlow', 'Cold drinks', ['Fizz', '330 ml'], 'can', [6.6, 11.5, 6.6], SODAS),
  cordial: line('Brambleby', 'Cold drinks', ['Cordial', '750 ml'], 'bottle', [7.9, 26, 7.9], FRUITS),
  crisps: line('Crispello', 'Snacks', ['Crisps', '175 g'], 'bag', [19.6, 26, 7], SAVOURY),
  nuts: line('Crispello', 'Snacks', ['Nuts', '150 g'], 'bag', [11.8, 17, 4], SAVOURY),
  crackers: line('Oatwick', 'Snacks', ['Crackers', '200 g'], 'box', [11.9, 19, 5], SAVOURY),
  iceCream: line('Frostine', 'Frozen', ['Ice cream', '500 ml'], 'tub', [11.8, 10, 11.8], SCOOPS),
  batteries: line('Voltique', 'Household', ['Batteries', 'Long life'], 'blister', [11, 15, 2], CELLS),
  markers: line('Tidyfox', 'Household', ['Markers', '3 pack'], 'blister', [11, 17.5, 2], INKS),
  detergent: line('Tidyfox', 'Household', ['Laundry', '2.4 kg'], 'box', [22, 27, 11], SCENTS),
  cleaner: line('Tidyfox', 'Household', ['Cleaner', '1 l'], 'bottle', [9.8, 27, 7], SCENTS),
  brushes: line('Dewleaf', 'Personal care', ['Brushes', '3 pack'], 'blister', [11, 20, 2], INKS),
  lipBalm: line('Dewleaf', 'Personal care', ['Lip balm', '3 pack'], 'blister', [11, 15, 2], FRUITS),
  shampoo: line('Dewleaf', 'Personal care', ['Shampoo', '400 ml'], 'bottle', [7.4, 21, 5], SCENTS),
  bodyButter: line('Dewleaf', 'Personal care', ['Body butter', '250 ml'], 'tub', [9.8, 8, 9.8], SCENTS),
} satisfies Record<string, Range>;
