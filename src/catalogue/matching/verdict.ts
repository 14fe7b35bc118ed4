import { isWrongType, type Comparison } from './compare';
import { asksForAnother, isFirstGeneration } from './extraWords';
import { LETTERS_PER_TYPO } from './readQuery';
import { isLongNumber, isMark, isModelNumber, isNumeric, isTelling, isYear, type Word } from './readWords';

export type Verdict =
    /** The query names this product. */
    | 'same'
    /** The query names its brand or series: "JBL Tune". */
    | 'series'
    /** The query stops inside its model number: "HD 6", or "Evolve 65" and the Evolve 65t. */
    | 'cutShort'
    /** Its name goes on with a tier or generation: "Redmi Buds 6" and the Redmi Buds 6 Pro. */
    | 'longer'
    | 'other';

/** A tier, generation or suffix names nothing by itself. */
const isOnlyAnEnding = (word: Word): boolean =>
    word.role === 'code'
        ? word.isJoined || word.text.length === 1
        : !isTelling(word) || (isMark(word) && !isModelNumber(word));

/** "Nothing Headphone (1)" is no Nothing ear (1), and "wired earphones" are not Pump Audio's Earphones. */
const sharesOnlyAnEnding = ({ hasBrand, shared, before }: Comparison): boolean =>
    before.length > 0 ? shared.every(isOnlyAnEnding) : !hasBrand && shared.length > 0 && !shared.some(isTelling);

/** The query leaves out something that tells models apart: "OnePlus Buds 2" is no OnePlus Buds Pro 2. */
const skipsAMark = ({ name, shared, before, between }: Comparison): boolean =>
    before.concat(between).some((word) => {
        const at = name.indexOf(word);
        const next = name[at + 1];
        // A digit or tier means nothing without the word before it: "Cloud 2" is no Cloud Stinger 2.
        const isCounted = next.role === 'tier' ? between.includes(word) : isNumeric(next) && !isLongNumber(next);
        if (isTelling(word) && isCounted && shared.includes(next)) return true;
        if (!between.includes(word)) return false;
        // The "CH" of "WH-CH720N" may go, but no suffix may.
        return word.role === 'code' ? !isLongNumber(next) || isNumeric(name[at - 1]) : isMark(word);
    });

/** The words agree only if a code is taken apart, or a short name is taken for a typo: "Nora" and the Cora. */
const isForced = ({ query, places, name, shared }: Comparison): boolean =>
    places.some((place, at) => {
        if (!place) return false;
        const own = name[place.last];
        if (place.isMended) {
            const isShortName = shared.length === 1 && (place.isUnfinished || own.text.length <= LETTERS_PER_TYPO);
            return own.role === 'code' || (isShortName && shared[0] === own);
        }
        const previous = places[at - 1];
        // "h.ear on 3" is no H3.
        if (at > 0 && !previous && name[place.first].isJoined && shared.includes(name[place.first - 1])) return true;
        if (!previous || !query[at].isJoined || (query[at].role !== 'code' && query[at - 1].role !== 'code'))
            return false;
        const isSpeltOut = place.isUnfinished && !name[place.first].isJoined && query[at].role === 'code';
        return isSpeltOut || place.first < previous.last || name.slice(previous.last + 1, place.first).some(isTelling);
    });

const isCutShort = ({ query, places, name, shared, after: [next] }: Comparison): boolean =>
    places.some((place, at) => {
        const own = place && name[place.last];
        if (!own || !shared.includes(own)) return false;
        const isCode = own.role === 'code' || isNumeric(query[at]);
        return isCode && (place.isUnfinished || (next?.isJoined && next === name[place.last + 1]));
    });

/** What the rest of the name, after the last word that the query has, makes of it. */
const judgeEnding = (comparison: Comparison): Verdict => {
    const { shared, after, extra } = comparison;
    if (shared.length === 0) return 'series';
    if (isCutShort(comparison)) return 'cutShort';
    const rest = after.filter(isTelling);
    if (rest.length === 0) return 'same';
    if (shared.some(isNumeric)) return rest.some(isMark) ? 'longer' : 'same';
    // "Zone Wireless" asks for one model, not for every Zone.
    if (extra.length > 0 && rest.some(({ role }) => role !== 'talk')) return 'longer';
    const next = rest.find(({ role }) => role !== 'code');
    return !isMark(rest[0]) || isFirstGeneration(rest[0]) || (next && isLongNumber(next)) ? 'series' : 'longer';
};

const OBJECTIONS = [isWrongType, sharesOnlyAnEnding, skipsAMark, isForced];

/** Never takes a difference in a model number, generation, tier or suffix for a slip. */
export const judge = (comparison: Comparison): Verdict => {
    const { places, modeWords, extra } = comparison;
    if (!places.some(Boolean) || OBJECTIONS.some((holds) => holds(comparison))) return 'other';
    const verdict = judgeEnding(comparison);
    const isAnother =
        verdict === 'same'
            ? extra.some((word) => asksForAnother(word, comparison))
            : modeWords.concat(extra).some((word) => isTelling(word) || isYear(word.text));
    return isAnother ? 'other' : verdict;
};
