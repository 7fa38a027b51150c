import axios, { type AxiosResponse } from 'axios';

import { CallError, errorForReply, isRecord } from './call-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  token?: string | null;
  /** Called when the server no longer accepts the current token. */
  onUnauthorized?: () => void;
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
  /** Counts the timeout from the last upload progress, for a body that cannot be made smaller. */
  patient?: boolean;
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
    const { status, data, headers } = await this.send(request);
    const { expects } = request;
    const isExpected = isRecord(data) ? (expects?.(data) ?? true) : status === 204 && !expects;
    if (status >= 200 && status < 300 && isExpected) return data as Reply;
    // A late 401 for a token that has since been replaced says nothing about the new one.
    if (status === 401 && token === this.token) this.options.onUnauthorized?.();
    throw errorForReply(status, data, String(headers['retry-after'] ?? ''));
  }

  private async send({ method, path, query, body, signal, patient }: HttpRequest): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let ended = false;
    const restartTimer = (): void => {
      clearTimeout(timer);
      if (!ended) timer = setTimeout(abort, this.options.timeoutMs ?? REQUEST_TIMEOUT_MS);
    };
    restartTimer();
    signal?.addEventListener('abort', abort);
    try {
      return await axios.request({
        method,
        baseURL: this.baseUrl,
        url: path,
        params: query,
        data: body,
        headers: this.authHeaders(),
        signal: controller.signal,
        validateStatus: null,
        onUploadProgress: patient ? restartTimer : undefined,
      });
    } catch {
      throw new CallError(controller.signal.aborted && !signal?.aborted ? 'timeout' : 'offline');
    } finally {
      ended = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }
}
