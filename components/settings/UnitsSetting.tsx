import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labelled, Panel, Pills } from '@/components/ui';
import { UNITS } from '@/domain/units';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useSetUnits, useUnits } from '@/hooks/settings/use-units';
import { showFailure } from '@/hooks/ui/use-shown-toast';

/** Shown to managers only. */
export function UnitsSetting(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const setUnits = useSetUnits();
  if (useCurrentUser().role !== 'manager') return null;
  return (
    <Panel>
      <Labelled label={t('lengths.setting')} hint={t('lengths.settingHint')}>
        <Pills
          label={t('lengths.setting')}
          choices={UNITS.map((value) => ({ value, label: t(`lengths.names.${value}`) }))}
          value={units}
          onChange={(chosen) => chosen !== units && setUnits(chosen).catch(showFailure)}
        />
      </Labelled>
    </Panel>
  );
}
