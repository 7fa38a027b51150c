export * from './document';
export { PAPER } from './paper';
export type { PdfOptions, PdfSource, PdfTexts } from './types';
