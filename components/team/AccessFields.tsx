import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormChoice } from '@/components/ui';
import type { Role, Store } from '@/domain/rows';

interface Access {
  role: Role;
  singleStoreId?: string | null;
}

interface AccessFieldsProps<Values extends Access> {
  control: Control<Values>;
  stores: Store[];
}

/** A user's role and single store. */
export function AccessFields<Values extends Access>({ control, stores }: AccessFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'singleStoreId' as FieldPath<Values> });
  const storeId = field.value as string | null;
  const isDeleted = storeId !== null && !stores.some(({ id }) => id === storeId);
  const storeChoices = [
    { value: null, label: t('team.allStores') },
    ...(isDeleted ? [{ value: storeId, label: t('team.deletedStore') }] : []),
    ...stores.map(({ id, name, code }) => ({ value: id, label: t('team.storeChoice', { name, code }) })),
  ];
  return (
    <>
      <FormChoice
        control={control}
        name={'role' as FieldPath<Values>}
        label={t('team.role')}
        hint={t('team.roleHint')}
        choices={(['field', 'manager'] as const).map((role) => ({ value: role, label: t(`team.roles.${role}`) }))}
      />
      <ChoiceField label={t('team.singleStore')} choices={storeChoices} value={storeId} onChange={field.onChange} />
    </>
  );
}
