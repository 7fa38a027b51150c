import type { ChangeSet } from '@/domain/editing';
import { inTurn } from '@/domain/in-turn';
import { dayOf } from '@/domain/publishing';
import { ATTACHMENT_PARENT_TABLES, type Attachment } from '@/domain/rows';
import {
  dropping,
  marking,
  newVisit,
  noting,
  starting,
  type FindingDraft,
  type Mark,
  type Subject,
} from '@/domain/visits';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { findRow } from '@/services/database/rows.queries';
import type { Sql } from '@/services/database/sql.types';
import { findPlanogramId } from '@/services/planograms/planogram-rows.queries';
import { findHeldAgainst } from '@/services/publishing/publishing.queries';

import { findOpenVisit, findSite, selectFindings, type Site } from './visits.queries';

type Work = (sql: Sql, visitId: string) => ChangeSet[] | Promise<ChangeSet[]>;

/** Commits what `work` gives for the user's open visit, together with a new check if there is none. */
function inVisit(database: LocalDatabase, site: Site, work: Work): Promise<void> {
  async function changeSets(sql: Sql): Promise<ChangeSet[]> {
    const open = await findOpenVisit(sql, database, site);
    if (open) return work(sql, open.id);
    const { storeId, planogramId = null } = site;
    const now = database.serverNow();
    const held = planogramId ? await findHeldAgainst(sql, planogramId, dayOf(now)) : null;
    const check = newVisit(database.newId(), now, {
      kind: 'check',
      storeId,
      planogramId,
      assignmentId: held?.assignment.id ?? null,
      // No screen could finish it later.
      finishedAt: planogramId ? null : now.toISOString(),
    });
    return [starting(check), ...(await work(sql, check.id))];
  }
  // Otherwise two quick taps could both find that no visit or mark exists.
  return inTurn(database, async () => database.commit(...(await database.read(changeSets))));
}

export function ensureVisit(database: LocalDatabase, site: Site): Promise<void> {
  return inVisit(database, site, () => []);
}

export function addFinding(database: LocalDatabase, site: Site, draft: FindingDraft): Promise<void> {
  return inVisit(database, site, (_, visitId) => [noting(visitId, draft, database.newId)]);
}

/** Null takes the mark back. */
export function setMark(database: LocalDatabase, site: Site, subject: Subject, mark: Mark | null): Promise<void> {
  return inVisit(database, site, async (sql, visitId) =>
    marking(visitId, await selectFindings(sql, visitId), subject, mark, database.newId),
  );
}

export function dropFinding(database: LocalDatabase, id: string): Promise<void> {
  return inTurn(database, async () => {
    const finding = await database.read((sql) => findRow(sql, 'findings', id));
    if (finding) await database.commit(dropping(finding));
  });
}

/** Makes a new file part of the visit that the user has open in its planogram, if they have one. */
export function noteFile(database: LocalDatabase, { id, fileName, parentType, parentId }: Attachment): Promise<void> {
  return inTurn(database, async () => {
    const open = await database.read(async (sql) => {
      const planogramId = await findPlanogramId(sql, ATTACHMENT_PARENT_TABLES[parentType], parentId);
      const site = planogramId ? await findSite(sql, planogramId) : null;
      return site && findOpenVisit(sql, database, site);
    });
    const positionId = parentType === 'position' ? parentId : null;
    if (open)
      await database.commit(noting(open.id, { kind: 'photo', positionId, name: fileName, text: id }, database.newId));
  });
}
