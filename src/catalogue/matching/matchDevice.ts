import type { CatalogueAsset } from '../asset';
import { findCandidates, versionsOf, type Candidate, type FoundVersions } from './candidates';
import type { Comparison } from './compare';
import { readDeviceName } from './deviceName';
import { readExactly, type QueryWord } from './readQuery';
import { isLongNumber, isMark, isNumeric, isTelling, type Word } from './readWords';
import { OTHER_DEVICES, SHOP_TALK } from './vocabulary';

const MAX_SUGGESTIONS = 5;

// Without the brand, one word or a few letters may agree by chance: "Audi A3" and the Sony XBA-A3.
const LETTERS_TO_COUNT = 3;
const LETTERS_TO_CONVINCE = 5;

// Devices cut names short at about this length.
const SHORTEST_CUT_NAME = 16;

// Every generation of these announces itself by the same name.
const UNNUMBERED_SERIES = 'airpods';

const letterCount = (words: Word[]): number => words.reduce((count, { text }) => count + text.length, 0);

const isConvincing = ({ shared }: Comparison): boolean =>
    shared.length > 1 && letterCount(shared) >= LETTERS_TO_CONVINCE;

const isName = (word: Word): boolean => isTelling(word) && word.role !== 'tier' && !isNumeric(word);

/** "Buds3 Pro" is Samsung's, and no FreeBuds Pro 3. */
const isInOrder = ({ query, places }: Comparison): boolean =>
    places
        .flatMap((place, at) => (place && isTelling(query[at]) ? place.first : []))
        .every((first, at, all) => at === 0 || all[at - 1] <= first);

/** Most devices are not headphones, so enough must agree to rule out chance. */
const isBeyondChance = (comparison: Comparison): boolean => {
    const { query, hasBrand, shared, before, after, extra } = comparison;
    if (shared.length === 0 || !query.some(isTelling) || extra.some(({ text }) => OTHER_DEVICES.has(text)))
        return false;
    const isWholeModel = before.length + after.length === 0;
    if (hasBrand) return isWholeModel || shared.some((word) => isName(word) || isLongNumber(word));
    if (!isInOrder(comparison)) return false;
    if (before.some(isTelling) || extra.some((word) => isTelling(word) && !isNumeric(word))) {
        return isConvincing(comparison) && shared.some(isName);
    }
    return letterCount(shared) >= LETTERS_TO_COUNT && (shared.some(isName) || (isWholeModel && !isTelling(shared[0])));
};

const isTheDevice = ({ verdict, comparison: { query, after, extra } }: Candidate): boolean =>
    // A device's name holds no shop talk: the SoundLink Color is a speaker.
    (verdict === 'same' && !extra.some(({ text }) => SHOP_TALK.has(text))) ||
    (verdict !== 'other' && after.every(isNumeric) && query.some(({ text }) => text === UNNUMBERED_SERIES));

/** The names differ in a suffix, tier or generation, or the device's is the model's with more behind it. */
const isRelative = ({ comparison: { query, before, between, after, extra } }: Candidate): boolean => {
    const own = extra.filter(isTelling);
    const lacking = between.concat(after);
    if (own.includes(query[0])) return false;
    if (before.length + lacking.length === 0) return true;
    return (
        own.every((word) => (isNumeric(word) && !isLongNumber(word)) || (lacking.length === 0 && isMark(word))) &&
        lacking.filter(isTelling).every(isMark)
    );
};

const candidatesFor = (asset: CatalogueAsset, words: QueryWord[]): Candidate[] =>
    findCandidates(asset, words).judged.filter(({ comparison }) => isBeyondChance(comparison));

/** Reads "Office AirPods Pro" without its first word. That could be an unlisted maker, so the rest must be one maker's alone. */
const matchWithoutOwner = (asset: CatalogueAsset, [first, ...rest]: QueryWord[]): Candidate[] => {
    if (
        rest.length === 0 ||
        rest[0].isJoined ||
        first.isBrand ||
        OTHER_DEVICES.has(first.text) ||
        first.text.length < LETTERS_TO_COUNT
    )
        return [];
    const found = candidatesFor(asset, rest).filter(isTheDevice);
    const makers = new Set(found.map(({ comparison }) => comparison.name[0].text));
    return makers.size === 1
        ? found.filter(
              ({ comparison }) => comparison.hasBrand || (isConvincing(comparison) && comparison.before.length === 0),
          )
        : [];
};

const readDeviceWords = (asset: CatalogueAsset, reading: string): QueryWord[] =>
    readExactly(asset.index, reading).map((word, at, all) => ({
        ...word,
        mayBeUnfinished:
            at === all.length - 1 && word.role === 'plain' && !word.isKnown && reading.length >= SHORTEST_CUT_NAME,
    }));

const offer = (candidates: Candidate[], isMatch: boolean): FoundVersions => ({
    versions: versionsOf(candidates.slice(0, MAX_SUGGESTIONS)),
    isMatch,
});

/** The models that a Bluetooth or USB device is, or failing that its closest relatives. */
export const matchDeviceVersions = (asset: CatalogueAsset, deviceName: string): FoundVersions => {
    let relatives: Candidate[] = [];
    for (const reading of readDeviceName(deviceName)) {
        const words = readDeviceWords(asset, reading);
        const candidates = candidatesFor(asset, words);
        const matches =
            candidates.some(({ comparison }) => comparison.places[0]) || candidates.some(isTheDevice)
                ? candidates.filter(isTheDevice)
                : matchWithoutOwner(asset, words);
        if (matches.length > 0) return offer(matches, true);
        if (relatives.length === 0) relatives = candidates.filter(isRelative);
    }
    return offer(relatives, false);
};
