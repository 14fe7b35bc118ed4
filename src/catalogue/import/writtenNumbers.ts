/** A pattern for a number with a decimal point or comma. Web pages and PDFs set its minus as a dash. */
export const NUMBER = String.raw`[-+−‐-—]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][-+]?\d+)?`;

export const numberOf = (written: string): number => Number(written.replace(',', '.').replace(/^[−‐-—]/, '-'));
