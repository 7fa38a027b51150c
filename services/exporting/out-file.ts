import { plainFileName } from '@/domain/file-name';
import type { SheetFormat } from '@/domain/sheets';

export interface OutFile {
  name: string;
  bytes: Uint8Array;
  mimeType: string;
  /** The type as iOS names it. */
  UTI: string;
}

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

/** The title may be any text. */
export function sheetFile(title: string, format: SheetFormat, bytes: Uint8Array): OutFile {
  return { name: `${plainFileName(title) || format}.${format}`, bytes, ...TYPES[format] };
}
