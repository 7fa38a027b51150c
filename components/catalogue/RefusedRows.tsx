import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Panel, Copy, SectionTitle } from '@/components/ui';
import type { RefusedRow } from '@/domain/importing';
import { useFaultText } from '@/hooks/catalogue/use-fault-text';

const FIRST_SHOWN = 10;
const SHOWN_PER_TAP = 200;

export function RefusedRows({ rows }: { rows: RefusedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('importing.refusedRows')}</SectionTitle>
      <Panel>
        {rows.slice(0, shown).map(({ line, fault }) => (
          <View key={line} accessible testID="refused-row">
            <Copy variant="label" ink="alert">
              {t('importing.line', { line })}
            </Copy>
            <Copy variant="note" ink="neutral">
              {faultText(fault)}
            </Copy>
          </View>
        ))}
        {rows.length > shown && (
          <Button
            label={t('importing.showMore', { count: rows.length - shown })}
            kind="tinted"
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        )}
      </Panel>
    </>
  );
}
