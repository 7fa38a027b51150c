import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Gradually, Tag } from '@/components/ui';
import { compareText } from '@/domain/layout';
import { sortKey, type Finding } from '@/domain/rows';
import { reportedIn } from '@/domain/visits';

const AT_ONCE = 30;

function FindingLines({ finding: { kind, name, text, place } }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="finding" className="items-start gap-0.5">
      <Tag tone={kind === 'note' ? 'neutral' : 'caution'} label={t(`visits.kinds.${kind}`)} />
      {name ? <Copy variant="strong">{name}</Copy> : null}
      {text ? <Copy selectable>{text}</Copy> : null}
      {place ? (
        <Copy variant="note" ink="neutral">
          {place}
        </Copy>
      ) : null}
    </View>
  );
}

/** What a visit reported, by place. */
export function Findings({ findings }: { findings: Finding[] | null }): ReactElement {
  const { t } = useTranslation();
  const reported = reportedIn(findings ?? []).sort((one, other) =>
    compareText(sortKey(one.place), sortKey(other.place)),
  );
  if (reported.length === 0)
    return <Copy ink="neutral">{t(findings ? 'review.visit.noFindings' : 'review.visit.findingsOffline')}</Copy>;
  return (
    <Gradually items={reported} atFirst={AT_ONCE}>
      {(shown) => shown.map((finding) => <FindingLines key={finding.id} finding={finding} />)}
    </Gradually>
  );
}
