import { IMPORT_KINDS, type ImportKind } from '@/domain/importing';
import { mayEdit } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';

/** What the user may bring in. */
export function useImportKinds(): ImportKind[] {
  const user = useCurrentUser();
  return IMPORT_KINDS.filter((kind) => mayEdit(user, kind === 'pictures' ? 'products' : kind));
}
