import type { AttachmentKind } from '@/domain/rows/tables';

export const MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES: Record<AttachmentKind, number> = {
  image: 20 * MEGABYTE,
  video: 200 * MEGABYTE,
  document: 50 * MEGABYTE,
};

export const MAX_VIDEO_SECONDS = 180;

/** Every accepted type. None of them is one that a browser runs, which rules out SVG and HTML. */
export const ATTACHMENT_TYPES: Record<string, { kind: AttachmentKind; extension: string }> = {
  'image/jpeg': { kind: 'image', extension: 'jpg' },
  'image/png': { kind: 'image', extension: 'png' },
  'image/webp': { kind: 'image', extension: 'webp' },
  'image/gif': { kind: 'image', extension: 'gif' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'video/quicktime': { kind: 'video', extension: 'mov' },
  'video/webm': { kind: 'video', extension: 'webm' },
  'video/3gpp': { kind: 'video', extension: '3gp' },
  'application/pdf': { kind: 'document', extension: 'pdf' },
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': { kind: 'document', extension: 'docx' },
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': { kind: 'document', extension: 'xlsx' },
};
