import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, Copy } from '@/components/ui';
import type { ImportReport } from '@/domain/importing';

const INKS = { added: 'good', updated: 'brand', unchanged: 'neutral', refused: 'alert' } as const;

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const counts = { ...report, refused: report.refused.length };
  return (
    <Panel className="flex-row flex-wrap justify-around">
      {(Object.keys(INKS) as (keyof typeof INKS)[]).map((kind) => (
        <View key={kind} accessible className="items-center">
          <Copy variant="title" ink={counts[kind] > 0 ? INKS[kind] : 'neutral'} testID={`import-${kind}`}>
            {counts[kind]}
          </Copy>
          <Copy variant="caption" ink="neutral">
            {t(`importing.${kind}`)}
          </Copy>
        </View>
      ))}
    </Panel>
  );
}
