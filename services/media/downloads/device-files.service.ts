import type { Attachment } from '@/domain/rows';
import { idInName, nameOfCopy, nameOfOriginal } from '@/services/media/file-names';
import type { MediaApi, MediaFolder, PickedFile } from '@/services/media/media.types';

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
    this.names = new Map(names.map((name) => [idInName(name), name]));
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
    const name = nameOfOriginal(attachment);
    await this.folder.keep(name, file);
    this.arrived(attachment.id, name);
  }

  /** Callers that ask for the same file share one download. It rejects as `MediaApi` does. */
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
    const name = nameOfCopy(attachment);
    await this.api.download(attachment, name, { signal: this.closed, onProgress: () => undefined });
    this.arrived(attachment.id, name);
  }

  private arrived(id: string, name: string): void {
    this.names.set(id, name);
    this.listeners.forEach((listener) => listener(id));
  }
}
