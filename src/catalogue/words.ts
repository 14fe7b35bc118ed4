// Latin letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };
const UNDECOMPOSED_LETTER = /[øßæœłđı]/g;
const ACCENTS_AND_TRADE_MARKS = /[\u0300-\u036f™]/g;

// A run of Latin letters, of digits or of another script. The plus sign tells "Buds+" from "Buds", so it is a word.
const WORD = /[a-z]+|[0-9]+|[\u0370-\u1fff\u3040-\ud7ff]+|\+/g;

/** Lower-case words without accents or punctuation: "WH-1000XM4" gives wh, 1000, xm, 4. */
export const splitWords = (text: string): string[] => {
    const folded = text
        .normalize('NFD')
        .replace(ACCENTS_AND_TRADE_MARKS, '')
        .normalize('NFKC')
        .toLowerCase()
        .replace(UNDECOMPOSED_LETTER, (letter) => PLAIN_LETTERS[letter]);
    return (folded.match(WORD) ?? []).map((word) => (word === '+' ? 'plus' : word));
};

/** Words as a person or a device gives them, who may shorten the two brands that have an ampersand. */
export const splitTypedWords = (text: string): string[] =>
    splitWords(text.replace(/\bb ?& ?o\b/i, 'bang olufsen').replace(/\bb ?& ?w\b/i, 'bowers wilkins'));

interface NameParts {
    /** The first word as written, which is the brand or the start of it. */
    brand: string[];
    model: string[];
    /** What follows the first bracket: a mode, an earpad, a year. */
    variant: string[];
}

/** A catalogue name in words. A capital inside a word starts a new one, so that "comfort" finds "QuietComfort". */
export const splitName = (name: string): NameParts => {
    const [, brand, model, variant] = /^([^\s(]*)([^(]*)([^]*)$/.exec(name) as RegExpExecArray;
    const split = (text: string): string[] => splitWords(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
    return { brand: split(brand), model: split(model), variant: split(variant) };
};

export const isNumber = (word: string): boolean => word[0] <= '9';

/** By code unit, so that every machine builds the same asset. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
