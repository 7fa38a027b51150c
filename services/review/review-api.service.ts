import {
  MOST_REVIEW_ROWS,
  rowKeyOf,
  type AwaitingReply,
  type AwaitingRow,
  type DetailQuery,
  type DetailReply,
  type ExportPage,
  type ExportRow,
  type ReviewFilter,
  type ReviewQuery,
  type ReviewReply,
} from '@/domain/review';
import type { Pace } from '@/domain/sheets';
import type { HttpClient } from '@/services/http/http-client.service';

const PATH = '/reports/review';

const hasRows = ({ rows }: Record<string, unknown>): boolean => Array.isArray(rows);

/** Its `limit` may be more than one reply holds. */
export async function fetchReview(http: HttpClient, wanted: ReviewQuery, signal?: AbortSignal): Promise<ReviewReply> {
  const query = { ...wanted, limit: Math.min(wanted.limit, MOST_REVIEW_ROWS) };
  const page = await http.request<ReviewReply>({ method: 'GET', path: PATH, query, signal, expects: hasRows });
  const rest = { ...wanted, offset: wanted.offset + query.limit, limit: wanted.limit - query.limit };
  if (rest.limit === 0 || rest.offset >= page.counts[wanted.view]) return page;
  // An edit between two replies can push a row from one into the next.
  const listed = new Set(page.rows.map(rowKeyOf));
  const later = (await fetchReview(http, rest, signal)).rows.filter((row) => !listed.has(rowKeyOf(row)));
  return { ...page, rows: [...page.rows, ...later] };
}

export async function fetchAwaiting(http: HttpClient, query: ReviewFilter): Promise<AwaitingRow[]> {
  return (await http.request<AwaitingReply>({ method: 'GET', path: `${PATH}/awaiting`, query, expects: hasRows })).rows;
}

export function fetchDetail(http: HttpClient, query: DetailQuery, signal?: AbortSignal): Promise<DetailReply> {
  const expects = (reply: object): boolean => 'detail' in reply;
  return http.request({ method: 'GET', path: `${PATH}/detail`, query, signal, expects });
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
      path: `${PATH}/export`,
      query,
      expects: hasRows,
    });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}
