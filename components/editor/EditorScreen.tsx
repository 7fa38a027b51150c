import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorScan } from '@/components/scanning/EditorScan';
import { NotHereYet } from '@/components/sync/NotHereYet';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, LoadFailure, Loading, Placeholder, ScreenHeader } from '@/components/ui';
import { FinishSheet } from '@/components/visits/FinishSheet';
import { editorState, openSheet, useEditor } from '@/hooks/editor/use-editor';
import { useOpenPlanogram } from '@/hooks/editor/use-open-planogram';
import { useStoreName } from '@/hooks/planograms/use-planograms';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { useOpenVisit } from '@/hooks/visits/use-open-visit';
import { useVisit } from '@/hooks/visits/use-visit';

import { Workbench } from './Workbench';

interface EditorScreenProps {
  planogramId: string;
  /** A position, fixture or segment to select and bring into view. */
  itemId?: string;
}

/** A visit outlives its planogram. */
function Missing({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasVisit = useVisit(({ visitId }) => visitId !== null);
  return (
    <Placeholder
      icon="layout"
      title={t('editor.missing')}
      message={t(hasVisit ? 'visits.noPlanogram' : 'editor.missingHint')}
    >
      {hasVisit && <Button label={t('visits.finishVisit')} onPress={() => openSheet('finish')} />}
      <Button kind="tinted" label={t('editor.leave')} onPress={onLeave} />
    </Placeholder>
  );
}

export function EditorScreen({ planogramId, itemId }: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const status = useOpenPlanogram(planogramId, itemId);
  useOpenVisit(planogramId, status === 'ready' || status === 'missing');
  const isFinishing = useEditor(({ sheet }) => sheet === 'finish');
  const planogram = useEditor(({ plan }) => (plan?.planogram.id === planogramId ? plan.planogram : null));
  const loadError = useEditor((state) => state.loadError);
  const goBack = useGoBack(planogram ? `/stores/${planogram.storeId}` : '/stores');
  const storeName = useStoreName(planogram?.storeId);
  // The name then gets both lines.
  const isNarrow = useIsNarrow();
  const size = planogram && t('editor.size', { width: planogram.widthCm, height: planogram.heightCm });
  return (
    <View className="flex-1 bg-card">
      <ScreenHeader
        title={planogram?.name ?? t('editor.title')}
        subtitle={isNarrow ? undefined : [storeName, planogram?.category, size].filter(Boolean).join(' · ')}
        onBack={goBack}
        actions={
          <>
            {status === 'ready' && <EditorScan />}
            <SyncBadge />
          </>
        }
      />
      {status === 'ready' && <Workbench />}
      {status === 'loading' && <Loading />}
      {status === 'absent' && <NotHereYet title={t('keeping.planogramAbsent')} />}
      {status === 'failed' && loadError && (
        <LoadFailure error={loadError} onRetry={() => editorState().session?.refresh()} />
      )}
      {status === 'missing' && <Missing onLeave={goBack} />}
      {isFinishing && <FinishSheet planogramId={planogramId} />}
    </View>
  );
}
