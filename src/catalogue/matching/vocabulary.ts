const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words for a kind of headphone or link, and the small words between. Makers and buyers add and drop them freely. */
export const DESCRIPTORS = wordSet(
    'headphone headphones headset headsets earphone earphones earbud earbuds iem iems ear in on true truly tw tws ' +
        'wireless wired bluetooth ble usb audio stereo handsfree gaming noise cancelling canceling cancellation ' +
        'edition series gen generation mk version by and the with for my new dr dre',
);

export const COLOURS = wordSet(
    'black white blue red grey gray silver pink green gold purple yellow orange brown beige cream ivory navy teal ' +
        'violet lavender lilac mint olive sage sand sandstone rose coral copper bronze titanium platinum graphite ' +
        'charcoal gunmetal onyx midnight starlight smoke porcelain hazel walnut clear transparent translucent matte ' +
        'blk wht bk cl schwarz weiss noir blanc negro blanco nero bianco',
);

/** What shops and buyers write around a name. Some of these are also names, as in "Marshall Monitor". */
export const SHOP_TALK = wordSet(
    'studio monitor monitors monitoring professional reference audiophile premium hifi planar magnetic magnets dynamic ' +
        'hybrid adaptive driver drivers closed isolating isolation sound surround bass foldable portable ' +
        'lightweight waterproof mic microphone cable detachable case charging magsafe lightning rgb lightspeed ' +
        'original genuine official renewed refurbished used latest model best buy cheap price review sale color ' +
        'colour eq equalizer autoeq harman preset profile settings correction amazon linsoul drop massdrop ' +
        'ai xbox android iphone',
);

/** Words that every brand uses for a tier. They tell two models apart, but name none. */
export const TIERS = wordSet(
    'pro plus max mini air ultra lite sport sports active core evo neo one ultimate essential deluxe',
);

/** Words that rule out an over-ear, and words that rule out anything else. */
export const EARPHONE_WORDS = wordSet('earphone earphones earbud earbuds iem iems inear true tw tws');
export const OVER_EAR_WORDS = wordSet('overear onear aroundear');

/** Descriptors that contradict each other: any two of one list, unless they are in the same set. */
export const OPPOSITES = [
    ['closed closedback', 'open openback'],
    ['wired', 'wireless bluetooth'],
    ['overear aroundear', 'onear'],
    ['headphone headphones', 'earbuds'],
].map((sets) => sets.map(wordSet));

/** Words that say the device is something else. */
export const OTHER_DEVICES = wordSet(
    'speaker speakers soundbar bar boombox tv television projector watch car auto carkit carplay multimedia radio ' +
        'receiver transmitter adapter adaptor dongle dac amp amplifier dock hub interface microphone keyboard mouse ' +
        'controller phone tablet laptop desktop pc',
);

/** What else a typed word may stand for, run together: abbreviations, numerals, sub-brands and former names. */
export const OTHER_SPELLINGS = new Map(
    Object.entries({
        qc: 'quietcomfort',
        nc: 'noisecancelling',
        tw: 'truewireless tws',
        tws: 'truewireless',
        true: 'tws',
        mtw: 'momentumtruewireless',
        hp: 'headphones',
        eb: 'earbuds',
        ebs: 'earbuds',
        ae: 'aroundear',
        buds: 'earbuds',
        closedback: 'closed',
        openback: 'open',
        t: 'tune',
        tune: 't',
        v: '5',
        one: '1',
        two: '2',
        three: '3',
        soundcore: 'anker',
        shokz: 'aftershokz',
        aftershokz: 'shokz',
        letshuoer: 'shuoer',
        poly: 'plantronics',
        plt: 'plantronics',
        mrspeakers: 'danclark',
        dca: 'danclark',
        at: 'audiotechnica',
        ue: 'ultimateears',
        playstation: 'sony',
        epos: 'sennheiser',
    }).map(([word, others]) => [word, others.split(' ')]),
);
