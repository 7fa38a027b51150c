export * from './document';
export * from './images';
export { PAPER_NAMES, PAPERS, type PaperName } from './paper';
export { PDF_KINDS, type PdfOptions, type PdfSource, type PdfTexts } from './types';
