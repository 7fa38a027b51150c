import { t } from 'i18next';

import { showToast } from '@/hooks/ui/use-shown-toast';

export function sayNotSaved({ message }: Error): void {
  showToast({ kind: 'error', text: t('common.saveFailed', { reason: message }) });
}
