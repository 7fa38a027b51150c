import { currentChangeSet, type ImportPlan, type ImportReport } from '@/domain/importing';
import { inTurn } from '@/domain/in-turn';
import { FileError, type Pace } from '@/domain/sheets';
import type { Workspace } from '@/services/workspace/workspace.service';

import { readerOf } from './workspace-reader.service';

type Device = Pick<Workspace, 'database' | 'engine'>;

async function save(device: Device, { steps, report }: ImportPlan, pace: Pace): Promise<ImportReport> {
  for (const [at, step] of steps.entries()) {
    await pace(at / steps.length);
    const changeSet = await currentChangeSet(step, readerOf(device));
    if (!changeSet) throw new FileError('changedMeanwhile');
    await device.database.commit(changeSet);
  }
  return report;
}

/**
 * Saves and queues what the preview showed. It stops rather than overwrite what a sync has brought since.
 * Imports take turns, since two at once could each add the same code.
 */
export function saveImport(device: Device, plan: ImportPlan, pace: Pace): Promise<ImportReport> {
  return inTurn(save, () => save(device, plan, pace));
}
