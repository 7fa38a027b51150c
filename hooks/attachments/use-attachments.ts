import { useStore } from 'zustand';

import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Topic } from '@/services/database/change-feed.service';
import {
  selectAttachments,
  selectPlanogramChoices,
  selectUnsentFiles,
  type ListedFile,
  type PlanogramChoice,
} from '@/services/media/attachments.queries';
import { isPending, isStranded } from '@/services/media/media.service';
import type { OutboxItem, Parent } from '@/services/media/media.types';

export type { ListedFile, OutboxItem, Parent };
export { isStranded };

const TOPICS: Topic[] = [
  'attachments',
  'uploads',
  'planograms',
  'segments',
  'fixtures',
  'positions',
  'products',
  'users',
];

export function useAttachments(parent: Parent): LocalQuery<ListedFile[]> {
  return useLocalQuery(selectAttachments, [parent], TOPICS);
}

/** Undefined once the server has the file and a pull has confirmed it. */
export function useUpload(id: string): OutboxItem | undefined {
  return useStore(useWorkspace().media.outbox.state, ({ items }) => items.get(id));
}

export function useUploadPercent(id: string): number | undefined {
  return useStore(useWorkspace().media.outbox.state, ({ progress }) => progress[id]);
}

export type UnsentFile = ListedFile & { id: string };

/** The unsent files that count as pending, and those that count as conflicts. */
export function useUnsentFiles(): LocalQuery<ListedFile[]> & Record<'pending' | 'stranded', UnsentFile[]> {
  const query = useLocalQuery(selectUnsentFiles, [], TOPICS);
  const items = useStore(useWorkspace().media.outbox.state, (state) => state.items);
  const filesWhere = (counts: (item: OutboxItem) => boolean): UnsentFile[] =>
    (query.data ?? []).flatMap((file) => {
      const item = items.get(file.attachment.id);
      return item && counts(item) ? [{ ...file, id: `file-${file.attachment.id}` }] : [];
    });
  return { ...query, pending: filesWhere(isPending), stranded: filesWhere(isStranded) };
}

export function usePlanogramChoices(firstId: string | null): LocalQuery<PlanogramChoice[]> {
  return useLocalQuery(selectPlanogramChoices, [firstId], ['planograms', 'stores']);
}
