import { branches, everyWord, narrow, type Hits, type NameIndex } from './nameIndex';

/** Consecutive typed words that some names contain, starting at one of their own words. */
export interface Phrase {
    /** The position of the first typed word after the phrase. */
    nextWord: number;
    hits: Hits;
    typos: number;
    /** Whether a word stands for another, as "2" for "II". */
    isRespelled: boolean;
}

const OTHER_SPELLINGS = new Map([
    ['qc', 'quietcomfort'],
    ['tw', 'truewireless'],
    ['mtw', 'momentumtruewireless'],
    ['2', 'ii'],
    ['ii', '2'],
    ['3', 'iii'],
    ['iii', '3'],
    ['4', 'iv'],
    ['iv', '4'],
]);

/**
 * Every phrase that starts at `words[firstWord]`, found by walking the index one letter at a time.
 * A typo is a letter that is wrong, missing, extra, or swapped with the next.
 */
export const findPhrases = (index: NameIndex, words: string[], firstWord: number, maxTypos: number): Phrase[] => {
    // Different typos often lead to the same text, which is then kept and followed only once.
    const phrases = new Map<string, Phrase>();
    let respelledWords = 0;

    const walk = (hits: Hits | null, wordAt: number, letterAt: number, typos: number, typosLeft: number): void => {
        if (!hits || wordAt === words.length) return;
        const word = words[wordAt];
        if (letterAt === word.length) {
            const key = `${wordAt} ${hits.first} ${hits.length}`;
            if ((phrases.get(key)?.typos ?? Infinity) <= typos) return;
            phrases.set(key, { nextWord: wordAt + 1, hits, typos, isRespelled: respelledWords > 0 });
            walk(hits, wordAt + 1, 0, typos, typosLeft);
            return;
        }
        const otherSpelling = letterAt === 0 && OTHER_SPELLINGS.get(word);
        if (otherSpelling) {
            respelledWords++;
            walk(narrow(index, hits, otherSpelling), wordAt, word.length, typos, typosLeft);
            respelledWords--;
        }
        if (typosLeft === 0) {
            walk(narrow(index, hits, word.slice(letterAt)), wordAt, word.length, typos, 0);
            return;
        }
        walk(narrow(index, hits, word[letterAt]), wordAt, letterAt + 1, typos, typosLeft);

        // A wrong first letter is rare and opens the whole index, so no second typo may follow it.
        const left = hits.length === 0 ? 0 : typosLeft - 1;
        walk(hits, wordAt, letterAt + 1, typos + 1, left);
        if (letterAt + 1 < word.length) {
            walk(narrow(index, hits, word[letterAt + 1] + word[letterAt]), wordAt, letterAt + 2, typos + 1, left);
        }
        for (const branch of branches(index, hits)) {
            walk(branch, wordAt, letterAt + 1, typos + 1, left);
            walk(branch, wordAt, letterAt, typos + 1, left);
        }
    };

    walk(everyWord(index), firstWord, 0, 0, maxTypos);
    return [...phrases.values()];
};
