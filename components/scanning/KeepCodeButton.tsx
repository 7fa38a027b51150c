import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { useKeepUnknownCode } from '@/hooks/visits/use-keep-unknown-code';

interface KeepCodeButtonProps {
  code: string;
  storeId: string;
  planogramId?: string;
}

/** Reports a code that the catalogue lacks to the managers, once. */
export function KeepCodeButton({ code, ...site }: KeepCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const keepCode = useKeepUnknownCode();
  const [state, setState] = useState<'offered' | 'saving' | 'kept'>('offered');

  function keep(): void {
    setState('saving');
    keepCode(code, site).then(
      () => setState('kept'),
      (error: Error) => {
        setState('offered');
        showFailure(error);
      },
    );
  }

  if (state === 'kept') return <Notice tone="good" icon="check" text={t('scanning.kept')} />;
  return <Button kind="tinted" icon="flag" label={t('scanning.keep')} busy={state === 'saving'} onPress={keep} />;
}
