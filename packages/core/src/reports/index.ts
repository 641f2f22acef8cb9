export * from './csv.ts';
export * from './progress.ts';

/** Beyond this a PDF is hundreds of pages that nobody reads, and CSV serves better. */
export const MAX_PDF_ROWS = 20_000;
