import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AssignmentScreen } from '@/components/publishing/AssignmentScreen';
import { PublishedScreen } from '@/components/publishing/PublishedScreen';

export default function PublishedRoute(): ReactElement {
  const { id, assignment } = useLocalSearchParams<{ id: string; assignment?: string }>();
  return assignment ? <AssignmentScreen assignmentId={assignment} /> : <PublishedScreen planId={id} />;
}
