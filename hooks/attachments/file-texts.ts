import { t } from 'i18next';

import { RefusedFileError } from '@/domain/media/admit-file';
import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, MAX_VIDEO_SECONDS, MEGABYTE } from '@/domain/rows';
import { NotQueuedError } from '@/services/media/media-errors';

const KILOBYTE = 1024;

/** Rounds up, so that a file just past a limit never reads as if it met it. */
export function sizeText(bytes: number): string {
  if (bytes < MEGABYTE) return t('attachments.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
  return t('attachments.megabytes', { size: Math.ceil((bytes / MEGABYTE) * 10) / 10 });
}

/** Why a file was not attached, with the limit that it broke. */
export function refusalText(name: string, error: Error): string {
  if (error instanceof NotQueuedError) return t('attachments.refusals.notQueued', { name, reason: error.message });
  if (!(error instanceof RefusedFileError)) return t('attachments.refusals.other', { name, reason: error.message });
  const { problem } = error;
  if (problem.reason === 'empty') return t('attachments.refusals.empty', { name });
  if (problem.reason === 'size') {
    const limit = sizeText(MAX_ATTACHMENT_BYTES[problem.kind]);
    return t(`attachments.refusals.size.${problem.kind}`, { name, size: sizeText(problem.sizeBytes), limit });
  }
  if (problem.reason === 'length') return t('attachments.refusals.length', { name, minutes: MAX_VIDEO_SECONDS / 60 });
  const types = Object.values(ATTACHMENT_TYPES).map(({ extension }) => extension.toUpperCase());
  return t('attachments.refusals.type', { name, types: types.join(', ') });
}
