import { DESIGN_RATE } from '../../dsp/curves/biquad';
import type { Filter } from '../../types/catalogue';
import { clamp } from '../../utils/numbers';
import { formatGain } from '../../utils/format';
import { filterSchema } from '../filterSchema';
import type { Part, PassFilter } from './parts';
import { Refused } from './Refused';
import { NUMBER, numberOf } from './writtenNumbers';

type FilterType = Filter['kind'] | PassFilter['kind'] | 'allPass';

/** A filter's values as its line gives them. */
interface WrittenFilter {
    name: string;
    type: FilterType;
    hz: number;
    gainDb?: number;
    q?: number;
    octaves?: number;
    slopeDb?: number;
}

const TYPE_NAMES: [FilterType, RegExp][] = [
    ['PK', /^(?:PK|PEQ|Modal|Peak|Peaking|Bell)$/i],
    ['LSC', /^(?:LSC?[ _]?Q?|Low[ _-]?shelf)$/i],
    ['HSC', /^(?:HSC?[ _]?Q?|High[ _-]?shelf)$/i],
    ['lowPass', /^(?:LP ?Q?|LPF|Low[ _-]?pass)$/i],
    ['highPass', /^(?:HP ?Q?|HPF|High[ _-]?pass)$/i],
    ['bandPass', /^(?:BP|Band[ _-]?pass)$/i],
    ['notch', /^(?:NO|Notch ?Q?)$/i],
    ['allPass', /^(?:AP|All[ _-]?pass)$/i],
];

// REW groups a frequency's digits as the computer's language does, and old versions write "100H z".
// A no-break space in a Windows code page arrives as the replacement character.
const FREQUENCY = new RegExp(
    String.raw`\bFc ?(\d{1,2}[ .,'’\ufffd]\d{3}(?:[.,]\d+)?(?!\d)|${NUMBER}) ?(k)?(?:H ?z)?`,
    'i',
);
const GAIN = new RegExp(String.raw`\bGain ?(${NUMBER})(?: ?dB)?`, 'i');
const Q = new RegExp(String.raw`\bQ ?(${NUMBER})`, 'i');
const BANDWIDTH = new RegExp(String.raw`\bBW Oct ?(${NUMBER})`, 'i');
const SLOPE = new RegExp(String.raw`^([LH]SC?) ?(${NUMBER}) ?dB`, 'i');
const WORDS_AFTER_Q = /(\bQ ?[\d.,]+) \D+$/i;
const REMARKS = /\bT60 target [\d.,]+ ?ms|\([^()]*\)/gi;

const NYQUIST_HZ = DESIGN_RATE / 2;
const { fc_hz: hzSchema, gain_db: gainSchema, q: qSchema } = filterSchema.shape;

// Equalizer APO's values for a line that gives no width.
const DEFAULT_SHELF_SLOPE = 0.9;
const DEFAULT_NOTCH_Q = 30;
const DEFAULT_PASS_Q = Math.SQRT1_2;
/** The dB an octave of a shelf whose cookbook slope is 1. */
const FULL_SLOPE_DB = 12;

/** "2.150 Hz" means 2150, but "105.000 Hz" cannot be thousands, and shows that its writer uses three decimals. */
export const showsThreeDecimals = (settings: string): boolean => {
    const written = /\bFc\s*(\d+[.,]\d{3})\s*H/i.exec(settings)?.[1];
    return written !== undefined && numberOf(written) * 1000 > NYQUIST_HZ;
};

const frequencyOf = (written: string, mayBeGrouped: boolean): number => {
    const isAmbiguous = /^\d+[.,]\d{3}$/.test(written);
    return numberOf(isAmbiguous && !mayBeGrouped ? written : written.replace(/^(\d{1,2})\D(?=\d{3}(?:$|[.,]))/, '$1'));
};

const typeNamed = (name: string): FilterType | undefined => TYPE_NAMES.find(([, names]) => names.test(name))?.[0];

