import {
  ATTACHMENT_TYPES,
  MAX_ATTACHMENT_BYTES,
  MAX_VIDEO_SECONDS,
  type Attachment,
  type AttachmentKind,
} from '@/domain/rows';

const MAX_NAME_LENGTH = 200;

/** A phone's camera stops a few frames past the limit that it was given. */
const SPARE_SECONDS = 1;

export type FileProblem =
  | { reason: 'empty' }
  | { reason: 'type' }
  | { reason: 'size'; kind: AttachmentKind; sizeBytes: number }
  | { reason: 'length'; seconds: number };

/** The file breaks a limit, and nothing was stored. */
export class RefusedFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`The file was refused (${problem.reason}).`);
  }
}

export interface MeasuredFile {
  name: string;
  mime: string | null;
  sizeBytes: number;
  seconds?: number;
}

export type FileFacts = Pick<Attachment, 'kind' | 'fileName' | 'mime' | 'sizeBytes'>;

/** A name that the server takes and that ends as its content does, so a converted `IMG_1.HEIC` is `IMG_1.jpg`. */
export function nameWithExtension(name: string, extension: string): string {
  const stem = name.replace(/\.[a-z][a-z0-9]{1,3}$|\.3gp$/i, '').slice(0, MAX_NAME_LENGTH);
  return `${stem.replace(/[\0-\x1f/\\\ud800-\udfff]/gu, '').trim() || extension}.${extension}`;
}

/** Throws a `RefusedFileError` for a file that is empty, or past the limits of type, size or length. */
export function admitFile({ name, mime, sizeBytes, seconds = 0 }: MeasuredFile): FileFacts {
  if (sizeBytes === 0) throw new RefusedFileError({ reason: 'empty' });
  const type = mime === null ? undefined : ATTACHMENT_TYPES[mime];
  if (mime === null || !type) throw new RefusedFileError({ reason: 'type' });
  const { kind, extension } = type;
  if (sizeBytes > MAX_ATTACHMENT_BYTES[kind]) throw new RefusedFileError({ reason: 'size', kind, sizeBytes });
  // A browser gives an endless length for a WebM recording that states none.
  if (Number.isFinite(seconds) && seconds >= MAX_VIDEO_SECONDS + SPARE_SECONDS) {
    throw new RefusedFileError({ reason: 'length', seconds });
  }
  return { kind, fileName: nameWithExtension(name, extension), mime, sizeBytes };
}
