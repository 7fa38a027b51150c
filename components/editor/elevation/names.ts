import type { TFunction } from 'i18next';

import type { Face } from '@/domain/drawing';
import type { Stock } from '@/domain/layout';
import type { Fixture, Product } from '@/domain/rows';

/** What the drawn items are called, mostly by a screen reader. */
export interface Names {
  ofFixture: (fixture: Fixture) => string;
  ofStock: (stock: Stock) => string;
  /** The label of a pack that does not show its front. */
  ofFace: (face: Exclude<Face, 'front'>, product: Product) => string;
}

function remembered<Key>(make: (key: Key) => string): (key: Key) => string {
  const made = new Map<Key, string>();
  return (key) => {
    const text = made.get(key) ?? make(key);
    made.set(key, text);
    return text;
  };
}

/** Translates each text once, and not for each of thousands of items, which opens a planogram sooner. */
export function namesIn(t: TFunction): Names {
  const typeName = remembered((type: Fixture['type']) => t(`editor.fixtureTypes.${type}`));
  const facings = remembered((n: number) => t('editor.facingsSpoken', { n }));
  return {
    ofFixture: ({ text, type }) => text || typeName(type),
    ofFace: (face, { name }) => t(`layout.faces.${face}`, { name }),
    ofStock: ({ position, product }) => `${product.name}, ${facings(position.facingsWide)}`,
  };
}
