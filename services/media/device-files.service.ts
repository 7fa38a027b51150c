import { ATTACHMENT_TYPES, type Attachment } from '@/domain/rows';

import type { MediaApi, MediaFolder, PickedFile } from './media.types';

/** Players and viewers on a phone go by the extension. */
function nameFor({ id, mime }: Attachment): string {
  return `${id}.${ATTACHMENT_TYPES[mime]?.extension}`;
}

/** The attachments whose content is on this device: the user's own, and downloaded copies. */
export class DeviceFiles {
  private readonly names: Map<string, string>;
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly listeners = new Set<(id: string) => void>();

  constructor(
    private readonly folder: MediaFolder,
    private readonly api: MediaApi,
    private readonly closed: AbortSignal,
    names: string[],
  ) {
    this.names = new Map(names.map((name) => [name.slice(0, name.lastIndexOf('.')), name]));
  }

  has(id: string): boolean {
    return this.names.has(id);
  }

  ids(): string[] {
    return [...this.names.keys()];
  }

  nameOf(id: string): string | undefined {
    return this.names.get(id);
  }

  /** Null if the file is not on the device. Never store it: it holds only until the app closes. */
  async uriOf(id: string): Promise<string | null> {
    const name = this.names.get(id);
    return name ? this.folder.uriOf(name) : null;
  }

  /** `listener` hears the id of each file that arrives or leaves. */
  subscribe(listener: (id: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async keep(attachment: Attachment, file: PickedFile): Promise<void> {
    await this.folder.keep(nameFor(attachment), file);
    this.arrived(attachment);
  }

  /** Callers that ask for the same file share one download. It rejects with an `ApiError`. */
  download(attachment: Attachment): Promise<void> {
    const { id } = attachment;
    if (this.has(id)) return Promise.resolve();
    const download = this.downloads.get(id) ?? this.fetch(attachment).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    return download;
  }

  async remove(id: string): Promise<void> {
    const name = this.names.get(id);
    if (!name) return;
    this.names.delete(id);
    this.listeners.forEach((listener) => listener(id));
    await this.folder.remove(name);
  }

  private async fetch(attachment: Attachment): Promise<void> {
    await this.api.download(attachment, nameFor(attachment), { signal: this.closed, onProgress: () => undefined });
    this.arrived(attachment);
  }

  private arrived(attachment: Attachment): void {
    this.names.set(attachment.id, nameFor(attachment));
    this.listeners.forEach((listener) => listener(attachment.id));
  }
}
