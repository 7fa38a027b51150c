// What expo-file-system's native side does, with Node's fetch. Load it outside Jest, whose phone presets replace fetch.

interface UploadOptions {
  headers: Record<string, string>;
  fieldName: string;
  mimeType: string;
  parameters: Record<string, string>;
}

/** Resolves for any status, and sends the name that the file has on disk. */
export async function postFile(url: string, name: string, bytes: Uint8Array, options: UploadOptions) {
  const body = new FormData();
  for (const [field, value] of Object.entries(options.parameters)) body.set(field, value);
  body.set(options.fieldName, new Blob([new Uint8Array(bytes)], { type: options.mimeType }), name);
  const reply = await fetch(url, { method: 'POST', headers: options.headers, body });
  return { status: reply.status, body: await reply.text(), headers: Object.fromEntries(reply.headers) };
}

export async function getFile(url: string, headers: Record<string, string>) {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`response has status ${reply.status}`);
  return new Uint8Array(await reply.arrayBuffer());
}
