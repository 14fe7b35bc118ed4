import { compareText, splitName } from './words';

/**
 * A suffix array over the starts of words. Names are stored without spaces, so any stretch of text that begins at a
 * word is one binary search away, however it was spaced. It is built with the asset, which leaves nothing to do on opening.
 */
export interface NameIndex {
    /** Every name's words run together, a name to a line. */
    text: string;
    /** One `MARK` for each character of `text`. */
    marks: string;
    /** Where each word starts in `text`, sorted by what follows from there. */
    starts: number[];
    /** The model that each of `starts` belongs to. */
    models: number[];
}

export const MARK = {
    insideWord: '.',
    nameStart: 'N',
    word: 'w',
    variantStart: 'V',
    variantWord: 'v',
    nameEnd: 'E',
} as const;

const NAME_SEPARATOR = '\n';

/** The entries from `first` up to `end`, which all begin with the same `length` characters. */
export interface Hits {
    first: number;
    end: number;
    length: number;
}

const markWords = (words: string[], firstMark: string, laterMark: string): string =>
    words
        .map((word, position) => (position === 0 ? firstMark : laterMark).padEnd(word.length, MARK.insideWord))
        .join('');

export const buildNameIndex = (names: string[]): NameIndex => {
    const entries: { suffix: string; start: number; model: number }[] = [];
    let text = '';
    let marks = '';
    names.forEach((name, model) => {
        const parts = splitName(name);
        const plainWords = [...parts.brand, ...parts.model];
        const words = [...plainWords, ...parts.variant];
        const line = words.join('');
        let offset = 0;
        for (const word of words) {
            entries.push({ suffix: line.slice(offset), start: text.length + offset, model });
            offset += word.length;
        }
        text += line + NAME_SEPARATOR;
        marks += markWords(plainWords, MARK.nameStart, MARK.word);
        marks += markWords(parts.variant, MARK.variantStart, MARK.variantWord) + MARK.nameEnd;
    });
    entries.sort((a, b) => compareText(a.suffix, b.suffix) || a.start - b.start);
    return { text, marks, starts: entries.map(({ start }) => start), models: entries.map(({ model }) => model) };
};

export const everyWord = (index: NameIndex): Hits => ({ first: 0, end: index.starts.length, length: 0 });

const firstReaching = ({ text, starts }: NameIndex, hits: Hits, code: number): number => {
    let { first, end } = hits;
    while (first < end) {
        const middle = (first + end) >> 1;
        if (text.charCodeAt(starts[middle] + hits.length) < code) first = middle + 1;
        else end = middle;
    }
    return first;
};

/** Those of `hits` that go on with `letters`, or null if none does. */
export const narrow = (index: NameIndex, hits: Hits, letters: string): Hits | null => {
    const narrowed = { first: hits.first, end: hits.end, length: hits.length };
    for (let position = 0; position < letters.length; position++) {
        const code = letters.charCodeAt(position);
        narrowed.first = firstReaching(index, narrowed, code);
        if (narrowed.first === narrowed.end) return null;
        if (index.text.charCodeAt(index.starts[narrowed.first] + narrowed.length) !== code) return null;
        narrowed.end = firstReaching(index, narrowed, code + 1);
        narrowed.length++;
    }
    return narrowed;
};

/** `hits` divided by their next character, leaving out the names that end here. */
export const branches = (index: NameIndex, hits: Hits): Hits[] => {
    const found: Hits[] = [];
    const rest = { first: hits.first, end: hits.end, length: hits.length };
    while (rest.first < rest.end) {
        const letter = index.text[index.starts[rest.first] + hits.length];
        const end = firstReaching(index, rest, letter.charCodeAt(0) + 1);
        if (letter !== NAME_SEPARATOR) found.push({ first: rest.first, end, length: hits.length + 1 });
        rest.first = end;
    }
    return found;
};
