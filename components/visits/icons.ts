import type { IconName } from '@/components/ui';
import type { Finding } from '@/domain/rows';

export const FINDING_ICONS: Record<Finding['kind'], IconName> = {
  done: 'check',
  outOfStock: 'slash',
  missing: 'help-circle',
  unknownCode: 'hash',
  note: 'edit-3',
  photo: 'camera',
};
