const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words for a kind of headphone, a link or a colour. Makers add and drop them freely, so they tell little. */
export const DESCRIPTORS = wordSet(
    'headphone headphones headset earphone earphones earbud earbuds iem ear in on over around true wireless ' +
        'bluetooth bt le ble usb audio stereo hands handsfree anc nc gaming edition by and the my new ' +
        'black white blue red grey gray silver pink green left right',
);

/** Words that every brand uses for a tier. They tell two models apart, but name none. */
export const TIERS = wordSet('pro plus max mini air ultra lite sport one');

/** Words that say the device is something else. */
export const OTHER_DEVICES = wordSet(
    'speaker speakers soundbar bar boombox tv television projector watch car auto carkit carplay multimedia radio ' +
        'receiver transmitter adapter adaptor dongle dac amp amplifier dock hub interface microphone keyboard mouse ' +
        'controller phone tablet laptop desktop pc',
);

const IN_FULL = new Map([
    ['ii', ['2']],
    ['iii', ['3']],
    ['iv', ['4']],
    ['mkii', ['2']],
    ['mkiii', ['3']],
    ['tw', ['true', 'wireless']],
    ['tws', ['true', 'wireless']],
    ['plt', ['plantronics']],
    ['hp', ['headphones']],
    ['eb', ['earbuds']],
    ['ebs', ['earbuds']],
]);
const GENERATION_WORDS = wordSet('gen generation mk mark series');
const ORDINALS = wordSet('1st 2nd 3rd 4th');

/** One spelling for each idea: "II", "Mk 2", "Gen 2", "2nd generation" and "2.0" all become "2". */
export const unifyWords = (words: string[]): string[] =>
    words.flatMap((word, position) => {
        const [previous, next] = [words[position - 1], words[position + 1]];
        const isPadding =
            GENERATION_WORDS.has(word) ||
            word === '0' ||
            (ORDINALS.has(previous + word) && GENERATION_WORDS.has(next)) ||
            (previous === 'usb' && word === 'c');
        return isPadding ? [] : (IN_FULL.get(word) ?? word);
    });

const isYear = (word: string): boolean => word.length === 4 && word >= '2010' && word <= '2039';

/** Catalogue names are in Latin letters, so a word in another script is an owner or a translated descriptor. */
export const isDescriptor = (word: string): boolean => DESCRIPTORS.has(word) || isYear(word) || word[0] > 'z';

/** Whether a word can help to name a headphone. */
export const isTelling = (word: string): boolean => !isDescriptor(word) && !TIERS.has(word) && !OTHER_DEVICES.has(word);
