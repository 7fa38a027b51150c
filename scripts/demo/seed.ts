import { randomUUID } from 'node:crypto';

import { ruleColours } from '@/constants/elevation';
import type { Plan } from '@/domain/layout';
import type { RowTables } from '@/domain/protocol/stamps';
import type { Credentials } from '@/domain/protocol/wire';
import { checkDigitFor, newRow, type Actor, type Fields, type Product, type Role } from '@/domain/rows';
import { randomPassword } from '@/server/accounts/passwords';
import { addUser } from '@/server/accounts/team';
import { findOrCreateWorkspace } from '@/server/accounts/workspaces';
import { writeRows } from '@/server/storage/locked-clock';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

import {
  BREAKFAST,
  DRINKS_AND_SNACKS,
  FRONT_OF_STORE,
  HOME_AND_CARE,
  LONG_AISLE,
  NEW_LAYOUTS,
  type Aisle,
} from './aisles';
import { buildPlanogram, type Catalogue } from './build-planogram';
import { FieldWork } from './field-work';
import { packShot } from './pack-shot';
import { withImage } from './product-image';
import { RANGES, type Range } from './ranges';
import { addResets, STORE_CODES } from './resets';

export type Login = Credentials & { role: Role };

const NAMES: Record<Role, string> = { manager: 'Demo manager', field: 'Demo merchandiser' };

const STORES: (Fields<'stores'> & { active: Aisle[]; drafts?: Aisle[] })[] = [
  {
    name: 'Harbour Street',
    code: STORE_CODES.harbour,
    city: 'Portwillow',
    active: [FRONT_OF_STORE, BREAKFAST, DRINKS_AND_SNACKS, HOME_AND_CARE],
    drafts: [LONG_AISLE],
  },
  { name: 'Maple Cross', code: STORE_CODES.maple, city: 'Eastmere', active: [BREAKFAST, HOME_AND_CARE] },
  { name: 'Station Express', code: STORE_CODES.station, city: 'Portwillow', active: [DRINKS_AND_SNACKS] },
  { name: 'Head office', code: STORE_CODES.office, city: 'Eastmere', active: NEW_LAYOUTS },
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

/** The pictures are by product id. */
async function addProducts(
  workspace: WorkspaceStorage,
  manager: Actor,
): Promise<{ catalogue: Catalogue; pictures: Map<string, Buffer> }> {
  const pictures = new Map<string, Buffer>();
  const catalogue = new Map<Range, Product[]>();
  for (const [at, range] of Object.values(RANGES).entries()) {
    const variants = Object.entries(range.variants).map(([variant, colour], serial) => ({
      product: productOf(range, variant, at * 100 + serial),
      picture: packShot(range, variant, colour),
    }));
    // A file needs its product on the server first.
    await writeRows(workspace, { products: variants.map(({ product }) => product) }, manager.id);
    const products: Product[] = [];
    for (const { product, picture } of variants) {
      pictures.set(product.id, await picture);
      products.push(await withImage(workspace, manager, product, await picture));
    }
    await writeRows(workspace, { products }, manager.id);
    catalogue.set(range, products);
  }
  return { catalogue, pictures };
}

function tablesOf({ planogram, rows }: Plan): RowTables {
  return {
    planograms: [planogram],
    segments: [...rows.segments.values()],
    fixtures: [...rows.fixtures.values()],
    positions: [...rows.positions.values()],
  };
}

async function addContents(workspace: WorkspaceStorage, team: Record<Role, Actor>): Promise<void> {
  const { manager } = team;
  const write = (tables: RowTables): Promise<unknown> => writeRows(workspace, tables, manager.id);
  const { catalogue, pictures } = await addProducts(workspace, manager);
  const plans = new Map<string, Plan>();
  await write({ highlightRules: RULES.map((rule) => newRow<'highlightRules'>(randomUUID(), rule)) });
  for (const { active, drafts = [], ...fields } of STORES) {
    const storeId = randomUUID();
    await write({ stores: [newRow<'stores'>(storeId, fields)] });
    for (const aisle of [...drafts, ...active]) {
      const status = drafts.includes(aisle) ? 'draft' : 'active';
      const plan = buildPlanogram(aisle, { storeId, status }, catalogue);
      await write(tablesOf(plan));
      plans.set(`${fields.code} ${aisle.name}`, plan);
    }
  }
  await addResets(new FieldWork(workspace, team, pictures), (store, { name }) => {
    const plan = plans.get(`${STORE_CODES[store]} ${name}`);
    if (!plan) throw new Error(`The demo has no ${name} in that store.`);
    return plan;
  });
}

/** Fills an empty database. Resolves with one login for each role. */
export async function seedDemo(storage: Storage): Promise<Login[]> {
  const workspace = await findOrCreateWorkspace(storage, 'Demo');
  const logins: Login[] = [];
  const add = (role: Role): Promise<Actor> => {
    const login = { role, email: `${role}@example.com`, password: randomPassword() };
    logins.push(login);
    return addUser(workspace, { ...login, name: NAMES[role] });
  };
  await addContents(workspace, { manager: await add('manager'), field: await add('field') });
  return logins;
}
