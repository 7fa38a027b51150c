import { randomUUID } from 'node:crypto';

import { ruleColours } from '@/constants/elevation';
import type { Plan } from '@/domain/layout';
import type { RowTables } from '@/domain/protocol/stamps';
import type { Credentials } from '@/domain/protocol/wire';
import { checkDigitFor, newRow, ROLES, type Actor, type Fields, type Product, type Role } from '@/domain/rows';
import { randomPassword } from '@/server/accounts/passwords';
import { addUser } from '@/server/accounts/team';
import { findOrCreateWorkspace } from '@/server/accounts/workspaces';
import { writeRows } from '@/server/storage/locked-clock';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

import { BREAKFAST, DRINKS_AND_SNACKS, FRONT_OF_STORE, HOME_AND_CARE, LONG_AISLE, type Aisle } from './aisles';
import { buildPlanogram, type Catalogue } from './build-planogram';
import { packShot } from './pack-shot';
import { withImage } from './product-image';
import { RANGES, type Range } from './ranges';

export type Login = Credentials & { role: Role };

const STORES: (Fields<'stores'> & { active: Aisle[]; drafts?: Aisle[] })[] = [
  {
    name: 'Harbour Street',
    code: 'HS-01',
    city: 'Portwillow',
    active: [FRONT_OF_STORE, BREAKFAST, DRINKS_AND_SNACKS, HOME_AND_CARE],
    drafts: [LONG_AISLE],
  },
  { name: 'Maple Cross', code: 'MC-07', city: 'Eastmere', active: [BREAKFAST, HOME_AND_CARE] },
  { name: 'Station Express', code: 'SE-12', city: 'Portwillow', active: [DRINKS_AND_SNACKS] },
];

const RULES: Fields<'highlightRules'>[] = [
  { name: 'Sunmeadow', field: 'brand', op: 'eq', value: 'Sunmeadow', colour: ruleColours.orange },
  { name: 'Cold drinks', field: 'category', op: 'eq', value: 'Cold drinks', colour: ruleColours.blue },
  { name: 'Single facings', field: 'facingsWide', op: 'lt', value: '2', colour: ruleColours.purple },
];

/** GS1 keeps codes that start with 2 for use inside a company, so none is a real product's. */
function madeUpCode(serial: number): string {
  const digits = String(200_481_500_000 + serial);
  return digits + checkDigitFor(digits);
}

function productOf({ brand, category, title, sizeCm }: Range, variant: string, serial: number): Product {
  const [widthCm, heightCm, depthCm] = sizeCm;
  const names = { upc: madeUpCode(serial), name: `${variant} ${title}`, brand, category };
  return newRow<'products'>(randomUUID(), { ...names, widthCm, heightCm, depthCm, imageUrl: null, sku: '' });
}

async function addProducts(workspace: WorkspaceStorage, manager: Actor): Promise<Catalogue> {
  const catalogue = new Map<Range, Product[]>();
  for (const [at, range] of Object.values(RANGES).entries()) {
    const variants = Object.entries(range.variants).map(([variant, colour], serial) => ({
      product: productOf(range, variant, at * 100 + serial),
      picture: packShot(range, variant, colour),
    }));
    // A file needs its product on the server first.
    await writeRows(workspace, { products: variants.map(({ product }) => product) }, manager.id);
    const products: Product[] = [];
    for (const { product, picture } of variants)
      products.push(await withImage(workspace, manager, product, await picture));
    await writeRows(workspace, { products }, manager.id);
    catalogue.set(range, products);
  }
  return catalogue;
}

function tablesOf({ planogram, rows }: Plan): RowTables {
  return {
    planograms: [planogram],
    segments: [...rows.segments.values()],
    fixtures: [...rows.fixtures.values()],
    positions: [...rows.positions.values()],
  };
}

async function addContents(workspace: WorkspaceStorage, manager: Actor): Promise<void> {
  const write = (tables: RowTables): Promise<unknown> => writeRows(workspace, tables, manager.id);
  const catalogue = await addProducts(workspace, manager);
  await write({ highlightRules: RULES.map((rule) => newRow<'highlightRules'>(randomUUID(), rule)) });
  for (const { active, drafts = [], ...fields } of STORES) {
    const storeId = randomUUID();
    await write({ stores: [newRow<'stores'>(storeId, fields)] });
    for (const aisle of [...drafts, ...active]) {
      const status = drafts.includes(aisle) ? 'draft' : 'active';
      await write(tablesOf(buildPlanogram(aisle, { storeId, status }, catalogue)));
    }
  }
}

/** Fills an empty database. Resolves with one login for each role. */
export async function seedDemo(storage: Storage): Promise<Login[]> {
  const workspace = await findOrCreateWorkspace(storage, 'Demo');
  const logins = ROLES.map((role) => ({ role, email: `${role}@example.com`, password: randomPassword() }));
  for (const login of logins) {
    const user = await addUser(workspace, login);
    if (user.role === 'manager') await addContents(workspace, user);
  }
  return logins;
}
