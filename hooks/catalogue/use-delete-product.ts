import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removed, singleChange } from '@/domain/editing/change-set';
import type { Product } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { findBlockingUses, type BlockingUses } from '@/services/catalogue/replacing.service';
import { findRow } from '@/services/database/rows.queries';

interface ProductDeletion {
  /** Asks first, unless the product is in use. */
  remove: () => void;
  /** The planograms that blocked the last attempt. */
  block: BlockingUses | null;
  dismissBlock: () => void;
}

export function useDeleteProduct({ id, name }: Product, onDeleted: () => void): ProductDeletion {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { database } = workspace;
  const [block, setBlock] = useState<BlockingUses | null>(null);

  /** Null if the product is in use, which then shows. */
  async function checkUnused(): Promise<BlockingUses | null> {
    const found = await findBlockingUses(workspace, id);
    if (found.uses.length === 0) return found;
    setBlock(found);
    return null;
  }

  async function remove(): Promise<void> {
    const unused = await checkUnused();
    if (!unused) return;
    const question = {
      title: t('catalogue.delete.title', { name }),
      message: t(unused.isPartial ? 'history.uses.unchecked' : 'catalogue.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    // Checked twice, since a sync may place the product while the question is open.
    if (!(await ask(question)) || !(await checkUnused())) return;
    const product = await database.read((sql) => findRow(sql, 'products', id));
    if (product) await database.commit(singleChange(removed('products', product)));
    showToast({ text: t('catalogue.delete.done', { name }) });
    onDeleted();
  }

  function report({ message }: Error): void {
    showToast({ kind: 'error', text: t('common.saveFailed', { reason: message }) });
  }

  return { remove: () => void remove().catch(report), block, dismissBlock: () => setBlock(null) };
}
