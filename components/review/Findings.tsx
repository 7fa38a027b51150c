import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, Tag } from '@/components/ui';
import { compareText } from '@/domain/layout';
import { sortKey, type Finding } from '@/domain/rows';
import { reportedIn } from '@/domain/visits';

const AT_ONCE = 30;

/** What a visit reported, by place. */
export function Findings({ findings }: { findings: Finding[] | null }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_ONCE);
  const reported = reportedIn(findings ?? []).sort((one, other) =>
    compareText(sortKey(one.place), sortKey(other.place)),
  );
  if (reported.length === 0)
    return <Copy ink="neutral">{t(findings ? 'review.visit.noFindings' : 'review.visit.findingsOffline')}</Copy>;
  const more = Math.min(reported.length - shown, AT_ONCE);
  return (
    <>
      {reported.slice(0, shown).map(({ id, kind, name, text, place }) => (
        <View key={id} testID="finding" className="items-start gap-0.5">
          <Tag tone={kind === 'note' ? 'neutral' : 'caution'} label={t(`visits.kinds.${kind}`)} />
          {name ? <Copy variant="strong">{name}</Copy> : null}
          {text ? <Copy selectable>{text}</Copy> : null}
          {place ? (
            <Copy variant="note" ink="neutral">
              {place}
            </Copy>
          ) : null}
        </View>
      ))}
      {more > 0 && (
        <Button kind="outline" label={t('review.showMore', { n: more })} onPress={() => setShown(shown + more)} />
      )}
    </>
  );
}
