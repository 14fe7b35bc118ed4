import { foldText, runTogether, WORD } from '../words';
import { COLOURS, DESCRIPTORS, SHOP_TALK, TIERS } from './vocabulary';

export type Role =
    /** "wireless", "80 ohm", "closed back": says nothing about which model it is. */
    | 'descriptor'
    /** "black", "studio": says nothing beside a whole name, but may be a name itself. */
    | 'talk'
    | 'tier'
    /** "II", "Mk 2", "Gen 2", "2nd generation" and "2.0", whose text is "2". */
    | 'generation'
    /** A lone digit, which counts generations: the 2 of "Buds2". */
    | 'digit'
    /** The 600 of "HD 600", or the 2 of "T2". */
    | 'modelNumber'
    /** Letters that make no word: "HD", "XM", "SE". */
    | 'code'
    | 'plain';

export interface Word {
    text: string;
    role: Role;
    /** Written against the word before it, as the 4 of "XM4" is. */
    isJoined: boolean;
}

export interface ProductName {
    words: Word[];
    /** How many of the first words are the brand. */
    brandLength: number;
}

// Each is read as one word, so that its parts are never taken for a model's number or tier.
const SPECIFICATIONS = [
    String.raw`\d+(?:[.,]\d)?[ -]?(?:ohms?|ω|mm|db|hours?|hrs?|pack|pcs|mics?|h (?:playtime|battery))`,
    String.raw`(?:bluetooth|bt) ?v?[4-6]\.\d|7\.1|ps[45]|ipx?\d\d?|sm-?r\d{3}\w*`,
    '(?:in|on|over|around|open)[ -]?(?:the[ -])?ears?|(?:open|closed)[ -]?back|semi[ -]open',
    '(?:usb|type)[ -]?c|hi[ -]?res|active noise|extra bass|anc o(?:n|ff)|(?:ms|uc) (?:stereo|teams)',
    '(?:x|plus) +(?:mass)?drop|(?:mass)?drop +(?:x|plus)',
].join('|');

const NUMERALS = new Map(
    Object.entries({ i: '1', ii: '2', iii: '3', iv: '4', first: '1', second: '2', third: '3', fourth: '4' }),
);

// Each has one group, which holds the number.
const GENERATIONS = [
    String.raw`([1-9])(?:st|nd|rd|th|\.)[ -]?gen(?:eration)?\b`,
    String.raw`\b([1-9])(?:st|nd|rd|th|\.0)\b`,
    String.raw`(first|second|third|fourth)[ -]gen(?:eration)?\b`,
    String.raw`(?:gen|generation|mk|mark|series|version)[. -]*([1-9](?!\d)|(?:iv|i{1,3})\b)`,
    String.raw`(iv|iii?)\b`,
].join('|');

const TERM = new RegExp(String.raw`\b(${SPECIFICATIONS})(?![a-z\d])|${GENERATIONS}|${WORD.source}`, 'g');

// A shop's title goes on with praise after one of these.
const END_OF_NAME = /[,|]| [-–—] /;

// In these studio lines "Pro" is no tier: makers, shops and measurers call one model "DT 770" and "DT 770 Pro".
const STUDIO_MODEL = /\b(?:dt|hd|ie|k)[ -]?\d{2,4}[ -]?$/;

const UNSPEAKABLE = /^(?:..?|[aeiou]..|.?[^aeiouy]{3}|[^aeiouy]{3}.)$/;
const LONGEST_CODE = 3;

const isDigit = (letter = ''): boolean => letter >= '0' && letter <= '9';

export const isYear = (text: string): boolean => text.length === 4 && text >= '2010' && text <= '2039';

const roleOf = (text: string, joinedTo: Word | null, touchesDigit: boolean): Role => {
    if (isYear(text) && !joinedTo) return 'descriptor';
    if (isDigit(text[0])) return text.length > 1 || joinedTo?.role === 'code' ? 'modelNumber' : 'digit';
    // Names are in Latin letters, so a word in another script is an owner or a translated descriptor.
    if (text[0] > 'z') return 'talk';
    if (TIERS.has(text)) return 'tier';
    if (touchesDigit && text.length <= LONGEST_CODE) return 'code';
    if (DESCRIPTORS.has(text)) return 'descriptor';
    if (COLOURS.has(text) || SHOP_TALK.has(text)) return 'talk';
    return UNSPEAKABLE.test(text) ? 'code' : 'plain';
};

/** "WH-1000XM4" gives wh, 1000, xm, 4. */
export const readWords = (text: string): Word[] => {
    const folded = foldText(text);
    const words: Word[] = [];
    let previousEnd = 0;
    for (let match = TERM.exec(folded); match; match = TERM.exec(folded)) {
        const gap = folded.slice(previousEnd, match.index);
        const isJoined = gap === '' && words.length > 0;
        previousEnd = TERM.lastIndex;
        const generation = match.slice(2).join('');
        if (match[1]) {
            words.push({ text: runTogether(match[1].replace(/ohms|ω/, 'ohm')), role: 'descriptor', isJoined });
        } else if (generation) {
            words.push({ text: NUMERALS.get(generation) ?? generation, role: 'generation', isJoined });
        } else if (match[0] === 'pro' && STUDIO_MODEL.test(folded.slice(0, match.index))) {
            words.push({ text: match[0], role: 'descriptor', isJoined });
        } else {
            const touchesDigit = isDigit(folded[match.index - 1]) || isDigit(folded[previousEnd]);
            const role = roleOf(match[0], isJoined ? words[words.length - 1] : null, touchesDigit);
            words.push({ text: match[0], role: role === 'plain' && END_OF_NAME.test(gap) ? 'talk' : role, isJoined });
        }
    }
    return words;
};

// The first word as written, and what is known to carry a brand on.
const BRAND = /^\S*(?: (?:& \S+|Audio|Acoustics|Ears|HiFi|Gaming|Soundcore|Galaxy|by Nothing|Beach|Clark)(?= ))*/i;

/** A capital inside a word starts a new one, so that "comfort" finds "QuietComfort". */
export const readProductName = (name: string): ProductName => {
    const read = (text: string): Word[] => readWords(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
    const [brand] = BRAND.exec(name) as RegExpExecArray;
    const brandWords = readWords(brand);
    return { words: brandWords.concat(read(name.slice(brand.length))), brandLength: brandWords.length };
};

export const isNumeric = ({ role }: Word): boolean =>
    role === 'modelNumber' || role === 'digit' || role === 'generation';

/** Whether this word alone, added, dropped or changed, makes another model. */
export const isMark = (word: Word): boolean => isNumeric(word) || word.role === 'tier' || word.role === 'code';

export const isModelNumber = ({ role }: Word): boolean => role === 'modelNumber';

export const isLongNumber = (word: Word): boolean => isNumeric(word) && word.text.length > 1;

export const isTelling = ({ role }: Word): boolean => role !== 'descriptor';
