import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotHereYet } from '@/components/sync/NotHereYet';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, LoadFailure, Loading, Placeholder, ScreenHeader } from '@/components/ui';
import { editorState, useEditor } from '@/hooks/editor/use-editor';
import { useOpenPlanogram } from '@/hooks/editor/use-open-planogram';
import { useStoreName } from '@/hooks/planograms/use-planograms';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { Workbench } from './Workbench';

interface EditorScreenProps {
  planogramId: string;
  /** A position, fixture or segment to select and bring into view. */
  itemId?: string;
}

export function EditorScreen({ planogramId, itemId }: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const status = useOpenPlanogram(planogramId, itemId);
  const planogram = useEditor(({ plan }) => (plan?.planogram.id === planogramId ? plan.planogram : null));
  const loadError = useEditor((state) => state.loadError);
  const goBack = useGoBack(planogram ? `/stores/${planogram.storeId}` : '/stores');
  const storeName = useStoreName(planogram?.storeId);
  const size = planogram && t('editor.size', { width: planogram.widthCm, height: planogram.heightCm });
  return (
    <View className="flex-1 bg-card">
      <ScreenHeader
        title={planogram?.name ?? t('editor.title')}
        subtitle={[storeName, planogram?.category, size].filter(Boolean).join(' · ')}
        onBack={goBack}
        actions={<SyncBadge />}
      />
      {status === 'ready' && <Workbench />}
      {status === 'loading' && <Loading />}
      {status === 'absent' && <NotHereYet title={t('keeping.planogramAbsent')} />}
      {status === 'failed' && loadError && (
        <LoadFailure error={loadError} onRetry={() => editorState().session?.refresh()} />
      )}
      {status === 'missing' && (
        <Placeholder icon="layout" title={t('editor.missing')} message={t('editor.missingHint')}>
          <Button kind="tinted" label={t('editor.leave')} onPress={goBack} />
        </Placeholder>
      )}
    </View>
  );
}
