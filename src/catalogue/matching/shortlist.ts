import { everyWord, MARK, narrow, type Hits, type NameIndex } from './nameIndex';
import type { QueryWord } from './readQuery';

interface Shortlist {
    /** Every product that shares a word with the query, those with the most and the rarest first. */
    products: number[];
    /** For each product, a bit for each of the query's words that its name has. */
    wordBits: Int32Array;
}

// Enough to find one word typed as three, and to favour names that have the words in the same order.
const MAX_PHRASE_WORDS = 3;
const BONUS = { nameStart: 2, wholeWord: 1, nameEnd: 2 };

const endBonus = (mark: string): number => {
    if (mark === MARK.insideWord) return 0;
    return mark === MARK.nameEnd ? BONUS.nameEnd : BONUS.wholeWord;
};

/** A quick, rough ranking from the index alone, so that only the first few names need be read and compared. */
export const shortlist = (index: NameIndex, productCount: number, words: QueryWord[]): Shortlist => {
    const { marks, starts, products } = index;
    const weights = new Uint16Array(productCount);
    const wordBits = new Int32Array(productCount);
    const lastCounted = new Int32Array(productCount);

    const count = ({ first, end, length }: Hits, bits: number, { role, mayBeUnfinished }: QueryWord): void => {
        const isAside = role === 'descriptor' || role === 'talk';
        const rarity = isAside ? 1 : Math.ceil(Math.log2((2 * starts.length) / (end - first)));
        for (let entry = first; entry < end; entry++) {
            const product = products[entry];
            const bonus = endBonus(marks[starts[entry] + length]);
            if ((bonus === 0 && !mayBeUnfinished) || lastCounted[product] === bits) continue;
            weights[product] += rarity + bonus + (marks[starts[entry]] === MARK.nameStart ? BONUS.nameStart : 0);
            wordBits[product] |= bits;
            lastCounted[product] = bits;
        }
    };

    words.forEach((_, start) => {
        let phrases = [everyWord(index)];
        let bits = 0;
        words.slice(start, start + MAX_PHRASE_WORDS).forEach((word, offset) => {
            phrases = phrases.flatMap((hits) => word.spellings.flatMap((text) => narrow(index, hits, text) ?? []));
            bits |= 1 << (start + offset);
            for (const hits of phrases) count(hits, bits, word);
        });
    });

    // Weights are small whole numbers, so one pass into buckets does the work of a sort.
    const byWeight: number[][] = [];
    for (let product = 0; product < productCount; product++) {
        if (weights[product] > 0) (byWeight[weights[product]] ??= []).push(product);
    }
    // `flat` would take longer than all of the above.
    return { products: ([] as number[]).concat(...byWeight.filter(Boolean).reverse()), wordBits };
};
