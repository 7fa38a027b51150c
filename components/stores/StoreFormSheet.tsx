import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, FormText } from '@/components/ui';
import { storeFields, type Fields } from '@/domain/rows';
import { useStoreActions, type ListedStore } from '@/hooks/stores/use-stores';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { ask } from '@/hooks/ui/use-question';
import { showFailure } from '@/hooks/ui/use-shown-toast';

/** Edits `listed`, or adds a store. */
export function StoreFormSheet({ listed, onClose }: { listed?: ListedStore; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const actions = useStoreActions();
  const form = useCheckedForm(storeFields, listed?.store ?? { name: '', code: '', city: '' });

  async function save(values: Fields<'stores'>, touched: Partial<Fields<'stores'>>): Promise<void> {
    const holder = await actions.withCode(values.code);
    if (holder && holder.id !== listed?.store.id) {
      form.setError('code', { message: t('stores.codeTaken', { name: holder.name }) });
      return;
    }
    await (listed ? actions.edit(listed.store.id, touched) : actions.add(values));
    onClose();
  }

  async function remove({ store, planogramCount }: ListedStore): Promise<void> {
    const agreed = await ask({
      title: t('stores.deleteTitle', { name: store.name }),
      message: t('stores.deleteMessage', { count: planogramCount }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await actions.remove(store.id).then(onClose, showFailure);
  }

  return (
    <FormSheet
      form={form}
      title={t(listed ? 'stores.edit' : 'stores.add')}
      onSubmit={save}
      onClose={onClose}
      footer={
        listed && (
          <Button kind="dangerTinted" icon="trash-2" label={t('stores.delete')} onPress={() => remove(listed)} />
        )
      }
    >
      <FormText control={form.control} name="name" label={t('stores.name')} />
      <FormText
        control={form.control}
        name="code"
        label={t('stores.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText control={form.control} name="city" label={t('stores.city')} />
    </FormSheet>
  );
}
