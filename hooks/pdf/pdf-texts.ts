import { format } from 'date-fns/format';
import type { i18n as I18n } from 'i18next';

import { sum, walkPositions, type Plan } from '@/domain/layout';
import type { PdfTexts } from '@/domain/pdf';
import { formatCm, toCm, type Store } from '@/domain/rows';

export function pdfTexts({ t, language }: I18n, plan: Plan, store: Store | null, now: Date): PdfTexts {
  const positions = walkPositions(plan);
  const fixtureType: PdfTexts['fixtureType'] = (type) => t(`editor.fixtureTypes.${type}`);
  return {
    language,
    subtitle: [store?.name, store?.code, plan.planogram.category].filter(Boolean).join(' · '),
    summary: [
      t('editor.size', { width: formatCm(toCm(plan.width)), height: formatCm(toCm(plan.height)) }),
      t('editor.positionCount', { count: positions.length }),
      t('pdf.facings', { count: sum(positions, ({ position }) => position.position.facingsWide) }),
    ].join(' · '),
    printed: t('pdf.printed', { date: format(now, 'd MMM yyyy, HH:mm') }),
    elevationNote: t('pdf.elevationNote'),
    listNote: t('pdf.listNote'),
    columns: t('pdf.columns', { returnObjects: true }),
    page: (number, pages) => t('pdf.page', { number, pages }),
    segment: (number, width) => t('pdf.segment', { number, width }),
    fixtureType,
    place: (number, type, height) => t('editor.place', { number, type: fixtureType(type), height }),
    warning: ({ code, cm }) => t(`layout.warnings.${code}`, { cm: formatCm(cm) }),
  };
}
