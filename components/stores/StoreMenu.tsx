import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Sheet } from '@/components/ui';
import type { Store } from '@/domain/rows';
import { useStoreKeeping } from '@/hooks/stores/use-kept-store';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

export function StoreMenu({ store: { id, name }, onClose }: { store: Store; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const keeping = useStoreKeeping();
  const isKept = useHoldings(({ stores }) => stores.has(id));

  function keep(): void {
    onClose();
    keeping.keep(id).catch(showFailure);
  }

  function remove(): void {
    onClose();
    keeping.remove(id).then(() => showToast({ text: t('keeping.removed', { name }) }), showFailure);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        {isKept ? (
          <MenuRow icon="cloud-off" label={t('keeping.remove')} hint={t('keeping.removeHint')} onPress={remove} />
        ) : (
          <MenuRow icon="download-cloud" label={t('keeping.keep')} hint={t('keeping.keepHint')} onPress={keep} />
        )}
      </View>
    </Sheet>
  );
}
