import { branches, everyWord, hasWholeWord, MARK, narrow, textOf, type Hits, type NameIndex } from './nameIndex';
import { readWords, type Word } from './readWords';
import { OTHER_SPELLINGS } from './vocabulary';

/** A word that a person typed or a device announced. */
export interface QueryWord extends Word {
    /** How a name may have it: as it stands, then what it may stand for, then with typos mended. */
    spellings: string[];
    /** The position in `spellings` from which they are mended typos. */
    firstMended: number;
    /** Some name has this word. */
    isKnown: boolean;
    isBrand: boolean;
    mayBeUnfinished: boolean;
}

// The shortlist keeps one bit for each word.
const MAX_WORDS = 30;

// With fewer letters than these, a typo makes almost anything match.
export const LETTERS_PER_TYPO = 4;

// Mending is the slow part, and text with more unknown words than this is pasted, not mistyped.
const MAX_MENDED_WORDS = 3;

const JOINED_ENDING = /\b([a-z]{3,}?)(iii?|iv|[1-9]\.0|x|se|fe|bt|a?nc|tws?|pro|max|plus)\b/gi;

/** The stretches of names within `maxTypos` of a word. A typo is a letter that is wrong, missing, extra, or swapped with the next. */
const findNearWords = (index: NameIndex, word: string, maxTypos: number): Hits[] => {
    const found: Hits[] = [];
    const walk = (hits: Hits | null, at: number, typosLeft: number): void => {
        if (!hits) return;
        if (typosLeft === 0 || at === word.length) {
            const whole = narrow(index, hits, word.slice(at));
            if (whole && whole.length >= LETTERS_PER_TYPO) found.push(whole);
            return;
        }
        walk(narrow(index, hits, word[at]), at + 1, typosLeft);
        // A wrong first letter is rare and opens the whole index, so no second typo may follow it.
        const left = hits.length === 0 ? 0 : typosLeft - 1;
        walk(hits, at + 1, left);
        if (at + 1 < word.length) walk(narrow(index, hits, word[at + 1] + word[at]), at + 2, left);
        for (const branch of branches(index, hits)) {
            walk(branch, at + 1, left);
            walk(branch, at, left);
        }
    };
    walk(everyWord(index), 0, maxTypos);
    return found;
};

const mend = (index: NameIndex, word: string): string[] => {
    const isWhole = (hits: Hits | null): boolean => hasWholeWord(index, hits);
    const near = findNearWords(index, word, 1);
    let mended = near.filter(isWhole);
    if (mended.length === 0 && word.length > LETTERS_PER_TYPO) mended = near;
    if (mended.length === 0 && word.length >= 2 * LETTERS_PER_TYPO)
        mended = findNearWords(index, word, 2).filter(isWhole);
    return [...new Set(mended.map((hits) => textOf(index, hits)))];
};

/** "StarfieldII" and "CloudX" end in a generation and a suffix, which are no typos. The Traillii is a name. */
const withEndingsApart = (index: NameIndex, text: string): string => {
    const find = (word: string): Hits | null => narrow(index, everyWord(index), word.toLowerCase());
    return text.replace(JOINED_ENDING, (whole: string, name: string, ending: string) =>
        !find(whole) && hasWholeWord(index, find(name)) ? `${name} ${ending}` : whole,
    );
};

/** The words of a name that is spelt right and whole, as a device's is. */
export const readExactly = (index: NameIndex, text: string): QueryWord[] => {
    const spelledOut = withEndingsApart(index, text)
        .replace(/\bb ?& ?o\b/i, 'bang olufsen')
        .replace(/\bb ?& ?w\b/i, 'bowers wilkins')
        // A maker's division is no tier, and the colour or market in "WH1000XM4/B" and "X2HR/00" is no suffix.
        .replace(/\b(akg|sennheiser) pro audio\b/i, '$1')
        .replace(/\/(?:[a-z]|\d\d)\b/i, '');
    return readWords(spelledOut)
        .slice(0, MAX_WORDS)
        .map((word) => {
            const hits = narrow(index, everyWord(index), word.text);
            const spellings = [word.text].concat(OTHER_SPELLINGS.get(word.text) ?? []);
            return {
                ...word,
                spellings,
                firstMended: spellings.length,
                isKnown: spellings.length > 1 || hasWholeWord(index, hits),
                isBrand: hasWholeWord(index, hits, MARK.nameStart),
                mayBeUnfinished: false,
            };
        });
};

/** The words of typed text. Only a plain word that no name has is taken for a typo: never a number, code or tier. */
export const readTyped = (index: NameIndex, text: string): QueryWord[] => {
    const words = readExactly(index, text);
    const last = words[words.length - 1];
    const misspelt = words
        .filter((word) => word.role === 'plain' && !word.isKnown && word.text.length >= LETTERS_PER_TYPO)
        .filter((word) => word !== last || !narrow(index, everyWord(index), word.text))
        .slice(0, MAX_MENDED_WORDS);
    return words.map((word) => ({
        ...word,
        spellings: misspelt.includes(word) ? word.spellings.concat(mend(index, word.text)) : word.spellings,
        mayBeUnfinished: word === last || word.role === 'plain',
    }));
};
