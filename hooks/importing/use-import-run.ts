import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind, ImportPlan, ImportReport, PicturePlan, PictureSource } from '@/domain/importing';
import type { Pace } from '@/domain/sheets';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { saveImport } from '@/services/importing/save-import.service';
import { saveProductPictures } from '@/services/importing/save-pictures.service';
import { screenPace } from '@/services/importing/screen-pace';

import { useFaultText } from './use-fault-text';
import type { Paced } from './use-paced';

const MOST_REPLACED_NAMED = 10;

export interface ImportRun extends Paced<ImportReport> {
  /** Asks first if it would overwrite a planogram. */
  saveSheet: (plan: ImportPlan) => void;
  savePictures: (source: PictureSource, plan: PicturePlan) => void;
}

/** An import goes on if the user leaves its screen, and a toast then tells how it ended. */
export function useImportRun(kind: ImportKind): ImportRun {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const workspace = useWorkspace();
  const [state, setState] = useState<Paced<ImportReport>>({});
  const isRunning = useRef(false);
  const isLeft = useRef(false);

  useEffect(() => {
    isLeft.current = false;
    return () => void (isLeft.current = true);
  }, []);

  function run(save: (pace: Pace) => Promise<ImportReport>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ percent: 0 });
    save(screenPace((percent) => setState({ percent }))).then(
      (result) => {
        setState({ result });
        if (isLeft.current)
          showToast({ text: t(`importing.kinds.${kind}.done`, { count: result.added + result.updated }) });
      },
      (error: Error) => {
        isRunning.current = false;
        setState({ error });
        if (isLeft.current) showToast({ kind: 'error', text: t('importing.stopped', { reason: faultText(error) }) });
      },
    );
  }

  async function mayReplace({ planograms }: ImportPlan): Promise<boolean> {
    const replaced = planograms.filter(({ outcome }) => outcome === 'updated');
    if (replaced.length === 0) return true;
    const names = replaced
      .slice(0, MOST_REPLACED_NAMED)
      .map(({ rows, store }) => `${rows.planogram.name} (${store.name})`);
    const more = replaced.length - names.length;
    return ask({
      title: t('importing.replace.title', { count: replaced.length }),
      message: [
        ...names,
        ...(more > 0 ? [t('catalogue.andMore', { count: more })] : []),
        '',
        t('importing.replace.message'),
      ].join('\n'),
      confirmLabel: t('importing.replace.confirm'),
      destructive: true,
    });
  }

  return {
    ...state,
    saveSheet: (plan) =>
      void mayReplace(plan).then((agreed) => agreed && run((pace) => saveImport(workspace, plan, pace))),
    savePictures: (source, plan) => run((pace) => saveProductPictures(workspace, source, plan, pace)),
  };
}
