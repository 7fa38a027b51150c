import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Sheet } from '@/components/ui';
import type { Store } from '@/domain/rows';
import { useStoreKeeping } from '@/hooks/stores/use-kept-store';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

interface StoreMenuProps {
  store: Store;
  /** A pinned store always stays on the device. */
  isPinned: boolean;
  /** For managers. */
  onEdit?: () => void;
  onClose: () => void;
}

export function StoreMenu({ store: { id, name }, isPinned, onEdit, onClose }: StoreMenuProps): ReactElement {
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
        {onEdit && <MenuRow icon="edit-2" label={t('stores.edit')} onPress={onEdit} />}
        {!isPinned && isKept && (
          <MenuRow icon="cloud-off" label={t('keeping.remove')} hint={t('keeping.removeHint')} onPress={remove} />
        )}
        {!isPinned && !isKept && (
          <MenuRow icon="download-cloud" label={t('keeping.keep')} hint={t('keeping.keepHint')} onPress={keep} />
        )}
      </View>
    </Sheet>
  );
}
