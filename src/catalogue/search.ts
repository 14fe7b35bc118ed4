import { MARK, type NameIndex } from './nameIndex';
import { findPhrases, type Phrase } from './phrases';
import { DESCRIPTORS, unifyWords } from './vocabulary';
import { splitTypedWords } from './words';

// Longer than any name, so the rest of a pasted paragraph could not help.
const MAX_QUERY_LENGTH = 120;

// Every phrase has a price, so words typed in the name's own order, which make one phrase, come first.
const COST = {
    phrase: 3,
    typo: 64,
    respelled: 1,
    startsInside: 1,
    startsInVariant: 3,
    endsEarly: 1,
    endsInsideWord: 3,
};

// Leaves out the models that need more typos than the best one does.
const MAX_COST_OVER_BEST = COST.typo / 2;

// With fewer letters than these, a typo makes almost anything match.
const LETTERS_PER_TYPO = 4;
const LETTERS_FOR_UNFINISHED_TYPO = 5;

// Looking for typos is the slow part, and text longer than this is pasted, not typed.
const MAX_WORDS_WITH_TYPOS = 14;

/** For each model, what it costs to account for the words so far. Zero means that it cannot be done. */
type Costs = Uint16Array;

const startCost = (mark: string): number => {
    if (mark === MARK.nameStart) return 0;
    return mark === MARK.word ? COST.startsInside : COST.startsInVariant;
};

const endCost = (mark: string): number => {
    if (mark === MARK.insideWord) return COST.endsInsideWord;
    return mark === MARK.nameEnd || mark === MARK.variantStart ? 0 : COST.endsEarly;
};

const applyPhrase = (
    index: NameIndex,
    phrase: Phrase,
    mayBeUnfinished: boolean,
    before: Costs,
    after: Costs,
): boolean => {
    const { marks, starts, models } = index;
    const { first, end, length } = phrase.hits;
    const phraseCost = COST.phrase + phrase.typos * COST.typo + (phrase.isRespelled ? COST.respelled : 0);
    let isApplied = false;
    for (let entry = first; entry < end; entry++) {
        const model = models[entry];
        if (before[model] === 0) continue;
        const endMark = marks[starts[entry] + length];
        if (!mayBeUnfinished && endMark === MARK.insideWord) continue;
        const cost = before[model] + phraseCost + startCost(marks[starts[entry]]) + endCost(endMark);
        if (after[model] === 0 || cost < after[model]) after[model] = cost;
        isApplied = true;
    }
    return isApplied;
};

/** The cheapest way to cut all the words into phrases of each model's name, or null if no name has them all. */
const costModels = (
    index: NameIndex,
    modelCount: number,
    words: string[],
    maxTypos: (word: string) => number,
): Costs | null => {
    const costsUpTo: (Costs | undefined)[] = [new Uint16Array(modelCount).fill(1)];
    words.forEach((word, position) => {
        const before = costsUpTo[position];
        if (!before) return;
        for (const phrase of findPhrases(index, words, position, maxTypos(word))) {
            const { nextWord, typos } = phrase;
            const letters = words.slice(position, nextWord).join('').length;
            if (letters < typos * LETTERS_PER_TYPO) continue;
            const isLast = nextWord === words.length;
            const mayBeUnfinished =
                typos > 0 ? isLast && letters >= LETTERS_FOR_UNFINISHED_TYPO : isLast || letters > 1;
            const after = costsUpTo[nextWord] ?? new Uint16Array(modelCount);
            if (applyPhrase(index, phrase, mayBeUnfinished, before, after)) costsUpTo[nextWord] = after;
        }
    });
    return costsUpTo[words.length] ?? null;
};

// The walk for two typos is slow, so it is made only from a word that can be read in no other way.
const needsTwoTypos = (index: NameIndex, word: string): boolean =>
    word.length >= 2 * LETTERS_PER_TYPO &&
    findPhrases(index, [word], 0, 1).length === 0 &&
    findPhrases(index, [word], 0, 2).length > 0;

/** Each reading is tried only if the stricter ones find nothing, so a correct query is never diluted by guesses. */
const costForgivingly = (index: NameIndex, modelCount: number, words: string[]): Costs | null => {
    const keyWords = unifyWords(words).filter((word) => !DESCRIPTORS.has(word));
    const wordings = keyWords.length === 0 || keyWords.join() === words.join() ? [words] : [words, keyWords];
    const isTyped = words.length <= MAX_WORDS_WITH_TYPOS;
    for (const maxTypos of isTyped ? [0, 1] : [0]) {
        for (const wording of wordings) {
            const costs = costModels(index, modelCount, wording, () => maxTypos);
            if (costs) return costs;
        }
    }
    const garbled = isTyped ? keyWords.find((word) => needsTwoTypos(index, word)) : undefined;
    return garbled ? costModels(index, modelCount, keyWords, (word) => (word === garbled ? 2 : 1)) : null;
};

// Costs are small whole numbers, so one pass into buckets does the work of a sort.
const cheapest = (costs: Costs, isWanted: (model: number) => boolean, limit: number): number[] => {
    const buckets: number[][] = [];
    for (let model = 0, count = costs.length; model < count; model++) {
        const cost = costs[model];
        if (cost === 0) continue;
        const bucket = (buckets[cost] ??= []);
        if (bucket.length < limit && isWanted(model)) bucket.push(model);
    }
    const best = buckets.findIndex(Boolean);
    return buckets
        .slice(best, best + MAX_COST_OVER_BEST)
        .flat()
        .slice(0, limit);
};

/** The numbers of the models whose names have all the words of `text`, best first. */
export const searchModels = (
    index: NameIndex,
    modelCount: number,
    text: string,
    isWanted: (model: number) => boolean,
    limit: number,
): number[] => {
    const words = splitTypedWords(text.slice(0, MAX_QUERY_LENGTH));
    const costs = words.length > 0 ? costForgivingly(index, modelCount, words) : null;
    return costs ? cheapest(costs, isWanted, limit) : [];
};
