import { colours } from './theme';

/** The colours of the drawn planogram. */
export const elevation = {
  room: '#E9EEF5',
  panel: colours.card,
  upright: '#B6C2D2',
  steel: '#64748B',
  steelEdge: '#334155',
  steelShine: '#E2E8F0',
  board: '#F3EBDD',
  boardEdge: '#C9B693',
  pegHole: '#B9A47E',
  wire: '#94A3B8',
  binBack: '#F1F5F9',
  chestBack: '#E0F2FE',
  chestLid: '#BAE6FD',
  chestEdge: '#0369A1',
  sign: colours.brand.navy,
  obstruction: 'rgba(100, 116, 139, 0.3)',
  obstructionStripe: 'rgba(51, 65, 85, 0.45)',
  overflow: 'rgba(220, 38, 38, 0.3)',
  overflowStripe: 'rgba(185, 28, 28, 0.75)',
  overlapStripe: 'rgba(220, 38, 38, 0.4)',
  labelPlate: 'rgba(255, 255, 255, 0.8)',
  ghost: 'rgba(0, 91, 255, 0.16)',
} as const;

export interface PackColours {
  face: string;
  edge: string;
}

/** One per brand, so that blocks stand out. None is red, which means overflow. */
export const packColours: readonly PackColours[] = [
  { face: '#DBEAFE', edge: '#7FA8E8' },
  { face: '#D1F2EB', edge: '#5DB8A6' },
  { face: '#E7E0FB', edge: '#A391E0' },
  { face: '#FBF0C9', edge: '#D2B04C' },
  { face: '#DFF1D0', edge: '#8BBB66' },
  { face: '#D5F0FA', edge: '#62B3D1' },
  { face: '#F3E1F5', edge: '#C48CCB' },
  { face: '#ECE4DA', edge: '#B39F85' },
];

/** For what the active highlight rule leaves out. */
export const mutedPack: PackColours = { face: colours.fill, edge: colours.line.firm };

/** What a highlight rule can tint with. None is red, which means overflow. */
export const ruleColours = {
  orange: '#F97316',
  yellow: '#EAB308',
  green: '#16A34A',
  blue: '#2563EB',
  purple: '#9333EA',
  pink: '#EC4899',
} as const;
