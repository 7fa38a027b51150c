import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Gradually, Panel, SectionTitle } from '@/components/ui';
import type { ImportReport, Remark } from '@/domain/importing';
import { useFaultText } from '@/hooks/importing/use-fault-text';

const FIRST_SHOWN = 5;
const SHOWN_PER_TAP = 100;

function RemarkList({ sort, remarks }: { sort: 'refused' | 'adjusted'; remarks: Remark[] }): ReactElement | null {
  const { t } = useTranslation();
  const faultText = useFaultText();
  if (remarks.length === 0) return null;
  return (
    <>
      <SectionTitle>{t(`importing.remarks.${sort}`, { count: remarks.length })}</SectionTitle>
      <Panel>
        <Gradually items={remarks} atFirst={FIRST_SHOWN} perTap={SHOWN_PER_TAP}>
          {(shown) =>
            shown.map(({ place, fault }, index) => (
              <View key={index} accessible testID={`${sort}-row`}>
                <Copy variant="label" ink={sort === 'refused' ? 'alert' : 'caution'}>
                  {typeof place === 'number' ? t('importing.line', { line: place }) : place}
                </Copy>
                <Copy variant="note" ink="neutral">
                  {faultText(fault)}
                </Copy>
              </View>
            ))
          }
        </Gradually>
      </Panel>
    </>
  );
}

export function Remarks({ report }: { report: ImportReport }): ReactElement {
  return (
    <>
      <RemarkList sort="refused" remarks={report.refused} />
      <RemarkList sort="adjusted" remarks={report.adjusted} />
    </>
  );
}
