import type { HeadphoneType } from '../../types/catalogue';
import { originOf, type CatalogueAsset } from '../asset';
import { findCandidates, versionsOf, type Candidate, type FoundVersions } from './candidates';
import { readTyped } from './readQuery';
import { isNumeric, isTelling } from './readWords';

// Longer than any name, so the rest of a pasted paragraph could not help.
const MAX_QUERY_LENGTH = 120;

// Text that begins this many names is a family ("FreeBuds") or a number half typed ("HD 6"), not a missing model.
const FAMILY_SIZE = { ofWords: 6, ofNumber: 4 };

const MAX_NEAR_MODELS = 8;
// About one word more than the nearest model lacks.
const NEAR_SPREAD = 70;

interface Rows extends FoundVersions {
    /** How many of the first rows are what was asked for. The rest only have its words. */
    askedCount: number;
}

/** A shared "Pro" or "2" makes no model near, nor does a mended word alone: "boAt" and the Bolt. */
const sharesAName = ({ comparison: { query, places } }: Candidate): boolean =>
    places.some((place, at) => place && !place.isMended && isTelling(query[at])) &&
    query.some((word, at) => places[at] && isTelling(word) && word.role !== 'tier' && word.text.length > 1);

/** A series that reaches two digits has used the single ones, so "QCY T1" is a model and not a T13 half typed. */
const mayBeHalfTyped = ({ verdict, comparison: { name, places } }: Candidate): boolean =>
    verdict === 'cutShort' && !places.some((place) => place?.isUnfinished && /^\d\d$/.test(name[place.last].text));

const findRows = (asset: CatalogueAsset, text: string): Rows => {
    if (text === '') return { versions: asset.firstVersions.slice(0, -1), isMatch: true, askedCount: 0 };
    const query = readTyped(asset.index, text);
    const { judged, othersWith } = findCandidates(asset, query);
    const asked = judged.filter(({ verdict }) => verdict === 'same' || verdict === 'series');
    const longer = judged.filter(({ verdict }) => verdict === 'longer' || verdict === 'cutShort');
    const isFamily =
        longer.filter(mayBeHalfTyped).length >= FAMILY_SIZE.ofNumber ||
        (!query.some(isNumeric) && longer.length >= FAMILY_SIZE.ofWords);

    if (asked.length === 0 && !isFamily) {
        const near = judged.filter((candidate) => candidate.verdict === 'other' && sharesAName(candidate));
        const nearest = longer.concat(near.filter(({ distance }) => distance <= judged[0].distance + NEAR_SPREAD));
        return { versions: versionsOf(nearest.slice(0, MAX_NEAR_MODELS)), isMatch: false, askedCount: 0 };
    }
    const best = asked[0] ?? longer[0];
    const found = query.filter((_, at) => best.comparison.places[at]);
    const needed = found.some(isTelling) ? found.filter(isTelling) : found;
    const hasNeeded = ({ comparison }: Candidate): boolean => !needed.some((word) => comparison.extra.includes(word));
    const first = asked.filter(hasNeeded);
    const siblings = judged.filter((candidate) => !asked.includes(candidate) && hasNeeded(candidate));
    return {
        versions: versionsOf(first.concat(siblings)).concat(
            othersWith(needed).map((product) => asset.firstVersions[product]),
        ),
        isMatch: true,
        askedCount: best.verdict === 'same' ? first.length : 0,
    };
};

/** The rows for a search. Buyers call in-ears earbuds, so a type that would hide what they asked for is set aside. */
export const searchVersions = (
    asset: CatalogueAsset,
    text: string,
    type: HeadphoneType | null,
): FoundVersions & { isOtherType: boolean } => {
    const { versions, isMatch, askedCount } = findRows(asset, text.trim().slice(0, MAX_QUERY_LENGTH));
    if (type === null || versions.length === 0) return { versions, isMatch, isOtherType: false };
    const isOfType = (version: number): boolean => originOf(asset, version).type === type;
    const isOtherType = !(askedCount > 0 ? versions.slice(0, askedCount) : versions).some(isOfType);
    return { versions: versions.filter((version) => isOfType(version) !== isOtherType), isMatch, isOtherType };
};
