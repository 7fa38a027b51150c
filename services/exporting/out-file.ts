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

const LONGEST_TITLE = 60;

/** The title may be any text. */
export function sheetFile(title: string, format: SheetFormat, bytes: Uint8Array): OutFile {
  const plain = title.replace(/[\s\0-\x1f/\\:*?"<>|#%.]+/g, ' ');
  return { name: `${[...plain].slice(0, LONGEST_TITLE).join('').trim()}.${format}`, bytes, ...TYPES[format] };
}
