import { compareText } from '../words';
import { readProductName } from './readWords';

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
    /** The product that each of `starts` belongs to. */
    products: number[];
}

export const MARK = {
    insideWord: '.',
    nameStart: 'N',
    word: 'w',
    nameEnd: 'E',
} as const;

const NAME_SEPARATOR = '\n';

/** The entries from `first` up to `end`, which all begin with the same `length` characters. */
export interface Hits {
    first: number;
    end: number;
    length: number;
}

export const buildNameIndex = (productNames: string[]): NameIndex => {
    const entries: { suffix: string; start: number; product: number }[] = [];
    let text = '';
    let marks = '';
    productNames.forEach((name, product) => {
        const words = readProductName(name).words.map((word) => word.text);
        const line = words.join('');
        let offset = 0;
        for (const word of words) {
            entries.push({ suffix: line.slice(offset), start: text.length + offset, product });
            marks += (offset === 0 ? MARK.nameStart : MARK.word).padEnd(word.length, MARK.insideWord);
            offset += word.length;
        }
        text += line + NAME_SEPARATOR;
        marks += MARK.nameEnd;
    });
    entries.sort((a, b) => compareText(a.suffix, b.suffix) || a.start - b.start);
    return { text, marks, starts: entries.map(({ start }) => start), products: entries.map(({ product }) => product) };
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

/** `hits` divided by their next letter, leaving out those that end here or go on with a digit. */
export const branches = (index: NameIndex, hits: Hits): Hits[] => {
    const found: Hits[] = [];
    const rest = { first: firstReaching(index, hits, 'a'.charCodeAt(0)), end: hits.end, length: hits.length };
    while (rest.first < rest.end) {
        const end = firstReaching(index, rest, index.text.charCodeAt(index.starts[rest.first] + hits.length) + 1);
        found.push({ first: rest.first, end, length: hits.length + 1 });
        rest.first = end;
    }
    return found;
};

export const textOf = ({ text, starts }: NameIndex, { first, length }: Hits): string =>
    text.slice(starts[first], starts[first] + length);

/** Whether any of `hits` ends where a word does. With `startMark`, it must also start at such a mark. */
export const hasWholeWord = ({ marks, starts }: NameIndex, hits: Hits | null, startMark?: string): boolean => {
    if (!hits) return false;
    const { first, end, length } = hits;
    for (let entry = first; entry < end; entry++) {
        const start = starts[entry];
        if (marks[start + length] !== MARK.insideWord && (!startMark || marks[start] === startMark)) return true;
    }
    return false;
};
