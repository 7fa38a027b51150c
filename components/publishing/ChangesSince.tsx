import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifferenceList } from '@/components/differences/DifferenceList';
import { Button, Copy, Notice } from '@/components/ui';
import { differencesBetween } from '@/domain/compare';
import type { Plan } from '@/domain/layout';
import type { LoadedLayout } from '@/hooks/publishing/use-published-layout';

/** More would push the form out of view. */
const MOST_UNFOLDED = 3;

interface ChangesSinceProps {
  number: number;
  earlier: LoadedLayout;
  plan: Plan;
}

export function ChangesSince({ number, earlier: { layout, problem }, plan }: ChangesSinceProps): ReactElement | null {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const changes = useMemo(() => layout && differencesBetween(layout.plan, plan), [layout, plan]);
  if (problem) return <Notice tone="neutral" icon="info" text={t('publishing.changes.absent', { number })} />;
  if (!changes) return null;
  if (changes.length === 0)
    return <Notice tone="neutral" icon="info" text={t('publishing.changes.none', { number })} />;
  return (
    <View className="gap-1.5">
      <Copy role="heading" aria-level={3} variant="label" ink="neutral">
        {t('publishing.changes.since', { number, count: changes.length })}
      </Copy>
      <DifferenceList differences={isUnfolded ? changes : changes.slice(0, MOST_UNFOLDED)} voice="finding" />
      {!isUnfolded && changes.length > MOST_UNFOLDED && (
        <Button kind="outline" label={t('publishing.changes.all')} onPress={() => setIsUnfolded(true)} />
      )}
    </View>
  );
}
