// Latin letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };
const UNDECOMPOSED_LETTER = /[øßæœłđı]/g;
const ACCENTS_AND_TRADE_MARKS = /[\u0300-\u036f™]/g;

/** A run of Latin letters, of digits or of another script. */
export const WORD = /[a-z]+|[0-9]+|[\u0370-\u1fff\u3040-\ud7ff]+/g;

const foldUnicode = (text: string): string =>
    text
        .normalize('NFD')
        .replace(ACCENTS_AND_TRADE_MARKS, '')
        .normalize('NFKC')
        .toLowerCase()
        .replace(UNDECOMPOSED_LETTER, (letter) => PLAIN_LETTERS[letter]);

// Normalising is slow, and almost no name needs it.
const NOT_ASCII = /[^ -~]/;

/** Lower case, without accents. The plus sign tells "Buds+" from "Buds", so it becomes a word. */
export const foldText = (text: string): string =>
    (NOT_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase()).replace(/\+/g, ' plus ');

/** Folded text without its spacing and punctuation. */
export const runTogether = (folded: string): string => folded.match(WORD)?.join('') ?? '';

/** By code unit, so that every machine builds the same asset. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
