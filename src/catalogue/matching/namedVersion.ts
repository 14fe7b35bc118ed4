import { splitMode } from '../products';
import { readWords, type Word } from './readWords';

// "Velour" names "velour earpads", "80" names "80 Ohm", and "ANC" names "ANC on".
const UNSPOKEN = /^(?:ear|(?:ear)?(?:pads?|tips?)|mode|preset|setting)$|ohm$|(?<=^anc)on$/;

interface NamedVersion {
    /** A position in the names given. */
    version: number;
    /** The words that name it. */
    words: Word[];
}

const spoken = (words: Word[]): string => words.map(({ text }) => text.replace(UNSPOKEN, '')).join('');

/** The first run of `words`, none of them taken, that says just `text`. */
const findRun = (words: Word[], texts: string[], text: string, taken: Word[]): Word[] => {
    for (let start = 0; start < words.length; start++) {
        let said = '';
        let end = start;
        while (end < words.length && !taken.includes(words[end]) && text.startsWith(said + texts[end]))
            said += texts[end++];
        if (said !== '' && said === text) return words.slice(start, end);
    }
    return [];
};

const isShopTalk = ({ text, role }: Word): boolean =>
    text === 'anc' || ((role === 'talk' || role === 'descriptor') && !/\d|^anc/.test(text));

/** The version whose mode the words name best, such as "ANC off" or "80 ohm". Else the first, the recommended one. */
export const namedVersion = (names: string[], words: Word[]): NamedVersion => {
    let best: NamedVersion = { version: 0, words: [] };
    if (words.length === 0) return best;
    const texts = words.map((word) => spoken([word]));
    let bestScore = 0;
    names.forEach((name, version) => {
        const { mode } = splitMode(name);
        if (mode === '' || name === names[version - 1]) return;
        const named: Word[] = [];
        const runs = mode.split(',').map((part) => {
            const run = findRun(words, texts, spoken(readWords(part)), named);
            named.push(...run);
            return run;
        });
        // The share of its parts that are named is at most 1, so it only settles ties.
        const score = named.length + runs.filter((run) => run.length > 0).length / runs.length;
        if (score <= bestScore) return;
        if (named.length === words.length || !named.every(isShopTalk)) {
            best = { version, words: named };
            bestScore = score;
        } else if (bestScore === 0) {
            // Amid other words, "ANC" or "wireless" is true of the product, and asks for no mode.
            best = { version: 0, words: best.words.concat(named) };
        }
    });
    return best;
};
