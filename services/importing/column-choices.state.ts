import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ImportOptions, SheetKind } from '@/domain/importing';
import { foldCase } from '@/domain/rows';

type Columns = ImportOptions['columns'];

const MOST_REMEMBERED = 30;

/** The columns that the user chose for each row of headers, the latest first. Kept on this device only. */
export const columnChoices = createStore<{ choices: [string, Columns][] }>()(
  persist(() => ({ choices: [] as [string, Columns][] }), {
    name: 'import-columns',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function headersKey(kind: SheetKind, headers: string[]): string {
  return [kind, ...headers.map(foldCase)].join('\n');
}

export function rememberColumns(key: string, columns: Columns): void {
  const others = columnChoices.getState().choices.filter(([other]) => other !== key);
  void columnChoices.setState({ choices: [[key, columns], ...others.slice(0, MOST_REMEMBERED - 1)] });
}
