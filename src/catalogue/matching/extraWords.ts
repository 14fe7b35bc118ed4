import type { Comparison } from './compare';
import { LETTERS_PER_TYPO, type QueryWord } from './readQuery';
import { isMark, isModelNumber, isNumeric, isTelling, isYear, type Word } from './readWords';
import { COLOURS, OPPOSITES } from './vocabulary';

/** A first model is called the first only in hindsight. */
export const isFirstGeneration = ({ text, isJoined }: Word): boolean => text === '1' && !isJoined;

const contradicts = ({ text }: Word, lacking: Word[]): boolean =>
    OPPOSITES.some(
        (sets) =>
            sets.some((set) => set.has(text)) &&
            sets.some((set) => !set.has(text) && lacking.some((word) => set.has(word.text))),
    );

/** In front of the right maker it is a seller. Otherwise it is the wrong maker. */
const mattersInFront = (word: Word, { places, hasBrand, before }: Comparison): boolean =>
    word.role !== 'talk' &&
    (isNumeric(word) || !hasBrand || before.some(isTelling) || places.find(Boolean)?.first !== 0);

/** It is another series, as in "OnePlus Nord Buds 3", unless a model number settles the matter. */
const mattersInside = (word: Word, { shared, before, between }: Comparison): boolean =>
    isMark(word) || !shared.some(isModelNumber) || before.concat(between).some(isTelling);

const mattersBehind = (word: QueryWord, { query, places, hasBrand, shared, after, extra }: Comparison): boolean => {
    // Each has a last word of its own: "K240 Studio" and the K240 Sextett.
    if (after.some(isTelling)) return true;
    if (word.role === 'talk') return false;
    // One word may agree by chance: "Zero Audio Carbo" and the Tanchjim Zero.
    if (!hasBrand && shared.length === 1) return true;

    const at = query.indexOf(word);
    const passed = query
        .slice(places.map(Boolean).lastIndexOf(true, at) + 1, at)
        .filter((each) => extra.includes(each) && each.text !== 'pro');
    const hasNumber = shared.some(isNumeric);
    // Once shop talk has begun, only a number soon after can still belong to the name: "QuietComfort headphones 55".
    if (passed.length > 0) return !hasNumber && isNumeric(word) && passed.filter(isTelling).length <= 1;
    if (isMark(word)) return true;
    if (COLOURS.has(query[at + 1]?.text)) return false;
    // "LinkBuds Clip" may be a new model. After a number, only a word that makers use is likely to be one.
    return !hasNumber || word.isKnown || word.text.length < LETTERS_PER_TYPO;
};

/** In a query that has a product's whole name, whether a further word asks for another model. */
export const asksForAnother = (word: QueryWord, comparison: Comparison): boolean => {
    const { query, places, shared, between, after } = comparison;
    // With no number to go by, a year may be a generation: "AirPods Pro 2025".
    if (isYear(word.text)) return !shared.some(isNumeric) || after.some(({ text }) => isYear(text));
    if (contradicts(word, between.concat(after))) return true;
    const isMereTalk = word.role === 'talk' && (!word.isKnown || COLOURS.has(word.text));
    if (!isTelling(word) || isMereTalk || isFirstGeneration(word)) return false;
    if (word.role === 'generation') return true;

    const at = query.indexOf(word);
    const isInName = query.map((each, position) => places[position] !== null && isTelling(each));
    if (at < isInName.indexOf(true)) return mattersInFront(word, comparison);
    return at < isInName.lastIndexOf(true) ? mattersInside(word, comparison) : mattersBehind(word, comparison);
};
