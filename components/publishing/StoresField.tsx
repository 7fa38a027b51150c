import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StoreLimitSheet } from '@/components/team/StoreLimitSheet';
import { Button, Labelled, Pills } from '@/components/ui';
import type { Publication } from '@/domain/publishing';
import { useStores } from '@/hooks/stores/use-stores';

import { storesText } from './words';

interface StoresFieldProps {
  control: Control<Publication>;
  /** Where the last number went, if that is known. */
  lastIds?: string[];
}

export function StoresField({ control, lastIds }: StoresFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'storeIds' });
  const stores = (useStores('').data ?? []).map(({ store }) => store);
  const [isChoosing, setIsChoosing] = useState(false);
  const [shortcut, setShortcut] = useState<'last' | 'all' | null>(null);
  const [last, chosen] = [new Set(lastIds), new Set(field.value)];
  const all = stores.map(({ id }) => id);
  const shortcuts = { last: all.filter((id) => last.has(id)), all };
  const offered = (['last', 'all'] as const).filter((name) => shortcuts[name].length > 0);

  function choose(storeIds: string[], by: typeof shortcut): void {
    field.onChange(storeIds);
    setShortcut(by);
    setIsChoosing(false);
  }

  return (
    <Labelled
      label={t('publishing.stores.label')}
      hint={chosen.size > 0 ? storesText(stores.filter(({ id }) => chosen.has(id))) : undefined}
      error={fieldState.error && t('publishing.stores.required')}
    >
      <Pills
        label={t('publishing.stores.label')}
        choices={offered.map((value) => ({
          value,
          label: t(`publishing.stores.${value}`, { count: shortcuts[value].length }),
        }))}
        value={shortcut}
        onChange={(name) => name && choose(shortcuts[name], name)}
      />
      <Button kind="tinted" icon="search" label={t('publishing.stores.choose')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <StoreLimitSheet
          stores={stores}
          first={field.value}
          onDone={(storeIds) => choose(storeIds, null)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Labelled>
  );
}
