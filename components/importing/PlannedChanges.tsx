import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FitCaveat } from '@/components/catalogue/FitCaveat';
import { ProductCard } from '@/components/catalogue/ProductCard';
import { ChoiceField, Copy, ListCard, Notice, Panel, SectionTitle } from '@/components/ui';
import { MOST_OVERFILLS_NAMED, type ImportedPlanogram, type ImportPlan } from '@/domain/importing';
import { overfullFixtures, planOf } from '@/domain/layout';

import { PlanSketch } from './PlanSketch';

const SAMPLE_COUNT = 3;

function Planograms({ planograms }: { planograms: ImportedPlanogram[] }): ReactElement | null {
  const { t } = useTranslation();
  const [at, setAt] = useState(0);
  const shown = planograms[at] ?? planograms[0];
  const plan = useMemo(() => shown && planOf(shown.rows), [shown]);
  if (!shown || !plan) return null;
  const { planogram, positions } = shown.rows;
  const overfull = overfullFixtures(plan).length;
  const choices = planograms.map(({ rows, store }, value) => ({
    value,
    label: `${rows.planogram.name} (${store.name})`,
  }));
  return (
    <Panel>
      {planograms.length > 1 ? (
        <ChoiceField
          label={t('importing.fields.planogram')}
          choices={choices}
          value={planograms.indexOf(shown)}
          onChange={setAt}
        />
      ) : (
        <Copy variant="strong">{planogram.name}</Copy>
      )}
      <PlanSketch plan={plan} label={t('importing.sketch', { name: planogram.name })} />
      <Copy variant="note" ink="neutral">
        {[
          t(`importing.outcomes.${shown.outcome}`),
          t('importing.planogramSize', { widthCm: planogram.widthCm, heightCm: planogram.heightCm }),
          t('importing.positions', { count: positions.length }),
          ...(overfull > 0 ? [t('importing.overfull', { count: overfull })] : []),
        ].join(' · ')}
      </Copy>
    </Panel>
  );
}

/** Enough of what would be saved to see that the file is read right. */
export function PlannedChanges({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { products, stores, planograms, resizes, overfilled, unitsUsed } = plan;
  const units = [...new Set(Object.values(unitsUsed).flat())].map((unit) => t(`importing.units.${unit}`));
  const names = overfilled.map(({ planogram, store }) => `${planogram.name} (${store.name})`).join(', ');
  return (
    <>
      {overfilled.length > 0 && (
        <Notice
          tone="caution"
          icon="alert-triangle"
          text={t(overfilled.length < MOST_OVERFILLS_NAMED ? 'importing.overfills' : 'importing.overfillsMany', {
            names,
          })}
        />
      )}
      {resizes && <FitCaveat />}
      <Planograms planograms={planograms} />
      {products.length + stores.length > 0 && (
        <SectionTitle>
          {planograms.length > 0 ? t('importing.newProducts', { count: products.length }) : t('importing.samples')}
        </SectionTitle>
      )}
      {products.slice(0, SAMPLE_COUNT).map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
      {stores.slice(0, SAMPLE_COUNT).map(({ id, name, code, city }) => (
        <ListCard key={id} title={name} subtitle={[code, city].filter(Boolean).join(' · ')} leading="map-pin" />
      ))}
      {units.length > 0 && (
        <Copy variant="note" ink="neutral">
          {t('importing.readIn', { names: units.join(', ') })}
        </Copy>
      )}
    </>
  );
}
