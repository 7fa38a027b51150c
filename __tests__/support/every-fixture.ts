import type { Fixture, PlanogramRows } from '@/domain/rows';

import { aFixture, aPlanogram, aPosition, aProduct, aSegment } from './rows';

/** Two segments with all eight fixture types. The lowest shelf is over by 10 cm. */
export function everyFixture(given: Parameters<typeof aPlanogram>[0] = {}): PlanogramRows {
  const planogram = aPlanogram({ widthCm: 240, ...given });
  const segments = [0, 1].map((index) => aSegment({ planogramId: planogram.id, index, xCm: index * 120 }));
  const rows: PlanogramRows = { planogram, segments, fixtures: [], positions: [], products: [] };

  function add(segment: number, fields: Partial<Fixture>, facings: number[] = []) {
    const fixture = aFixture({ segmentId: segments[segment]!.id, ...fields });
    rows.fixtures.push(fixture);
    for (const [at, facingsWide] of facings.entries()) {
      const product = aProduct({ name: `Crème fraîche ${rows.products.length + 1}` });
      const yCm = fixture.type.startsWith('pegboard') ? fixture.heightCm - 3 : 0;
      rows.products.push(product);
      rows.positions.push(
        aPosition({ fixtureId: fixture.id, productId: product.id, xCm: at * 33.02, yCm, facingsWide }),
      );
    }
  }

  add(0, { type: 'sign', xCm: 20, yCm: 163, widthCm: 80, heightCm: 15, text: 'Breakfast offers' });
  add(0, { type: 'bar', yCm: 152, heightCm: 2 }, [2, 1, 3]);
  add(0, { type: 'shelf', yCm: 95 }, [1, 3, 2]);
  add(0, { type: 'shelf', yCm: 62 }, [6, 4, 3]);
  add(0, { type: 'bin', yCm: 10, heightCm: 25 }, [3, 2]);
  add(1, { type: 'pegboard_single', yCm: 150, heightCm: 26, pegPitchCm: 2.54 }, [1, 2]);
  add(1, { type: 'pegboard_multi', yCm: 90, heightCm: 55, pegPitchCm: 2.54 }, [2, 1, 1]);
  add(1, { type: 'chest', yCm: 0, widthCm: 100, heightCm: 55 }, [3, 3]);
  add(1, { type: 'obstruction', xCm: 105, yCm: 0, widthCm: 15, heightCm: 85 });
  return rows;
}
