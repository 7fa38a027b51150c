export * from './document';
export * from './images';
export { PAPER } from './paper';
export type { PdfOptions, PdfSource, PdfTexts } from './types';
