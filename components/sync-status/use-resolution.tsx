import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { ProductFormSheet } from '@/components/catalogue/ProductFormSheet';
import { Button, Sheet } from '@/components/ui';
import { ConflictChangedError, type Conflict, type useConflicts } from '@/hooks/sync/use-conflicts';
import type { ActionSummary, Item } from '@/hooks/sync/use-pending-actions';
import { ask } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import { ActionHeading } from './ActionHeading';
import { CorrectionSheet } from './CorrectionSheet';
import { itemText, listText } from './words';

interface Resolution {
  onApplyMine: (conflict: Conflict) => Promise<void>;
  onKeepTheirs: (conflict: Conflict) => Promise<void>;
  /** What a choice opened. It belongs outside the list, whose cards come and go. */
  sheet: ReactElement | null;
}

async function agreesTo(restores: Item[], alsoDeletes: Item[]): Promise<boolean> {
  const effects = [
    restores.length > 0 && t('syncStatus.restores', { items: listText(restores.map(itemText)) }),
    alsoDeletes.length > 0 && t('syncStatus.alsoDeletes', { items: listText(alsoDeletes.map(itemText)) }),
  ].filter(Boolean);
  if (effects.length === 0) return true;
  return ask({
    title: t('syncStatus.confirmTitle'),
    message: effects.join('\n\n'),
    confirmLabel: t('syncStatus.applyMine'),
    destructive: alsoDeletes.length > 0,
  });
}

function explain(error: Error): void {
  if (error instanceof ConflictChangedError) showToast({ kind: 'error', text: t('syncStatus.changedMeanwhile') });
  else showFailure(error);
}

/** The questions, forms and messages around the two choices. */
export function useResolution({ applyMine, keepTheirs }: ReturnType<typeof useConflicts>): Resolution {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const close = (): void => setSheet(null);

  async function correct(conflict: Conflict, corrected: Record<string, unknown>): Promise<void> {
    try {
      await applyMine(conflict, corrected);
      showToast({ text: t('syncStatus.applied') });
    } catch (error) {
      // The form shows any other failure, and keeps what was typed.
      if (!(error instanceof ConflictChangedError)) throw error;
      explain(error);
    }
    close();
  }

  async function apply(conflict: Conflict): Promise<void> {
    const offer = conflict.applyMine;
    if (offer.possible) {
      if (!(await agreesTo(offer.restores, offer.alsoDeletes))) return;
      await applyMine(conflict);
      showToast({ text: t('syncStatus.applied') });
    } else if (offer.reason === 'product_in_use' && offer.form?.table === 'products') {
      // No correction would let the delete through, so the product opens for ordinary editing.
      setSheet(<ProductFormSheet product={offer.form.row} onClose={close} />);
    } else if (offer.form) {
      setSheet(
        <CorrectionSheet
          refused={offer.form}
          message={conflict.message}
          onSubmit={(corrected) => correct(conflict, corrected)}
          onClose={close}
        />,
      );
    }
  }

  function showLapsed(lapsed: ActionSummary[]): void {
    setSheet(
      <Sheet title={t('syncStatus.lapsedTitle')} subtitle={t('syncStatus.lapsed')} onClose={close}>
        {lapsed.map((action) => (
          <ActionHeading key={action.id} action={action} />
        ))}
        <Button label={t('syncStatus.understood')} kind="tinted" onPress={close} />
      </Sheet>,
    );
  }

  async function keep(conflict: Conflict): Promise<void> {
    const lapsed = await keepTheirs(conflict);
    if (lapsed.length > 0) showLapsed(lapsed);
    else showToast({ text: t('syncStatus.kept') });
  }

  return {
    onApplyMine: (conflict) => apply(conflict).catch(explain),
    onKeepTheirs: (conflict) => keep(conflict).catch(explain),
    sheet,
  };
}
