import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { dayText } from '@/components/publishing/words';
import { Copy, IconButton, Meter } from '@/components/ui';
import type { PlanProgress } from '@/domain/review';

import { joined } from './words';

interface PlanProgressListProps {
  plans: PlanProgress[];
  chosenId?: string;
  onChoose: (planId: string | undefined) => void;
}

function PlanCard(props: Omit<PlanProgressListProps, 'plans'> & { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const { plan, stores, done, late } = props.progress;
  const isChosen = plan.id === props.chosenId;
  const name = t('review.numbered', plan);
  const share = t('review.progress', { done, stores });
  return (
    <View
      testID="plan-progress"
      className={`w-72 rounded-card border pb-3 ${isChosen ? 'border-brand bg-brand-tint' : 'border-line bg-card'}`}
    >
      <View className="flex-row items-center pr-1">
        <Pressable
          role="checkbox"
          aria-checked={isChosen}
          aria-label={t('review.onlyPlan', { plan: name })}
          onPress={() => props.onChoose(isChosen ? undefined : plan.id)}
          className="flex-1 py-2.5 pl-4 active:opacity-60"
        >
          <Copy variant="strong" numberOfLines={1}>
            {name}
          </Copy>
          <Copy variant="note" ink="neutral" numberOfLines={1}>
            {joined(share, late === 0 && t('review.dueOn', { day: dayText(plan.dueOn) }))}
            {late > 0 && (
              <Copy variant="label" ink="alert">
                {` · ${t('review.lateStores', { n: late })}`}
              </Copy>
            )}
          </Copy>
        </Pressable>
        <IconButton
          once
          icon="chevron-right"
          label={t('review.openPlan', { plan: name })}
          onPress={() => router.push(`/published/${plan.id}`)}
        />
      </View>
      <View className="px-4">
        <Meter label={joined(name, share)} share={done / stores} tone={done === stores ? 'good' : 'brand'} />
      </View>
    </View>
  );
}

/** A bar for each published plan. Tapping one shows only its stores. */
export function PlanProgressList({ plans, ...choice }: PlanProgressListProps): ReactElement | null {
  if (plans.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={plans}
      keyExtractor={({ plan }) => plan.id}
      renderItem={({ item }) => <PlanCard progress={item} {...choice} />}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -16 }}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16 }}
    />
  );
}
