import type { Sql } from '@/services/database/sql.types';
import type { Workspace } from '@/services/workspace/workspace.service';

/** How many live products a merge would remove. The search column ends with the `gtinKey`. */
export async function countTwins(sql: Sql): Promise<number> {
  const [found] = await sql.all<{ twins: number }>(
    'SELECT count(*) - count(DISTINCT substr(search, -14)) AS twins FROM products WHERE deleted = 0',
  );
  return found?.twins ?? 0;
}

/** Resolves to how many products went, once the device has the outcome. */
export async function mergeTwins({ http, engine }: Workspace): Promise<number> {
  await engine.sync();
  const { merged } = await http.request<{ merged: number }>({
    method: 'POST',
    path: '/catalogue/merge-twins',
    body: {},
    expects: (reply) => typeof reply.merged === 'number',
  });
  await engine.sync();
  return merged;
}
