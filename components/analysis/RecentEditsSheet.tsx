import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/attachments/FileCard';
import { parentText } from '@/components/attachments/words';
import { CardList, LoadFailure, Loading, Placeholder, Sheet } from '@/components/ui';
import type { Plan } from '@/domain/layout';
import { useRecentEdits, type RecentEdit } from '@/hooks/analysis/use-recent-edits';
import { useAttachments, type ListedFile } from '@/hooks/attachments/use-attachments';
import { closeSheet, useEditor } from '@/hooks/editor/use-editor';

import { RecentEditCard } from './RecentEditCard';

/** Sorts after every stamp. */
const UNSENT = '~';

function stampOf(entry: RecentEdit | ListedFile): string {
  if ('attachment' in entry) return entry.attachment.updatedAt ?? UNSENT;
  return entry.queuedAs === null ? (entry.row.updatedAt ?? UNSENT) : UNSENT;
}

function newestFirst(one: RecentEdit | ListedFile, other: RecentEdit | ListedFile): number {
  return Number(stampOf(one) < stampOf(other)) - Number(stampOf(one) > stampOf(other));
}

function RecentEditList({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useRecentEdits(plan.planogram.id);
  const files = useAttachments({ parentType: 'planogram', parentId: plan.planogram.id });
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  return (
    <CardList
      data={[...data, ...(files.data ?? [])].sort(newestFirst)}
      keyExtractor={(entry) => ('attachment' in entry ? entry.attachment : entry.row).id}
      renderCard={(entry) =>
        'attachment' in entry ? (
          <FileCard file={entry} where={parentText(entry)} />
        ) : (
          <RecentEditCard plan={plan} edit={entry} />
        )
      }
      ListEmptyComponent={
        <Placeholder icon="clock" title={t('analysis.recent.empty')} message={t('analysis.recent.emptyHint')} />
      }
    />
  );
}

export function RecentEditsSheet(): ReactElement {
  const { t } = useTranslation();
  const plan = useEditor((state) => state.plan);
  return (
    <Sheet tall title={t('editor.recentEdits')} subtitle={t('analysis.recent.subtitle')} onClose={closeSheet}>
      {plan && <RecentEditList plan={plan} />}
    </Sheet>
  );
}
