import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncTag } from '@/components/sync/SyncBadge';
import { timeText } from '@/components/sync-status/words';
import { IconButton, ListCard, Tag } from '@/components/ui';
import type { Planogram } from '@/domain/rows';
import { useSummary } from '@/hooks/planograms/use-summary';

import { OfflineTag } from './OfflineTag';

interface PlanogramCardProps {
  planogram: Planogram;
  today: string;
  onMenu: (planogram: Planogram) => void;
}

export function PlanogramCard({ planogram, today, onMenu }: PlanogramCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, category, status } = planogram;
  const summary = useSummary(id, today);
  const { editedAt, editor, overflows = 0, newPhotos = 0 } = summary ?? {};
  const when = editedAt && timeText(editedAt);
  return (
    <ListCard
      leading="layout"
      title={name}
      subtitle={category}
      // The line is kept free while it loads, so that the list does not shift under a finger.
      caption={
        !when ? '\u00a0' : editor ? t('planograms.editedBy', { when, name: editor }) : t('planograms.edited', { when })
      }
      onPress={() => router.push(`/planograms/${id}`)}
      trailing={
        <IconButton icon="more-vertical" label={t('common.moreActions', { name })} onPress={() => onMenu(planogram)} />
      }
    >
      <Tag label={t(`planograms.statuses.${status}`)} tone={status === 'active' ? 'brand' : 'neutral'} />
      <SyncTag planogramId={id} />
      {summary && <OfflineTag imageIds={summary.imageIds} />}
      {overflows > 0 && (
        <Tag tone="alert" icon="alert-triangle" label={t('planograms.overflows', { count: overflows })} />
      )}
      {newPhotos > 0 && <Tag tone="brand" icon="camera" label={t('planograms.newPhotos', { count: newPhotos })} />}
    </ListCard>
  );
}
