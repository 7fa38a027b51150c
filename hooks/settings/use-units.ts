import i18next from 'i18next';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

import { added, singleChange, updated } from '@/domain/editing/change-set';
import { newRow, SETTINGS_ID } from '@/domain/rows';
import { lengthTerms, type Units } from '@/domain/units';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { watchQuery } from '@/services/database/live-query.service';
import { findRow } from '@/services/database/rows.queries';
import { selectUnits } from '@/services/settings/settings.queries';

const useShownUnits = create<Units>(() => 'cm');

function show(units: Units): void {
  if (units === useShownUnits.getState()) return;
  i18next.options.interpolation = { ...i18next.options.interpolation, defaultVariables: lengthTerms(units) };
  useShownUnits.setState(units);
  i18next.emit('unitsChanged');
}

/**
 * The `t` of `useTranslation` follows these by itself. A text from the imported `t` is right when it is made, but is
 * then memoised: give the component that shows it `key={useUnits()}`.
 */
export function useUnits(): Units {
  return useShownUnits();
}

/** Keeps texts in the workspace's units. Its read is queued ahead of any screen's, so no length shows in others first. */
export function useFollowUnits(): void {
  const { database } = useWorkspace();
  useLayoutEffect(
    () => watchQuery(database, selectUnits, ['settings'], { next: show, error: showFailure }),
    [database],
  );
}

/** For managers. */
export function useSetUnits(): (units: Units) => Promise<void> {
  const { database } = useWorkspace();
  return async (units) => {
    const row = await database.read((sql) => findRow(sql, 'settings', SETTINGS_ID));
    const change = row
      ? updated('settings', row, { units })
      : added('settings', newRow<'settings'>(SETTINGS_ID, { units }));
    await database.commit(singleChange(change));
  };
}
