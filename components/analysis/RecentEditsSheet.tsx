import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, LoadFailure, Loading, Placeholder, Sheet } from '@/components/ui';
import type { Plan } from '@/domain/layout';
import { useRecentEdits } from '@/hooks/analysis/use-recent-edits';
import { closeSheet, useEditor } from '@/hooks/editor/use-editor';

import { RecentEditCard } from './RecentEditCard';

function RecentEditList({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useRecentEdits(plan.planogram.id);
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  return (
    <CardList
      data={data}
      keyExtractor={({ row }) => row.id}
      renderCard={(edit) => <RecentEditCard plan={plan} edit={edit} />}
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
