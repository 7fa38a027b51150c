import axios, { type AxiosResponse } from 'axios';

import { CallError, errorForReply, isRecord } from './call-error';
import { encodeBody } from './request-body';
import { SilenceTimer } from './silence-timer.service';

const SILENCE_LIMIT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  token?: string | null;
  /** Called when the server no longer accepts the current token. */
  onUnauthorized?: () => void;
  /** How long a call may go with nothing sent or received. */
  timeoutMs?: number;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  signal?: AbortSignal;
  /** Tells the server's reply from a Wi-Fi portal's. By default any JSON object or a 204 passes. */
  expects?: (body: Record<string, unknown>) => boolean;
  /** The server takes gzip, so a large body is compressed. */
  compress?: boolean;
}

function parsedOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export class HttpClient {
  readonly baseUrl: string;
  token: string | null;

  constructor(private readonly options: HttpClientOptions) {
    this.baseUrl = options.baseUrl;
    this.token = options.token ?? null;
  }

  /** For uploads, downloads and images, which do not go through `request`. */
  authHeaders(): Record<string, string> {
    return this.token === null ? {} : { Authorization: `Bearer ${this.token}` };
  }

  /** Rejects with a `CallError` only. */
  async request<Reply>(request: HttpRequest): Promise<Reply> {
    const { token } = this;
    const { status, data: text, headers } = await this.send(request);
    const data = parsedOrNothing(text);
    const { expects } = request;
    const isExpected = isRecord(data) ? (expects?.(data) ?? true) : status === 204 && !expects;
    if (status >= 200 && status < 300 && isExpected) return data as Reply;
    // A late 401 for a token that has since been replaced says nothing about the new one.
    if (status === 401 && token === this.token) this.options.onUnauthorized?.();
    throw errorForReply(status, data, String(headers['retry-after'] ?? ''));
  }

  /** Whether the server answers at all, even to say that it is unwell. */
  isInReach(): Promise<boolean> {
    return this.request({ method: 'GET', path: '/health' }).then(
      () => true,
      ({ kind }: CallError) => kind !== 'offline' && kind !== 'timeout',
    );
  }

  private async send(request: HttpRequest): Promise<AxiosResponse<string>> {
    const { signal } = request;
    const body = await encodeBody(request.body, request.compress);
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const silence = new SilenceTimer(this.options.timeoutMs ?? SILENCE_LIMIT_MS, body.size, abort);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await axios.request<string>({
        method: request.method,
        baseURL: this.baseUrl,
        url: request.path,
        params: request.query,
        data: body.data,
        headers: { ...this.authHeaders(), ...body.headers },
        signal: controller.signal,
        validateStatus: null,
        transformRequest: [],
        responseType: 'text',
        onUploadProgress: () => silence.noteProgress(),
        // Only the event counts: its numbers are of compressed bytes on one platform, and -1 on another.
        onDownloadProgress: () => silence.noteReply(),
      });
    } catch {
      throw new CallError(controller.signal.aborted && !signal?.aborted ? 'timeout' : 'offline');
    } finally {
      silence.stop();
      signal?.removeEventListener('abort', abort);
    }
  }
}
