import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VisitScreen } from '@/components/review/VisitScreen';

export default function VisitRoute(): ReactElement {
  const { id, storeId, visitId } = useLocalSearchParams<{ id: string; storeId: string; visitId?: string }>();
  return <VisitScreen key={`${storeId}/${id}`} id={id} storeId={storeId} visitId={visitId} />;
}
