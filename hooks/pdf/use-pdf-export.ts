import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/domain/layout';
import { documentName, pdfDocument, type PdfOptions } from '@/domain/pdf';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { reportError } from '@/services/crash/crash-reports.adapter';
import { findRow } from '@/services/database/rows.queries';
import { createImageInliner } from '@/services/pdf/pdf-images.service';
import { deliverPdf, LONGEST_DOCUMENT } from '@/services/pdf/pdf-output.adapter';

import { pdfTexts } from './pdf-texts';

interface PdfExport {
  busy: boolean;
  /** Why the last export failed, in words. */
  failure: string | null;
  start: (options: PdfOptions) => Promise<void>;
}

export function usePdfExport(plan: Plan, onDone: () => void): PdfExport {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();
  const units = useUnits();
  const [state, setState] = useState<Omit<PdfExport, 'start'>>({ busy: false, failure: null });
  const [inlineImages] = useState(() => createImageInliner(workspace.media));

  // The images are scaled while the user reads the options.
  useEffect(() => {
    const leaving = new AbortController();
    void inlineImages(plan, leaving.signal);
    return () => leaving.abort();
  }, [inlineImages, plan]);

  /** Resolves with a refusal, or with null once the PDF is handed over. */
  async function run(options: PdfOptions): Promise<string | null> {
    const store = await workspace.database.read((sql) => findRow(sql, 'stores', plan.planogram.storeId));
    const images = options.images ? await inlineImages(plan) : new Map<string, string>();
    const html = pdfDocument({ plan, options, units, images, texts: pdfTexts(i18n, plan, store, units, new Date()) });
    if (html.length > LONGEST_DOCUMENT) return t('pdf.tooLarge');
    await deliverPdf(html, documentName(plan.planogram.name, store?.code ?? '') || t('pdf.untitled'), options.paper);
    return null;
  }

  async function start(options: PdfOptions): Promise<void> {
    setState({ busy: true, failure: null });
    const failure = await run(options).catch((error: Error) => {
      reportError(error);
      return t('pdf.failed', { reason: error.message });
    });
    setState({ busy: false, failure });
    if (failure === null) onDone();
  }

  return { ...state, start };
}
