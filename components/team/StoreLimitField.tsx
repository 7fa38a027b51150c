import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Labelled, Pills } from '@/components/ui';
import type { Store } from '@/domain/rows';

import { StoreLimitSheet } from './StoreLimitSheet';

export function limitText({ length: count }: readonly string[]): string {
  return count === 0 ? translate('team.limit.none') : translate('team.limit.count', { count });
}

interface StoreLimitFieldProps {
  stores: Store[];
  /** Null for all stores, also those added later. */
  value: string[] | null;
  onChange: (storeIds: string[] | null) => void;
}

export function StoreLimitField({ stores, value, onChange }: StoreLimitFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choices = [
    { value: false, label: t('team.allStores') },
    { value: true, label: t('team.limit.chosen') },
  ];

  function finish(storeIds: string[]): void {
    onChange(storeIds);
    setIsOpen(false);
  }

  return (
    <Labelled label={t('team.limit.label')} hint={value ? t('team.limit.hint') : undefined}>
      <Pills
        label={t('team.limit.label')}
        choices={choices}
        value={value !== null}
        onChange={(isLimited) => (isLimited ? setIsOpen(true) : onChange(null))}
      />
      {value && (
        <Button
          kind="tinted"
          label={t('team.limit.change', { stores: limitText(value) })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <StoreLimitSheet stores={stores} first={value ?? []} onDone={finish} onClose={() => setIsOpen(false)} />
      )}
    </Labelled>
  );
}
