import { useTranslation } from 'react-i18next';

import type { HighlightRule } from '@/domain/rows';
import { useProduct } from '@/hooks/catalogue/use-product';

export function useProductName(id: string): string {
  const { t } = useTranslation();
  const { data, loading } = useProduct(id);
  return loading ? '' : (data?.name ?? t('highlights.unknownProduct'));
}

/** A rule's condition, as in "Brand = Acme". */
export function useRuleText({ field, op, value }: HighlightRule): string {
  const { t } = useTranslation();
  const productName = useProductName(value);
  return t(`highlights.conditions.${op}`, {
    field: t(`highlights.fields.${field}`),
    value: field === 'productId' ? productName : value,
  });
}
