import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Legend } from '@/components/highlights/Legend';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, LoadFailure, Loading, Placeholder, ScreenHeader } from '@/components/ui';
import { editorState, useEditor } from '@/hooks/editor/use-editor';
import { useOpenPlanogram } from '@/hooks/editor/use-open-planogram';
import { useUnits } from '@/hooks/settings/use-units';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { Canvas } from './Canvas';
import { Dock } from './dock/Dock';
import { EditorSheets } from './EditorSheets';
import { Toolbar } from './Toolbar';

function Workbench(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  // Texts that are made outside components are memoised, so what shows them is drawn anew in other units.
  const units = useUnits();
  const isWide = width > height && width >= 600;
  return (
    <View className="flex-1 bg-card" style={{ paddingBottom: bottom }}>
      <Legend />
      <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
        <Canvas key={units} />
        <View className={isWide ? 'w-[340px] border-l border-line' : ''}>
          <Dock key={units} beside={isWide} />
          <Toolbar />
        </View>
      </View>
      <EditorSheets />
    </View>
  );
}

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
  const size = planogram && t('editor.size', { width: planogram.widthCm, height: planogram.heightCm });
  return (
    <View className="flex-1 bg-card">
      <ScreenHeader
        title={planogram?.name ?? t('editor.title')}
        subtitle={[planogram?.category, size].filter(Boolean).join(' · ')}
        onBack={goBack}
        actions={<SyncBadge />}
      />
      {status === 'ready' && <Workbench />}
      {status === 'loading' && <Loading />}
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
