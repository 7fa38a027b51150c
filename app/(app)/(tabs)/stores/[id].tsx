import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanogramsScreen } from '@/components/planograms/PlanogramsScreen';

export default function StoreRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanogramsScreen key={id} storeId={id} />;
}
