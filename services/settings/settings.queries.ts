import { SETTINGS_ID } from '@/domain/rows';
import type { Units } from '@/domain/units';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';

export async function selectUnits(sql: Sql): Promise<Units> {
  return (await findRow(sql, 'settings', SETTINGS_ID))?.units ?? 'cm';
}
