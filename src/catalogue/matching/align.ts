import type { QueryWord } from './readQuery';
import { isNumeric, type Word } from './readWords';

/** Where one of the query's words lies in a name. */
export interface Place {
    /** The positions of the first and last of the name's words that it touches. */
    first: number;
    last: number;
    /** It stops inside the last one, and the next word of the query does not carry on from there. */
    isUnfinished: boolean;
    /** The name has it in another spelling, which may be a mended typo. */
    isRespelled: boolean;
    isMended: boolean;
}

// After this many strange words the name is over: the "Pro" of "for iPhone 15 Pro" is no tier.
const MAX_STRAY_WORDS = 2;

// Fewer letters may begin only a later word of the name: the "SE" of "HD 599 SE" is not "Sennheiser".
const LETTERS_TO_LOOK_BACK = 3;

/** The place of each of the query's words in a name, or null. They may come in any order, and be spaced in any way. */
export const alignWords = (query: QueryWord[], name: Word[], brandLength: number): (Place | null)[] => {
    let line = '';
    const starts: number[] = [];
    const wordAt: number[] = [];
    name.forEach(({ text }, position) => {
        starts.push(line.length);
        line += text;
        while (wordAt.length < line.length) wordAt.push(position);
    });
    const isTaken = name.map(() => false);
    const isBoundary = (offset: number): boolean => wordAt[offset] !== wordAt[offset - 1];
    let cursor = 0;

    /** Whether a word of the query that stops at `end` is finished by those after it, as "air" is by "pods". */
    const isCarriedOn = (at: number, end: number): boolean => {
        const next = query[at + 1];
        // Numbers never join, since 4.50 is not 450.
        if (!next || isNumeric(next) || !line.startsWith(next.text, end)) return false;
        const nextEnd = end + next.text.length;
        return isBoundary(nextEnd) || at + 2 === query.length || isCarriedOn(at + 1, nextEnd);
    };

    const findFrom = (from: number, text: string, fits: (end: number) => boolean): number => {
        for (let start = line.indexOf(text, from); start >= 0; start = line.indexOf(text, start + 1)) {
            const isFree = isBoundary(start) ? !isTaken[wordAt[start]] : start === cursor;
            if (isFree && fits(start + text.length)) return start;
        }
        return -1;
    };

    const place = (word: QueryWord, at: number, isUnfinished: boolean): Place | null => {
        for (let spelling = 0; spelling < word.spellings.length; spelling++) {
            const text = word.spellings[spelling];
            const isMended = spelling >= word.firstMended;
            if (!line.includes(text) || (isUnfinished && spelling > 0 && !isMended)) continue;
            const fits = (end: number): boolean =>
                (!isNumeric(word) || wordAt[end - text.length] === wordAt[end - 1]) &&
                (isUnfinished || isBoundary(end) || isCarriedOn(at, end));
            let start = findFrom(cursor, text, fits);
            if (start < 0 && (!isUnfinished || text.length >= LETTERS_TO_LOOK_BACK)) start = findFrom(0, text, fits);
            if (start < 0) continue;
            cursor = start + text.length;
            isTaken.fill(true, wordAt[start], wordAt[cursor - 1] + 1);
            return {
                first: wordAt[start],
                last: wordAt[cursor - 1],
                isUnfinished,
                isRespelled: spelling > 0,
                isMended,
            };
        }
        return null;
    };

    let strayWords = 0;
    return query.map((word, at) => {
        if (strayWords >= MAX_STRAY_WORDS && word.role !== 'generation') return null;
        const found = place(word, at, false) ?? (word.mayBeUnfinished ? place(word, at, true) : null);
        if (found) strayWords = 0;
        else if ((word.role === 'plain' || word.role === 'talk') && isTaken.includes(true, brandLength)) strayWords++;
        return found;
    });
};
