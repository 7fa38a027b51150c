import { ATTACHMENT_PARENT_TYPES, ATTACHMENT_TYPES, type Attachment } from '@/domain/rows';

import type { Parent } from './media.types';

/* Names in the media folder are a stored format. They end as players and viewers on a phone expect. */

export function nameOfCopy({ id, mime }: Attachment): string {
  return `${id}.${ATTACHMENT_TYPES[mime]?.extension}`;
}

/** It names the parent, so that the file can be queued even if its entry is never written. */
export function nameOfOriginal({ id, parentType, parentId, mime }: Attachment): string {
  return `${id}.${parentType}.${parentId}.${ATTACHMENT_TYPES[mime]?.extension}`;
}

export function idInName(name: string): string {
  return name.slice(0, name.indexOf('.'));
}

/** Null for a downloaded copy. */
export function parentInName(name: string): Parent | null {
  const [, type, parentId] = name.split('.');
  const parentType = ATTACHMENT_PARENT_TYPES.find((one) => one === type);
  return parentType && parentId ? { parentType, parentId } : null;
}
