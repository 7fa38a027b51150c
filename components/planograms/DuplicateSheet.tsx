import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormSheet, FormText } from '@/components/ui';
import { duplicatePlanogram } from '@/domain/editing';
import { planogramFields, type Planogram } from '@/domain/rows';
import { usePlanogramActions, useStoreName } from '@/hooks/planograms/use-planograms';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useStores } from '@/hooks/stores/use-stores';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

const copyFields = planogramFields.pick({ name: true, storeId: true });

type CopyFields = Pick<Planogram, 'name' | 'storeId'>;

function StoreField({ control }: { control: Control<CopyFields> }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores('').data ?? [];
  const { field } = useController({ control, name: 'storeId' });
  return (
    <ChoiceField
      label={t('planograms.store')}
      choices={stores.map(({ store }) => ({ value: store.id, label: `${store.name} (${store.code})` }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function DuplicateSheet({ planogram, onClose }: { planogram: Planogram; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { change } = usePlanogramActions();
  const isSingleStore = useCurrentUser().singleStoreId !== null;
  // A name with no room for another word is offered as it is.
  const form = useCheckedForm(copyFields, {
    name: copyFields.shape.name.safeParse(t('planograms.copyName', { name: planogram.name })).data ?? planogram.name,
    storeId: planogram.storeId,
  });
  const store = useStoreName(useWatch({ control: form.control, name: 'storeId' })) ?? '';

  async function save(fields: CopyFields): Promise<void> {
    await change(planogram.id, (plan, newId) => duplicatePlanogram(plan, fields, newId));
    showToast({ text: t('planograms.duplicated', { name: fields.name, store }) });
    onClose();
  }

  return (
    <FormSheet form={form} title={t('planograms.duplicate')} onSubmit={save} onClose={onClose}>
      <FormText control={form.control} name="name" label={t('planograms.name')} />
      {!isSingleStore && <StoreField control={form.control} />}
    </FormSheet>
  );
}
