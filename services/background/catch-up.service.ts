import type { OutboxItem } from '@/services/media/media.types';
import type { Workspace } from '@/services/workspace/workspace.service';

/** Android ends a task after ten minutes, and iOS when it likes. */
const LONGEST_UPLOAD_WAIT_MS = 5 * 60_000;

function isOnItsWay({ state, parent }: OutboxItem): boolean {
  return state === 'uploading' || (state === 'local' && parent === 'ready');
}

/** Resolves to whether every file that could be sent was. */
function uploadsEnd({ engine, media: { outbox } }: Workspace): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => end(false), LONGEST_UPLOAD_WAIT_MS);
    const unsubscribes = [outbox.state.subscribe(check), engine.state.subscribe(check)];
    function end(isDone: boolean): void {
      clearTimeout(timer);
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      resolve(isDone);
    }
    function check(): void {
      const { waiting, syncing } = engine.state.getState();
      if (waiting) end(false);
      else if (!syncing && !outbox.items.some(isOnItsWay)) end(true);
    }
    check();
  });
}

/** Syncs and waits for the uploads, since the system stops the app when this resolves. Resolves to whether all went well. */
export async function catchUp(workspace: Workspace): Promise<boolean> {
  const { engine, media } = workspace;
  if (engine.state.getState().waiting?.reason === 'signIn') return false;
  await engine.sync();
  await media.outbox.review();
  return uploadsEnd(workspace);
}
