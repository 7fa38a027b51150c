import type { ReviewDetail } from './detail';
import type { AwaitingRow } from './filter';
import type { ReviewPage } from './page';

interface Freshness {
  /** False while the server is still working recent changes into its summaries. */
  isCurrent: boolean;
}

export interface ReviewReply extends ReviewPage, Freshness {}

export interface AwaitingReply extends Freshness {
  rows: AwaitingRow[];
}

export interface DetailReply extends Freshness {
  /** Null if there is no such row, as when its planogram has been deleted. */
  detail: ReviewDetail | null;
}
