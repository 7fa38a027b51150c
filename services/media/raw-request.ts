import axios, { type AxiosRequestConfig } from 'axios';

import type { RawReply } from './media.types';

/** Resolves with any reply, and rejects if there is none. */
export async function rawRequest(request: AxiosRequestConfig): Promise<RawReply> {
  const reply = await axios.request<string>({ ...request, responseType: 'text', validateStatus: null });
  return { status: reply.status, body: reply.data, headers: { ...reply.headers } as RawReply['headers'] };
}
