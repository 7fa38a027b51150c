import { subDays } from 'date-fns/subDays';

import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Sql } from '@/services/database/sql.types';
import { parentInName } from '@/services/media/file-names';
import type { Outbox } from '@/services/media/uploads/outbox.service';

import type { DeviceFiles } from './device-files.service';
import { selectDeletedIds, selectKnownIds, selectOldFootageIds } from './sweeper.queries';

/** For this long, a device can give a restored server its files back. */
const DAYS_KEPT = 30;

/** Frees copies that the server has deleted or has long held, and those of stores that have left the device. */
export class Sweeper {
  /** Age is judged once per start, so that an old video that was just opened stays. */
  private readonly foundAtStart: string[];
  /** The files that had a row at the last sweep, which shows that the server took them. */
  private hadRows = new Set<string>();
  private isDue = true;

  constructor(
    private readonly database: LocalDatabase,
    private readonly files: DeviceFiles,
    private readonly outbox: Outbox,
  ) {
    this.foundAtStart = files.ids();
  }

  markDue(): void {
    this.isDue = true;
  }

  /** Rows vanish in a restore too, and the files may then be the only copies. */
  forgetRows(): void {
    this.hadRows.clear();
  }

  async sweep(): Promise<void> {
    if (!this.isDue) return;
    this.isDue = false;
    const spare = await this.database.read(async (sql) => [
      ...(await selectDeletedIds(sql, this.files.ids())),
      ...(await this.oldIds(sql)),
      ...(await this.droppedIds(sql)),
    ]);
    for (const id of spare) await this.files.remove(id);
  }

  /** An original that never had a row may be unsent, and stays. A copy can be downloaded again. */
  private async droppedIds(sql: Sql): Promise<string[]> {
    const { database, files, outbox, hadRows } = this;
    const ids = files.ids();
    this.hadRows = new Set(await selectKnownIds(sql, ids));
    const isSettled = database.holdings.isSettled;
    const isSpare = (id: string): boolean => hadRows.has(id) || (isSettled && !parentInName(files.nameOf(id) ?? ''));
    return ids.filter((id) => !this.hadRows.has(id) && !outbox.get(id) && isSpare(id));
  }

  /** By the server's stamps, since the device's clock may be a year ahead. */
  private async oldIds(sql: Sql): Promise<string[]> {
    const { cursor } = this.database.journal.checkpoint;
    const ids = this.foundAtStart.splice(0);
    if (!cursor || ids.length === 0) return [];
    return selectOldFootageIds(sql, ids, subDays(new Date(cursor), DAYS_KEPT).toISOString());
  }
}
