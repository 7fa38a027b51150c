import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductSearchList } from '@/components/catalogue/ProductSearchList';
import { JobStatus } from '@/components/history/JobStatus';
import { Button, Sheet } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useJob } from '@/hooks/history/use-job';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { PlanogramChoice } from './PlanogramChoice';

export function ReplaceEverywhereSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { job, isBusy, start } = useJob(product.id);
  const [successor, setSuccessor] = useState<Product | null>(null);
  const subtitle = successor
    ? t('history.replace.fromTo', { from: product.name, to: successor.name })
    : job
      ? product.name
      : t('history.replace.choose', { name: product.name });
  const frame = { title: t('history.replace.title'), subtitle, onClose };

  function pick(picked: Product): void {
    if (picked.id === product.id) showToast({ kind: 'error', text: t('history.replace.same') });
    else setSuccessor(picked);
  }

  if (job) {
    return (
      <Sheet key="job" {...frame}>
        <JobStatus job={job} />
        <Button label={t('history.replace.close')} kind="tinted" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet tall {...frame}>
      {successor ? (
        <PlanogramChoice
          oldId={product.id}
          newId={successor.id}
          isBusy={isBusy}
          onBack={() => setSuccessor(null)}
          onReplace={(planogramIds) => start({ kind: 'replace', oldId: product.id, newId: successor.id, planogramIds })}
        />
      ) : (
        <ProductSearchList onPick={pick} />
      )}
    </Sheet>
  );
}
