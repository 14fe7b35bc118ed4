import { isWrongType, type Comparison } from './compare';
import { LETTERS_PER_TYPO, type QueryWord } from './readQuery';
import { isMark, isModelNumber, isNumeric, isTelling, isYear, type Word } from './readWords';
import { COLOURS } from './vocabulary';

export type Verdict =
    /** The query names this product. */
    | 'same'
    /** The query names its brand or series: "JBL Tune". */
    | 'series'
    /** Its name goes on where the query stops, and that makes another model: "Evolve 65" and the Evolve 65t. */
    | 'longer'
    | 'other';

// A first model is called the first only in hindsight.
const isFirstGeneration = ({ text, isJoined }: Word): boolean => text === '1' && !isJoined;

/** A tier, generation or suffix names nothing by itself: "Nothing Headphone (1)" is no Nothing ear (1). */
const sharesOnlyAnEnding = ({ name, shared, before }: Comparison): boolean =>
    before.length > 0 &&
    shared.every((word) => !isModelNumber(word, name.indexOf(word), name) && isMark(word)) &&
    !shared.some(({ role, text, isJoined }) => role === 'code' && text.length > 1 && !isJoined);

/** The query leaves out something that tells models apart: "OnePlus Buds 2" is no OnePlus Buds Pro 2. */
const skipsAMark = ({ name, shared, before, between }: Comparison): boolean =>
    before.concat(between).some((word) => {
        const at = name.indexOf(word);
        const next = name[at + 1];
        const leadsModelNumber = isModelNumber(next, at + 1, name);
        // A generation means nothing without the word that it counts: "Cloud 2" is no Cloud Stinger 2.
        if (isTelling(word) && shared.includes(next) && isNumeric(next) && !leadsModelNumber) return true;
        if (!between.includes(word)) return false;
        // The "CH" of "WH-CH720N" may go, but no suffix may.
        return word.role === 'code' ? !leadsModelNumber || isNumeric(name[at - 1]) : isMark(word);
    });

/** The words agree only if a code is taken apart, or a short name is taken for a typo: "Nora" and the Cora. */
const isForced = ({ query, places, name, shared }: Comparison): boolean =>
    places.some((place, at) => {
        if (!place) return false;
        if (place.isMended) {
            const isOnlyWord = shared.length === 1 && shared[0] === name[place.last];
            return name[place.last].role === 'code' || (isOnlyWord && shared[0].text.length <= LETTERS_PER_TYPO);
        }
        const previous = places[at - 1];
        if (!previous || !query[at].isJoined || (query[at].role !== 'code' && query[at - 1].role !== 'code'))
            return false;
        return place.first < previous.last || name.slice(previous.last + 1, place.first).some(isTelling);
    });

/** What the rest of the name, after the last word that the query has, makes of it. */
const judgeEnding = ({ places, name, shared, after }: Comparison): Verdict => {
    if (shared.length === 0) return 'series';
    const cutsACode = places.some((place) => {
        const word = place?.isUnfinished && name[place.last];
        return word && shared.includes(word) && (word.role === 'code' || word.role === 'number');
    });
    if (cutsACode) return 'longer';
    const rest = after.filter(isTelling);
    if (rest.length === 0) return 'same';
    if (shared.some(isNumeric)) return rest.some(isMark) ? 'longer' : 'same';
    const at = name.indexOf(rest[0]);
    const startsModelNumber = isModelNumber(rest[0], at, name) || (rest[0].role === 'code' && name[at + 1]?.isJoined);
    return !isMark(rest[0]) || startsModelNumber || isFirstGeneration(rest[0]) ? 'series' : 'longer';
};

/** Whether a word that a product's name lacks, in a query that has the whole name, asks for another model. */
const asksForAnother = (word: QueryWord, comparison: Comparison): boolean => {
    const { query, places, name, hasBrand, shared, before, between, after, extra } = comparison;
    const hasNumber = shared.some(isNumeric);
    // With no number to go by, a year may be a generation: "AirPods Pro 2025".
    if (isYear(word.text)) return !hasNumber;
    if (!isTelling(word) || word.role === 'talk' || isFirstGeneration(word)) return false;
    if (word.role === 'generation') return true;
    const at = query.indexOf(word);
    const isInName = query.map((each, position) => places[position] !== null && isTelling(each));
    // In front, it is a seller beside the right maker, or else the wrong maker.
    if (at < isInName.indexOf(true)) return !hasBrand || before.some(isTelling) || places.find(Boolean)?.first !== 0;
    // Inside the name it is another series, as in "OnePlus Nord Buds 3", unless a model number settles the matter.
    if (at < isInName.lastIndexOf(true)) {
        return isMark(word) || !name.some(isModelNumber) || before.concat(between).some(isTelling);
    }
    const passed = query
        .slice(places.map(Boolean).lastIndexOf(true, at) + 1, at)
        .filter((each) => extra.includes(each));
    // Once shop talk has begun, only a number can still belong to the name: "QuietComfort headphones 55".
    if (passed.length > 0) return !hasNumber && isNumeric(word) && !passed.some(isTelling);
    if (isMark(word) || after.some(isTelling)) return true;
    if (COLOURS.has(query[at + 1]?.text)) return false;
    // "LinkBuds Clip" may be a new model. After a number, only a word that makers use is likely to be one.
    return !hasNumber || word.isKnown || word.text.length < LETTERS_PER_TYPO;
};

/** Never takes a difference in a model number, generation, tier or suffix for a slip. */
export const judge = (comparison: Comparison): Verdict => {
    const { extra, places } = comparison;
    const objections = [isWrongType, sharesOnlyAnEnding, skipsAMark, isForced];
    if (!places.some(Boolean) || objections.some((holds) => holds(comparison))) return 'other';
    const verdict = judgeEnding(comparison);
    const isAnother =
        verdict === 'same' ? extra.some((word) => asksForAnother(word, comparison)) : extra.some(isTelling);
    return isAnother ? 'other' : verdict;
};
