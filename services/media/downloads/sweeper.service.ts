import { subDays } from 'date-fns/subDays';

import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Sql } from '@/services/database/sql.types';
import { selectDeletedIds, selectOldFootageIds } from '@/services/media/uploads/uploads.queries';

import type { DeviceFiles } from './device-files.service';

/** For this long, a device can give a restored server its files back. */
const DAYS_KEPT = 30;

/** Frees copies that the server has deleted or has long held. An unsent file has no row, so it is never among them. */
export class Sweeper {
  /** Age is judged once per start, so that an old video that was just opened stays. */
  private readonly foundAtStart: string[];
  private isDue = true;

  constructor(
    private readonly database: LocalDatabase,
    private readonly files: DeviceFiles,
  ) {
    this.foundAtStart = files.ids();
  }

  markDue(): void {
    this.isDue = true;
  }

  async sweep(): Promise<void> {
    if (!this.isDue) return;
    this.isDue = false;
    const spare = await this.database.read(async (sql) => [
      ...(await selectDeletedIds(sql, this.files.ids())),
      ...(await this.oldIds(sql)),
    ]);
    for (const id of spare) await this.files.remove(id);
  }

  /** By the server's stamps, since the device's clock may be a year ahead. */
  private async oldIds(sql: Sql): Promise<string[]> {
    const { cursor } = this.database.journal.checkpoint;
    const ids = this.foundAtStart.splice(0);
    if (!cursor || ids.length === 0) return [];
    return selectOldFootageIds(sql, ids, subDays(new Date(cursor), DAYS_KEPT).toISOString());
  }
}
