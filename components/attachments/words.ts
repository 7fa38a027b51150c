import { t } from 'i18next';

import { itemText } from '@/components/sync-status/words';
import { addressText } from '@/hooks/analysis/address-text';
import type { ListedFile } from '@/hooks/attachments/use-attachments';

/** The item that a file is attached to, by its place while it has one. */
export function parentText({ parent, parentIsDeleted, address }: ListedFile): string {
  if (parentIsDeleted) return t('attachments.deletedParent', { item: itemText(parent) });
  if (!address) return itemText(parent);
  return parent.name
    ? t('attachments.placedParent', { place: addressText(address), name: parent.name })
    : addressText(address);
}

/** The store, the planogram and the item, for a list that spans planograms. */
export function pathText(file: ListedFile): string {
  const around = file.parent.table === 'planograms' ? file.place.slice(0, -1) : file.place;
  return [...around, parentText(file)].join(' › ');
}
