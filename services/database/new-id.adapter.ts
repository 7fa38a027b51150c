import { randomUUID } from 'expo-crypto';

import { orderedId } from '@/domain/rows';

export function newId(): string {
  return orderedId(randomUUID(), Date.now());
}
