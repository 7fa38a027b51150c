import { foldForSearch } from '@/domain/rows';

/** Makes "Nestle" and "NESTLÉ" one brand, in a highlight rule and in a share of shelf alike. */
export function nameKey(name: string): string {
  return foldForSearch(name.trim());
}
