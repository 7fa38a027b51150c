import { format } from 'date-fns/format';
import type { i18n as I18n } from 'i18next';

import { sum, walkPositions, type Plan } from '@/domain/layout';
import type { PdfTexts } from '@/domain/pdf';
import { toCm, type Store } from '@/domain/rows';
import type { Units } from '@/domain/units';
import { addressText } from '@/hooks/analysis/address-text';
import { warningText } from '@/hooks/editor/edit-texts';

export function pdfTexts({ t, language }: I18n, plan: Plan, store: Store | null, units: Units, now: Date): PdfTexts {
  const positions = walkPositions(plan);
  const unitName = t(`pdf.unitNames.${units}`);
  return {
    language,
    subtitle: [store?.name, store?.code, plan.planogram.category].filter(Boolean).join(' · '),
    summary: [
      t('editor.size', { width: toCm(plan.width), height: toCm(plan.height) }),
      t('editor.positionCount', { count: positions.length }),
      t('pdf.facings', { count: sum(positions, ({ position }) => position.position.facingsWide) }),
    ].join(' · '),
    printed: t('pdf.printed', { date: format(now, 'd MMM yyyy, HH:mm') }),
    elevationNote: t('pdf.elevationNote', { unitName }),
    listNote: t('pdf.listNote', { unitName }),
    columns: t('pdf.columns', { returnObjects: true }),
    page: (number, pages) => t('pdf.page', { number, pages }),
    segment: (number, width) => t('pdf.segment', { number, width }),
    sign: t('editor.fixtureTypes.sign'),
    place: addressText,
    face: (face, name) => t(`layout.faces.${face}`, { name }),
    orientation: (orientation) => t(`pdf.orientations.${orientation}`),
    warning: warningText,
  };
}
