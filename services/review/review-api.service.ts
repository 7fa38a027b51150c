import type {
  DetailQuery,
  DetailReply,
  ExportPage,
  ExportRow,
  ReviewFilter,
  ReviewQuery,
  ReviewReply,
} from '@/domain/review';
import type { Pace } from '@/domain/sheets';
import type { HttpClient } from '@/services/http/http-client.service';

const hasRows = ({ rows }: Record<string, unknown>): boolean => Array.isArray(rows);

export function fetchReview(http: HttpClient, query: ReviewQuery, signal?: AbortSignal): Promise<ReviewReply> {
  return http.request({ method: 'GET', path: '/reports/review', query, signal, expects: hasRows });
}

export function fetchDetail(http: HttpClient, query: DetailQuery, signal?: AbortSignal): Promise<DetailReply> {
  const expects = (reply: object): boolean => 'detail' in reply;
  return http.request({ method: 'GET', path: '/reports/review/detail', query, signal, expects });
}

/** Every row that passes the filter. `expected` is how many that should be, for the progress. */
export async function fetchExport(
  http: HttpClient,
  filter: ReviewFilter,
  expected: number,
  pace: Pace,
): Promise<ExportRow[]> {
  const rows: ExportRow[] = [];
  for (let after: string | null | undefined; after !== null;) {
    await pace(rows.length / Math.max(expected, rows.length, 1));
    const query: object = { ...filter, after };
    const page: ExportPage = await http.request({
      method: 'GET',
      path: '/reports/review/export',
      query,
      expects: hasRows,
    });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}
