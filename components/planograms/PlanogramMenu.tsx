import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Sheet } from '@/components/ui';
import { deletePlanogram, mirrorPlanogram } from '@/domain/editing';
import type { Planogram } from '@/domain/rows';
import { usePlanogramActions } from '@/hooks/planograms/use-planograms';
import { ask } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import { DuplicateSheet } from './DuplicateSheet';

export function PlanogramMenu({ planogram, onClose }: { planogram: Planogram; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { change } = usePlanogramActions();
  const [isCopying, setIsCopying] = useState(false);
  const { id, name } = planogram;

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

  if (isCopying) return <DuplicateSheet planogram={planogram} onClose={onClose} />;
  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        <MenuRow icon="copy" label={t('planograms.duplicate')} onPress={() => setIsCopying(true)} />
        <MenuRow icon="repeat" label={t('planograms.mirror')} onPress={mirror} />
        <MenuRow icon="trash-2" label={t('planograms.delete')} destructive onPress={remove} />
      </View>
    </Sheet>
  );
}
