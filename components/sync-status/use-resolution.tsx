import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { ProductFormSheet } from '@/components/catalogue/ProductFormSheet';
import {
  ConflictChangedError,
  useConflictChoices,
  type ApplyMine,
  type Conflict,
  type ConflictGroup,
} from '@/hooks/sync/use-conflicts';
import { ask } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import { CorrectionSheet } from './CorrectionSheet';
import { DecideAllSheet } from './DecideAllSheet';
import { listText, placedItemText } from './words';

interface Resolution {
  onApplyMine: (conflict: Conflict) => Promise<void>;
  onKeepTheirs: (conflict: Conflict) => Promise<void>;
  decideAll: () => void;
  /** What a choice opened. It belongs outside the list, whose cards come and go. */
  sheet: ReactElement | null;
}

async function agreesTo({ restores, alsoDeletes, overwrites }: ApplyMine): Promise<boolean> {
  const effects = [
    restores.length > 0 && t('syncStatus.restores', { items: listText(restores.map(placedItemText)) }),
    alsoDeletes.length > 0 && t('syncStatus.alsoDeletes', { items: listText(alsoDeletes.map(placedItemText)) }),
    overwrites.length > 0 && t('syncStatus.overwrites', { items: listText(overwrites.map(placedItemText)) }),
  ].filter(Boolean);
  if (effects.length === 0) return true;
  return ask({
    title: t('syncStatus.confirmTitle'),
    message: effects.join('\n\n'),
    confirmLabel: t('syncStatus.applyMine'),
    destructive: alsoDeletes.length + overwrites.length > 0,
  });
}

function explain(error: Error): void {
  if (error instanceof ConflictChangedError) showToast({ kind: 'error', text: t('syncStatus.changedMeanwhile') });
  else showFailure(error);
}

/** The questions, forms and messages around the two choices. */
export function useResolution(): Resolution {
  const { applyMine, applyAllMine, keepTheirs } = useConflictChoices();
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
    const { possible, blocked } = conflict.applyMine;
    if (possible) {
      if (!(await agreesTo(conflict.applyMine))) return;
      await applyMine(conflict);
      showToast({ text: t('syncStatus.applied') });
    } else if (blocked?.reason === 'product_in_use' && blocked.form?.table === 'products') {
      // No correction would let the delete through, so the product opens for ordinary editing.
      setSheet(<ProductFormSheet product={blocked.form.row} onClose={close} />);
    } else if (blocked?.form) {
      setSheet(
        <CorrectionSheet
          refused={blocked.form}
          message={conflict.message}
          onSubmit={(corrected) => correct(conflict, corrected)}
          onClose={close}
        />,
      );
    }
  }

  async function applyAll(entries: ConflictGroup['entries']): Promise<void> {
    const count = await applyAllMine(entries);
    showToast({ text: count > 0 ? t('syncStatus.many.stay', { count }) : t('syncStatus.applied') });
  }

  async function keep(entries: ConflictGroup['entries']): Promise<void> {
    const undo = await keepTheirs(entries);
    showToast({
      text: t('syncStatus.kept'),
      action: { label: t('syncStatus.undo'), onPress: () => void undo().catch(explain) },
    });
  }

  function decideAll(): void {
    const closing = (choice: typeof keep) => (entries: ConflictGroup['entries']) => {
      close();
      choice(entries).catch(explain);
    };
    setSheet(<DecideAllSheet onApplyMine={closing(applyAll)} onKeepTheirs={closing(keep)} onClose={close} />);
  }

  return {
    onApplyMine: (conflict) => apply(conflict).catch(explain),
    onKeepTheirs: ({ shown }) => keep([shown.entry]).catch(explain),
    decideAll,
    sheet,
  };
}