/** Takes each value out of the line. What is left must be a type's name, so that nothing goes unread. */
const writtenFilterOf = (settings: string, line: number, hasThreeDecimals: boolean): WrittenFilter => {
    const slope = SLOPE.exec(settings)?.[2];
    let rest = settings.replace(SLOPE, '$1').replace(WORDS_AFTER_Q, '$1');
    const take = (pattern: RegExp): (string | undefined)[] => {
        const [, ...groups] = pattern.exec(rest) ?? [];
        rest = rest.replace(pattern, '');
        return groups;
    };
    const [frequency, kilo] = take(FREQUENCY);
    const [gainDb, q, octaves, slopeDb] = [take(GAIN)[0], take(Q)[0], take(BANDWIDTH)[0], slope].map((written) =>
        written === undefined ? undefined : numberOf(written),
    );
    const name = rest.replace(REMARKS, '').trim();
    const type = typeNamed(name);
    if (!type) {
        const [firstWord] = name.split(' ');
        const isOtherType = /^[a-z]/i.test(firstWord) && !typeNamed(firstWord);
        throw new Refused(isOtherType ? 'unknownFilter' : 'badFilter', line, name);
    }
    if (frequency === undefined) throw new Refused('missingValue', line, 'Fc');
    const hz = kilo ? frequencyOf(frequency, false) * 1000 : frequencyOf(frequency, !hasThreeDecimals);
    return { name, type, hz, gainDb, q, octaves, slopeDb };
};

/** A width of 0 stands for none. A bandwidth is the cookbook's digital one. */
const writtenQ = ({ hz, q, octaves }: WrittenFilter): number | undefined => {
    if (!octaves) return q || undefined;
    const angle = (Math.PI * hz) / NYQUIST_HZ;
    return 1 / (2 * Math.sinh(((Math.LN2 / 2) * octaves * angle) / Math.sin(angle)));
};

const shelfPlace = ({ name, type, hz, q, slopeDb }: WrittenFilter, gainDb: number): [midpointHz: number, q: number] => {
    if (q && !slopeDb) return [hz, q];
    const slope = slopeDb ? slopeDb / FULL_SLOPE_DB : DEFAULT_SHELF_SLOPE;
    const amplitude = 10 ** (gainDb / 40);
    const isCorner = slopeDb && /^[LH]S$/i.test(name);
    const toMidpoint = isCorner ? 10 ** (Math.abs(gainDb) / 80 / slope) : 1;
    return [
        type === 'LSC' ? hz * toMidpoint : hz / toMidpoint,
        1 / Math.sqrt((amplitude + 1 / amplitude) * (1 / slope - 1) + 2),
    ];
};

const checkedPlace = (hz: number, q: number | undefined, line: number): Pick<Filter, 'fc_hz' | 'q'> => {
    // Old AutoEq files go up to Nyquist itself, a little past what can be stored.
    const fc_hz = clamp(hz, hzSchema.minValue ?? hz, hzSchema.maxValue ?? hz);
    if (!(hz >= fc_hz && hz <= NYQUIST_HZ)) throw new Refused('badFrequency', line, `${Number(hz.toFixed(1))} Hz`);
    if (q === undefined) throw new Refused('missingValue', line, 'Q');
    if (!qSchema.safeParse(q).success) throw new Refused('badWidth', line);
    return { fc_hz: Number(fc_hz.toPrecision(6)), q: Number(q.toPrecision(5)) };
};

/** Reads what follows "Filter 1: ON". */
export const readFilter = (settings: string, line: number, hasThreeDecimals: boolean): Part => {
    const written = writtenFilterOf(settings.replace(/\s+/g, ' '), line, hasThreeDecimals);
    const { type: kind, hz, gainDb } = written;
    if (kind === 'allPass') return { kind: 'flatFilter', line };
    if (kind === 'PK' || kind === 'LSC' || kind === 'HSC') {
        if (gainDb === undefined) throw new Refused('missingValue', line, 'Gain');
        if (gainDb === 0) return { kind: 'flatFilter', line };
        if (!gainSchema.safeParse(gainDb).success) {
            throw new Refused(gainDb > 0 ? 'boost' : 'cut', line, formatGain(gainDb));
        }
        const [midpointHz, q] = kind === 'PK' ? [hz, writtenQ(written)] : shelfPlace(written, gainDb);
        const filter = { kind, gain_db: Number(gainDb.toFixed(3)) + 0, ...checkedPlace(midpointHz, q, line) };
        return { kind: 'gainFilter', line, filter };
    }
    // With a gain, "BP" is a peak on some hardware and a band pass in Equalizer APO.
    if (kind === 'bandPass' && gainDb) throw new Refused('unknownFilter', line, `${written.name} … Gain`);
    const q = writtenQ(written) ?? (kind === 'notch' ? DEFAULT_NOTCH_Q : DEFAULT_PASS_Q);
    return { kind: 'passFilter', line, filter: { kind, ...checkedPlace(hz, q, line) } };
};
