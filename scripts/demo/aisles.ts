import type { FixtureType } from '@/domain/rows';

import { RANGES, type Range } from './ranges';

/** One fixture. On a multi-row pegboard each range takes a row. */
export interface Tier {
  type: Exclude<FixtureType, 'sign' | 'obstruction'>;
  ranges: Range[];
  facingsHigh: number;
  /** Gets one facing more than fits. */
  overfull?: boolean;
}

export interface Bay {
  sign: string;
  /** From the top down. */
  tiers: Tier[];
  /** An obstruction takes the right end of the lowest tier. */
  obstructed?: boolean;
}

export interface Aisle {
  name: string;
  category: string;
  bays: Bay[];
}

function tier(type: Tier['type'], names: (keyof typeof RANGES)[], facingsHigh = 1): Tier {
  return { type, ranges: names.map((name) => RANGES[name]), facingsHigh };
}

const CEREAL: Bay = {
  sign: 'Cereal',
  tiers: [
    tier('shelf', ['oatBars']),
    tier('shelf', ['granola']),
    tier('shelf', ['hoops']),
    tier('shelf', ['flakes']),
    tier('shelf', ['flakes']),
  ],
};

const HOT_DRINKS: Bay = {
  sign: 'Coffee and tea',
  tiers: [
    tier('shelf', ['tea'], 2),
    tier('shelf', ['instant']),
    tier('shelf', ['beans']),
    tier('shelf', ['jam'], 2),
    tier('shelf', ['compote'], 2),
    tier('shelf', ['juice']),
  ],
};

const COLD_DRINKS: Bay = {
  sign: 'Cold drinks',
  tiers: [
    tier('shelf', ['sodaCans'], 2),
    tier('shelf', ['juice']),
    tier('shelf', ['cordial']),
    tier('shelf', ['sodaBottles']),
    tier('bin', ['sodaCans'], 2),
  ],
};

const SNACKS: Bay = {
  sign: 'Snacks',
  tiers: [
    tier('bar', ['nuts']),
    tier('bar', ['crisps']),
    tier('shelf', ['crackers']),
    tier('shelf', ['oatBars']),
    tier('chest', ['iceCream'], 4),
  ],
};

const CARE: Bay = {
  sign: 'Personal care',
  tiers: [
    tier('pegboard_multi', ['brushes', 'lipBalm', 'lipBalm']),
    tier('shelf', ['bodyButter'], 2),
    tier('shelf', ['shampoo']),
    tier('shelf', ['shampoo']),
    tier('bin', ['bodyButter'], 2),
  ],
};

const HOUSEHOLD: Bay = {
  sign: 'Household',
  tiers: [
    tier('pegboard_single', ['batteries']),
    tier('pegboard_multi', ['markers', 'batteries', 'markers']),
    tier('shelf', ['cleaner']),
    tier('shelf', ['detergent']),
  ],
};

/** Shows every fixture type, and the one overfull shelf. */
export const FRONT_OF_STORE: Aisle = {
  name: 'Front of store',
  category: 'Convenience',
  bays: [
    {
      sign: 'Breakfast',
      tiers: [
        tier('shelf', ['jam'], 2),
        tier('shelf', ['beans']),
        tier('shelf', ['hoops']),
        tier('shelf', ['flakes']),
        tier('bin', ['granola']),
      ],
    },
    {
      sign: 'Drinks and snacks',
      tiers: [
        tier('bar', ['crisps']),
        tier('shelf', ['sodaCans'], 2),
        tier('shelf', ['sodaBottles']),
        tier('chest', ['iceCream'], 4),
      ],
    },
    {
      sign: 'Everyday needs',
      obstructed: true,
      tiers: [
        tier('pegboard_single', ['batteries']),
        tier('pegboard_multi', ['brushes', 'markers']),
        { ...tier('shelf', ['shampoo']), overfull: true },
        tier('shelf', ['cleaner']),
        tier('shelf', ['juice']),
      ],
    },
  ],
};

export const BREAKFAST: Aisle = { name: 'Breakfast', category: 'Grocery', bays: [CEREAL, HOT_DRINKS] };

export const DRINKS_AND_SNACKS: Aisle = { name: 'Drinks and snacks', category: 'Impulse', bays: [COLD_DRINKS, SNACKS] };

function restocked(bay: Bay, tiers: Record<number, Tier>): Bay {
  return { ...bay, tiers: bay.tiers.map((old, at) => tiers[at] ?? old) };
}

/** What the head office has published in place of two aisles. */
export const NEW_LAYOUTS: Aisle[] = [
  {
    ...BREAKFAST,
    bays: [
      restocked(CEREAL, { 0: tier('shelf', ['granola']), 1: tier('shelf', ['oatBars']) }),
      restocked(HOT_DRINKS, { 4: tier('shelf', ['compote', 'tea'], 2) }),
    ],
  },
  { ...DRINKS_AND_SNACKS, bays: [restocked(COLD_DRINKS, { 2: tier('shelf', ['cordial', 'juice']) }), SNACKS] },
];

export const HOME_AND_CARE: Aisle = { name: 'Home and care', category: 'Non-food', bays: [CARE, HOUSEHOLD] };

export const LONG_AISLE: Aisle = {
  name: 'Centre aisle, spring reset',
  category: 'Grocery',
  bays: [CEREAL, HOT_DRINKS, COLD_DRINKS, SNACKS, CARE, HOUSEHOLD],
};
