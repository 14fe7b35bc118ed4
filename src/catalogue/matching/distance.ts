import { isWrongType, type Comparison } from './compare';
import { isNumeric, isTelling, type Role, type Word } from './readWords';

/** What a word of the query costs when the name lacks it. */
const EXTRA: Record<Role, number> = {
    descriptor: 12,
    talk: 25,
    tier: 60,
    generation: 50,
    digit: 50,
    modelNumber: 90,
    code: 60,
    plain: 90,
};

/** What a word of the name costs when the query leaves it out. */
const LEFT_OUT: Record<Role, number> = {
    descriptor: 3,
    talk: 15,
    tier: 20,
    generation: 15,
    digit: 15,
    modelNumber: 6,
    code: 5,
    plain: 15,
};

const COST = {
    noBrand: 15,
    otherBrand: 60,
    wrongType: 20,
    insideName: 25,
    goesOn: 20,
    unfinished: 10,
    mended: 10,
    outOfOrder: 8,
    tieBreak: 1,
};

const leftOutCost = (words: Word[]): number => words.reduce((total, { role }) => total + LEFT_OUT[role], 0);

// Taken off in full for a number that is next to the one asked for, so the Tune 520BT leads for a Tune 530BT.
const CLOSE_NUMBER = 35;

// Outweighs one descriptor left out, so "DT 770" leads with the DT 770 Pro, not with a pad swap filed without the word.
const POPULAR = 5;

const numberCloseness = ({ extra, between, after }: Comparison): number => {
    const [asked, own] = [extra, between.concat(after)].map((words) => Number(words.find(isNumeric)?.text));
    return Math.min(asked, own) / Math.max(asked, own) || 0;
};

const unplacedCost = ({ query, places, extra }: Comparison): number => {
    const lastPlaced = places.map(Boolean).lastIndexOf(true);
    return query.reduce((total, word, at) => {
        if (places[at]) return total;
        // A word counts for more in a name than in a mode, and a mode comes last.
        if (!extra.includes(word)) return total + COST.tieBreak * (1 + 1 / (at + 1));
        // People type the name first and the rest after it.
        return total + EXTRA[word.role] + (at < lastPlaced && isTelling(word) ? COST.insideName : 0);
    }, 0);
};

const placedCost = ({ query, name, places }: Comparison): number => {
    let total = 0;
    let reached = 0;
    places.forEach((place, at) => {
        if (!place) return;
        const word = query[at];
        if (place.isUnfinished) total += isNumeric(word) ? EXTRA.digit : COST.unfinished;
        if (place.isMended) total += COST.mended;
        if (place.isRespelled || (isNumeric(word) && word.role !== name[place.first].role)) total += COST.tieBreak;
        if (!isTelling(word)) return;
        // The brand may stand anywhere: "OpenRun by Shokz".
        if (place.first > 0 && place.first < reached) total += COST.outOfOrder;
        reached = place.last;
    });
    return total;
};

/** How far a name is from the query, for ranking alone. */
export const distance = (comparison: Comparison): number => {
    const { query, name, hasBrand, shared, before, between, after, extra, isOverEar } = comparison;
    const goesOn = shared.length === 0 || after.some(isTelling);
    let total = unplacedCost(comparison) + placedCost(comparison) + leftOutCost(before.concat(between));
    // One price however long the rest is, so that a series is listed by popularity.
    total += goesOn ? COST.goesOn : leftOutCost(after);
    if (!hasBrand) total += extra.includes(query[0]) && query[0].isBrand ? COST.otherBrand : COST.noBrand;
    else if (!goesOn) total += name.length * COST.tieBreak;
    if (isWrongType(comparison)) total += COST.wrongType;
    if (!isOverEar && query.some(({ text }) => text.startsWith('headphone'))) total += COST.tieBreak;
    if (comparison.isPopular && !goesOn && !extra.some(isTelling)) total -= POPULAR;
    return total - CLOSE_NUMBER * numberCloseness(comparison);
};
