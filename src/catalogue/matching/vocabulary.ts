const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words for a kind of headphone, a link or a colour. Makers add and drop them freely, so they tell little. */
export const DESCRIPTORS = wordSet(
    'headphone headphones headset earphone earphones earbud earbuds ear in on over around true wireless tws ' +
        'bluetooth bt le ble usb audio stereo hands handsfree anc nc gaming edition by and the my new ' +
        'black white blue red grey gray silver pink green left right',
);

/** Words that every brand uses for a tier. They tell two models apart, but name none. */
export const TIERS = wordSet('pro plus max mini air ultra lite sport one');

/** Words that say the device is something else. */
export const OTHER_DEVICES = wordSet(
    'speaker speakers soundbar bar boombox tv television projector watch car auto carkit carplay multimedia radio ' +
        'receiver transmitter adapter adaptor dongle dac amp amplifier dock hub interface microphone keyboard mouse ' +
        'controller phone tablet laptop desktop pc room kitchen bedroom office',
);

const ROMAN_NUMERALS = new Map([
    ['ii', '2'],
    ['iii', '3'],
    ['iv', '4'],
    ['mkii', '2'],
    ['mkiii', '3'],
]);
const GENERATION_WORDS = wordSet('gen generation mk mark');
const ORDINAL_ENDINGS = new Map([
    ['1', 'st'],
    ['2', 'nd'],
    ['3', 'rd'],
    ['4', 'th'],
]);

/** Writes "II", "Mk 2", "Gen 2", "2nd generation" and "2.0" all as "2". */
export const unifyGenerations = (words: string[]): string[] =>
    words
        .filter((word, position) => {
            if (position === 0) return true;
            return !GENERATION_WORDS.has(word) && word !== '0' && ORDINAL_ENDINGS.get(words[position - 1]) !== word;
        })
        .map((word) => ROMAN_NUMERALS.get(word) ?? word);

export const isYear = (word: string): boolean => word.length === 4 && word >= '2010' && word <= '2039';
