// What expo-file-system's native side does, with Node's fetch. Load it outside Jest, whose phone presets replace fetch.

import { aJpeg, uploadForm } from './files';

interface UploadOptions {
  headers: Record<string, string>;
  httpMethod: string;
}

/** Sends the bytes as the body, and resolves for any status. */
export async function postFile(url: string, _name: string, bytes: Uint8Array, { httpMethod, headers }: UploadOptions) {
  const reply = await fetch(url, { method: httpMethod, headers, body: new Uint8Array(bytes) });
  return { status: reply.status, body: await reply.text(), headers: Object.fromEntries(reply.headers) };
}

/** As a colleague's program would, by the multipart call. */
export async function attachPhoto(serverUrl: string, token: string, fields: Record<string, string>, name: string) {
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${serverUrl}/attachments`, { method: 'POST', headers, body: uploadForm(fields, aJpeg(), name) });
}

export async function getFile(url: string, headers: Record<string, string>) {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`response has status ${reply.status}`);
  return new Uint8Array(await reply.arrayBuffer());
}
