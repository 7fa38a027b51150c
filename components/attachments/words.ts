import { t } from 'i18next';

import { itemText } from '@/components/sync-status/words';
import type { ListedFile } from '@/hooks/attachments/use-attachments';

/** The item that a file is attached to. */
export function parentText({ parent, parentIsDeleted }: ListedFile): string {
  return parentIsDeleted ? t('attachments.deletedParent', { item: itemText(parent) }) : itemText(parent);
}

/** The store, the planogram and the item, for a list that spans planograms. */
export function pathText(file: ListedFile): string {
  const around = file.parent.table === 'planograms' ? file.place.slice(0, -1) : file.place;
  return [...around, parentText(file)].join(' › ');
}
