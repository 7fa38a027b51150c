import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removed, singleChange } from '@/domain/editing/change-set';
import type { Placement } from '@/domain/replacing';
import type { Product } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { findBlockingUses } from '@/services/catalogue/replacing.service';
import { findRow } from '@/services/database/rows.queries';

interface ProductDeletion {
  /** Asks first, unless the product is in use. */
  remove: () => void;
  /** The planograms that blocked the last attempt. */
  blockedBy: Placement[];
  dismissBlock: () => void;
}

export function useDeleteProduct({ id, name }: Product, onDeleted: () => void): ProductDeletion {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { database } = workspace;
  const [blockedBy, setBlockedBy] = useState<Placement[]>([]);

  async function isUnused(): Promise<boolean> {
    const uses = await findBlockingUses(workspace, id);
    setBlockedBy(uses);
    return uses.length === 0;
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('catalogue.delete.title', { name }),
      message: t('catalogue.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    // Checked twice, since a sync may place the product while the question is open.
    if (!(await isUnused()) || !(await ask(question)) || !(await isUnused())) return;
    const product = await database.read((sql) => findRow(sql, 'products', id));
    if (product) await database.commit(singleChange(removed('products', product)));
    showToast({ text: t('catalogue.delete.done', { name }) });
    onDeleted();
  }

  function report({ message }: Error): void {
    showToast({ kind: 'error', text: t('common.saveFailed', { reason: message }) });
  }

  return { remove: () => void remove().catch(report), blockedBy, dismissBlock: () => setBlockedBy([]) };
}
