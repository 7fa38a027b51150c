import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { plainFileName } from '@/domain/file-name';
import type { Plan } from '@/domain/layout';
import { pdfDocument, printedImages, type PdfOptions } from '@/domain/pdf';
import type { StoreAssignment } from '@/domain/publishing';
import type { PublishedPlan } from '@/domain/rows';
import { useMissingImages } from '@/hooks/catalogue/use-missing-images';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { reportError } from '@/services/crash/crash-reports.adapter';
import { findRow } from '@/services/database/rows.queries';
import { createImageInliner } from '@/services/pdf/pdf-images.service';
import { deliverPdf, LONGEST_DOCUMENT } from '@/services/pdf/pdf-output.adapter';
import { loadResetSteps } from '@/services/pdf/reset-steps.service';

import { pdfTexts } from './pdf-texts';

/** A planogram, or the layout of a `published` plan, perhaps as one store is to set it. */
export interface PdfSubject {
  plan: Plan;
  published?: PublishedPlan;
  assignment?: StoreAssignment | null;
}

interface PdfExport {
  missingImages: number;
  busy: boolean;
  /** Why the last export failed, in words. */
  failure: string | null;
  start: () => Promise<void>;
}

/** There is no `subject` while a published plan is being read. */
export function usePdfExport(subject: PdfSubject | null, options: PdfOptions, onDone: () => void): PdfExport {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const units = useUnits();
  const [state, setState] = useState<Pick<PdfExport, 'busy' | 'failure'>>({ busy: false, failure: null });
  const [inlineImages] = useState(() => createImageInliner(workspace.media));
  const shown = subject?.plan;
  const wanted = useMemo(() => (shown ? printedImages(shown, options.kind) : []), [shown, options.kind]);
  const missingImages = useMissingImages(useMemo(() => wanted.map(({ imageId }) => imageId), [wanted]));

  // The images are scaled while the user reads the options.
  useEffect(() => {
    const leaving = new AbortController();
    void inlineImages(wanted, leaving.signal);
    return () => leaving.abort();
  }, [inlineImages, wanted]);

  /** Resolves with a refusal, or with null once the PDF is handed over. */
  async function run({ plan, published, assignment }: PdfSubject): Promise<string | null> {
    const isPack = options.kind === 'pack';
    const steps = isPack && assignment ? await loadResetSteps(workspace, assignment, plan) : null;
    if (steps === 'absent') return t('pdf.shelfNotHere');
    const storeId = published ? assignment?.assignment.storeId : plan.planogram.storeId;
    const store = storeId ? await workspace.database.read((sql) => findRow(sql, 'stores', storeId)) : null;
    const images = options.images ? await inlineImages(wanted) : new Map<string, string>();
    const texts = pdfTexts(i18n, { plan, steps, units, store, published }, new Date());
    const html = pdfDocument({ plan, steps, options, units, images, texts });
    if (html.length > LONGEST_DOCUMENT) return t('pdf.tooLarge');
    const parts = [isPack && t('pdf.kinds.pack'), plan.planogram.name, store?.code];
    const name = plainFileName(parts.filter(Boolean).join(' - '));
    await deliverPdf(html, name || t('pdf.untitled'), options.paper);
    return null;
  }

  async function start(): Promise<void> {
    if (!subject) return;
    setState({ busy: true, failure: null });
    const failure = await run(subject).catch((error: Error) => {
      reportError(error);
      return t('pdf.failed', { reason: error.message });
    });
    setState({ busy: false, failure });
    if (failure === null) onDone();
  }

  return { ...state, missingImages, start };
}
