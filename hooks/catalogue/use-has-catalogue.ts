import { useHoldings } from '@/hooks/sync/use-holdings';

/** Whether every product and store is on the device. Until then, a code could be added a second time. */
export function useHasCatalogue(): boolean {
  return useHoldings((held) => held.hasCatalogue);
}
