import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanogramExportSheet } from '@/components/exporting/PlanogramExportSheet';
import { PublishSheet } from '@/components/publishing/PublishSheet';
import { termText } from '@/components/publishing/words';
import { MenuRow, Sheet } from '@/components/ui';
import { deletePlanogram, mirrorPlanogram } from '@/domain/editing';
import { mayEdit, type Planogram } from '@/domain/rows';
import { usePlanogramActions } from '@/hooks/planograms/use-planograms';
import { useNumbers } from '@/hooks/publishing/use-publishing';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import { DuplicateSheet } from './DuplicateSheet';

export function PlanogramMenu({ planogram, onClose }: { planogram: Planogram; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { change } = usePlanogramActions();
  const [next, setNext] = useState<'duplicate' | 'export' | 'publish' | null>(null);
  const { id, name } = planogram;
  const mayPublish = mayEdit(useCurrentUser(), 'publishedPlans');
  const newest = useNumbers(id)?.[0];

  function openPublished(planId: string): void {
    onClose();
    router.push(`/published/${planId}`);
  }

  function mirror(): void {
    onClose();
    change(id, mirrorPlanogram).then(() => showToast({ text: t('planograms.mirrored', { name }) }), showFailure);
  }

  async function remove(): Promise<void> {
    onClose();
    const agreed = await ask({
      title: t('planograms.deleteTitle', { name }),
      message: t('planograms.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await change(id, deletePlanogram).catch(showFailure);
  }

  if (next === 'publish') return <PublishSheet planogram={planogram} onClose={onClose} />;
  if (next === 'export') return <PlanogramExportSheet planogram={planogram} onClose={onClose} />;
  if (next === 'duplicate') return <DuplicateSheet planogram={planogram} onClose={onClose} />;
  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        {mayPublish && newest && (
          <MenuRow
            icon="clipboard"
            label={t('publishing.menu.published', { number: newest.number })}
            hint={termText(newest)}
            onPress={() => openPublished(newest.id)}
          />
        )}
        {mayPublish && (
          <MenuRow
            icon="send"
            label={t('publishing.menu.publish')}
            hint={t('publishing.menu.publishHint')}
            onPress={() => setNext('publish')}
          />
        )}
        <MenuRow icon="copy" label={t('planograms.duplicate')} onPress={() => setNext('duplicate')} />
        <MenuRow icon="repeat" label={t('planograms.mirror')} onPress={mirror} />
        <MenuRow icon="download" label={t('importing.export.planogram')} onPress={() => setNext('export')} />
        <MenuRow icon="trash-2" label={t('planograms.delete')} destructive onPress={remove} />
      </View>
    </Sheet>
  );
}
