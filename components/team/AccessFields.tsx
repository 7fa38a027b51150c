import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormChoice } from '@/components/ui';
import type { Access } from '@/domain/accounts/requests';
import { mayUseStore, type Store } from '@/domain/rows';

import { StoreLimitField } from './StoreLimitField';

interface AccessFieldsProps<Values extends Access> {
  control: Control<Values>;
  stores: Store[];
}

/** A user's role, the stores that they may work in, and their single store. */
export function AccessFields<Values extends Access>({ stores, ...form }: AccessFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const control = form.control as unknown as Control<Access>;
  const isManager = useWatch({ control, name: 'role' }) === 'manager';
  const { field: single } = useController({ control, name: 'singleStoreId' });
  const { field: limit } = useController({ control, name: 'storeIds' });
  const storeId = single.value ?? null;
  const storeIds = (!isManager && limit.value) || null;
  const isDeleted = storeId !== null && !stores.some(({ id }) => id === storeId);
  const storeChoices = [
    { value: null, label: t('team.noSingleStore') },
    ...(isDeleted ? [{ value: storeId, label: t('team.deletedStore') }] : []),
    ...stores
      .filter(({ id }) => id === storeId || mayUseStore({ storeIds }, id))
      .map(({ id, name, code }) => ({ value: id, label: t('team.storeChoice', { name, code }) })),
  ];

  function changeLimit(chosen: string[] | null): void {
    limit.onChange(chosen);
    if (storeId && !mayUseStore({ storeIds: chosen }, storeId)) single.onChange(null);
  }

  return (
    <>
      <FormChoice
        control={control}
        name="role"
        label={t('team.role')}
        hint={t('team.roleHint')}
        choices={(['field', 'manager'] as const).map((role) => ({ value: role, label: t(`team.roles.${role}`) }))}
      />
      {!isManager && <StoreLimitField stores={stores} value={storeIds} onChange={changeLimit} />}
      <ChoiceField label={t('team.singleStore')} choices={storeChoices} value={storeId} onChange={single.onChange} />
    </>
  );
}
