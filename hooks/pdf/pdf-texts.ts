import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { i18n as I18n } from 'i18next';

import { sum, walkPositions, type Address } from '@/domain/layout';
import type { PdfSource, PdfTexts } from '@/domain/pdf';
import { toCm, type PublishedPlan, type Store } from '@/domain/rows';
import { addressText } from '@/hooks/analysis/address-text';
import { differenceWords, stanceText } from '@/hooks/differences/words';
import { warningText } from '@/hooks/editor/edit-texts';

export interface Printed extends Pick<PdfSource, 'plan' | 'steps' | 'units'> {
  store: Store | null;
  /** What `plan` is the layout of, if it is a published one. */
  published?: PublishedPlan;
}

export function pdfTexts(
  { t, language }: I18n,
  { plan, steps, units, store, published }: Printed,
  now: Date,
): PdfTexts {
  const positions = walkPositions(plan);
  const unitName = t(`pdf.unitNames.${units}`);
  const edition = published
    ? [
        t('pdf.subjects.published', { number: published.number }),
        t('pdf.due', { date: format(parseISO(published.dueOn), 'd MMM yyyy') }),
      ]
    : [];
  const work = steps && (steps.length > 0 ? t('pdf.steps', { count: steps.length }) : t('pdf.unchanged'));

  function fixtureText({ fixture }: Address): string {
    const text = fixture ? t(`layout.address.fixtures.${fixture.kind}`, { number: fixture.number }) : '';
    return text.replace(/^./, (first) => first.toUpperCase());
  }

  return {
    language,
    subtitle: [store?.name, store?.code, plan.planogram.category, ...edition, work].filter(Boolean).join(' · '),
    summary: [
      t('editor.size', { width: toCm(plan.width), height: toCm(plan.height) }),
      t('editor.positionCount', { count: positions.length }),
      t('pdf.facings', { count: sum(positions, ({ position }) => position.position.facingsWide) }),
    ].join(' · '),
    printed: t('pdf.printed', { date: format(now, 'd MMM yyyy, HH:mm') }),
    elevationNote: t('pdf.elevationNote', { unitName }),
    listNote: t('pdf.listNote', { unitName }),
    segmentNote: t('pdf.segmentNote'),
    stepsNote: t('pdf.stepsNote'),
    columns: t('pdf.columns', { returnObjects: true }),
    page: (number, pages) => t('pdf.page', { number, pages }),
    segment: (number, width) => t('pdf.segment', { number, width }),
    sign: t('editor.fixtureTypes.sign'),
    place: addressText,
    fixture: fixtureText,
    length: (cm) => t('pdf.length', { cm }),
    facings: stanceText,
    listTitle: (list, count, continued) =>
      t(continued ? 'pdf.listContinued' : 'pdf.listTitle', { name: t(`pdf.lists.${list}`), count }),
    step: (difference, list) => ({
      ...differenceWords(difference, 'instruction'),
      ...(list === 'all' && difference.kind === 'added' && { change: stanceText(difference.to) }),
    }),
    face: (face, name) => t(`layout.faces.${face}`, { name }),
    orientation: (orientation) => t(`pdf.orientations.${orientation}`),
    warning: warningText,
  };
}
