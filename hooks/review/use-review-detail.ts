import { useState } from 'react';

import { verdictOn } from '@/domain/publishing';
import type { DetailQuery, DetailReply } from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import { useToday } from '@/hooks/publishing/use-today';
import { selectHeldDetail } from '@/services/review/held-review.queries';
import { fetchDetail } from '@/services/review/review-api.service';

import { useReport, type Report } from './use-report';
import { useVerdictsOn } from './use-verdicts';

const SOURCES = { fetch: fetchDetail, held: selectHeldDetail };

export type DetailAddress = Omit<DetailQuery, 'today'>;

/** `verdict` also counts those that this device has not sent yet. */
export function useReviewDetail(address: DetailAddress): Report<DetailReply> & { verdict: Verdict | null } {
  const report = useReport(SOURCES, { ...address, today: useToday() });
  const [fetched, setFetched] = useState<DetailReply>();
  if (!report.trouble && report.data && report.data !== fetched) setFetched(report.data);
  // Losing the signal takes neither the visit nor a half-typed note off the screen.
  const data = report.trouble && fetched ? fetched : report.data;
  const { visit, verdict } = data?.detail ?? {};
  const own = useVerdictsOn(visit ? [visit.id] : []).get(visit?.id ?? '') ?? [];
  return { ...report, data, verdict: verdictOn(visit?.id, verdict ? [...own, verdict] : own) };
}
