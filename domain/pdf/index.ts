export * from './document';
export * from './images';
export { PAPER_NAMES, PAPERS, type PaperName } from './paper';
export type { PdfOptions, PdfSource, PdfTexts } from './types';
