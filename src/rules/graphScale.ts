import { BAND_CENTRES_HZ } from '../dsp/curves/bands';
import { GRAPH_HZ } from '../dsp/curves/graphCurves';
import type { GraphCurves } from '../dsp/curves/graphCurves';
import { clamp } from '../utils/numbers';

export interface DbRange {
    lowDb: number;
    highDb: number;
}

export interface Plot extends DbRange {
    left: number;
    top: number;
    width: number;
    height: number;
}

export const REGIONS = ['bass', 'mids', 'treble'] as const;
export type Region = (typeof REGIONS)[number];
export type Regions = Record<Region, number>;

const STEP_DB = 5;
const LEAST_RANGE: DbRange = { lowDb: -10, highDb: 10 };
const LEAST_LINE_GAP = 20;
// Measurements dive at both ends; following them there would flatten everything that matters.
const TRUSTED_HZ = [40, 12000];
const BANDS_HZ = [Math.min(...BAND_CENTRES_HZ), Math.max(...BAND_CENTRES_HZ)];
const MIDS_HZ = [250, 4000];
const LAST_POINT = GRAPH_HZ.length - 1;

/** Whole steps of the grid, and no less than `least`. The result stays in view wherever a fader can move it. */
export const dbRangeOf = (
    { measuredDb, targetDb, resultDb }: Pick<GraphCurves, 'measuredDb' | 'targetDb' | 'resultDb'>,
    least = LEAST_RANGE,
): DbRange => {
    let { lowDb, highDb } = least;
    const takeIn = (curve: ArrayLike<number>, [floorFromHz, floorUpToHz]: number[]): void => {
        for (let point = 0; point < curve.length; point++) {
            const db = curve[point];
            if (db > highDb) highDb = db;
            if (db < lowDb && GRAPH_HZ[point] >= floorFromHz && GRAPH_HZ[point] <= floorUpToHz) lowDb = db;
        }
    };
    takeIn(resultDb, BANDS_HZ);
    takeIn(measuredDb ?? [], TRUSTED_HZ);
    takeIn(targetDb ?? [], TRUSTED_HZ);
    return { lowDb: Math.floor(lowDb / STEP_DB) * STEP_DB, highDb: Math.ceil(highDb / STEP_DB) * STEP_DB };
};

/** The step doubles until the labels have room. */
export const dbLinesOf = ({ lowDb, highDb, height }: Plot): number[] => {
    const leastStepDb = (LEAST_LINE_GAP * (highDb - lowDb)) / height;
    const step = STEP_DB * 2 ** Math.max(0, Math.ceil(Math.log2(leastStepDb / STEP_DB)));
    const first = Math.ceil(lowDb / step);
    return Array.from({ length: Math.floor(highDb / step) - first + 1 }, (_, line) => (first + line) * step);
};

export const xOfHz = (plot: Plot, hz: number): number =>
    plot.left + (plot.width * Math.log(hz / GRAPH_HZ[0])) / Math.log(GRAPH_HZ[LAST_POINT] / GRAPH_HZ[0]);

export const yOfDb = ({ top, height, lowDb, highDb }: Plot, db: number): number =>
    top + (height * (highDb - db)) / (highDb - lowDb);

export const pointAtX = ({ left, width }: Plot, x: number): number =>
    clamp(Math.round(((x - left) / width) * LAST_POINT), 0, LAST_POINT);

export const pathOf = (plot: Plot, curve: ArrayLike<number>): string => {
    const places: string[] = [];
    for (let point = 0; point <= LAST_POINT; point++) {
        const x = plot.left + (plot.width * point) / LAST_POINT;
        places.push(`${Math.round(x * 10) / 10} ${Math.round(yOfDb(plot, curve[point]) * 10) / 10}`);
    }
    return `M${places.join('L')}`;
};

export const regionOf = (hz: number): Region => REGIONS[MIDS_HZ.filter((edgeHz) => hz >= edgeHz).length];

/** A curve in three numbers, for those who cannot see it. */
export const regionMeans = (curve: ArrayLike<number>, against: ArrayLike<number> | null): Regions => {
    const meanOver = (region: Region): number => {
        let sum = 0;
        let count = 0;
        GRAPH_HZ.forEach((hz, point) => {
            if (regionOf(hz) !== region || hz >= TRUSTED_HZ[1]) return;
            sum += curve[point] - (against?.[point] ?? 0);
            count += 1;
        });
        return sum / count;
    };
    return { bass: meanOver('bass'), mids: meanOver('mids'), treble: meanOver('treble') };
};
