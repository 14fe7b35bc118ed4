import { fromByteArray, toByteArray } from 'base64-js';
import { logGrid } from '../dsp/curves/curve';
import type { Filter } from '../types/catalogue';

/** One model's numbers. */
export interface Figures {
    preampDb: number;
    filters: Filter[];
    /** On `CURVE_HZ`, or null where no curve is published. */
    measuredDb: number[] | null;
}

/** Where curves are stored: 20 Hz to 20 kHz in steps of about a twelfth of an octave. */
export const CURVE_HZ = logGrid(121).map((hz) => Math.round(hz * 100) / 100);

export const FILTER_KINDS: Filter['kind'][] = ['PK', 'LSC', 'HSC'];

// AutoEq publishes whole hertz and at most two decimals of anything else, so 16 bits lose nothing.
const HUNDREDTHS = 100;
const HEADER_VALUES = 2;
const VALUES_PER_FILTER = 4;

/** Base64 of 16-bit integers: the preamp, the filter count, four for each filter, then the curve. */
export const packFigures = ({ preampDb, filters, measuredDb }: Figures): string => {
    const values = [
        preampDb * HUNDREDTHS,
        filters.length,
        ...filters.flatMap(({ kind, fc_hz, gain_db, q }) => [
            FILTER_KINDS.indexOf(kind),
            fc_hz,
            gain_db * HUNDREDTHS,
            q * HUNDREDTHS,
        ]),
        ...(measuredDb ?? []).map((db) => db * HUNDREDTHS),
    ];
    return fromByteArray(new Uint8Array(Int16Array.from(values, Math.round).buffer));
};

export const unpackFigures = (packed: string): Figures => {
    const values = Array.from(new Int16Array(toByteArray(packed).buffer));
    const [preamp, filterCount] = values;
    const filters = Array.from({ length: filterCount }, (_, position): Filter => {
        const [kind, hz, gain, q] = values.slice(HEADER_VALUES + position * VALUES_PER_FILTER);
        return { kind: FILTER_KINDS[kind], fc_hz: hz, gain_db: gain / HUNDREDTHS, q: q / HUNDREDTHS };
    });
    const curve = values.slice(HEADER_VALUES + filterCount * VALUES_PER_FILTER);
    return {
        preampDb: preamp / HUNDREDTHS,
        filters,
        measuredDb: curve.length > 0 ? curve.map((value) => value / HUNDREDTHS) : null,
    };
};
