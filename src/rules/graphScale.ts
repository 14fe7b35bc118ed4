import { GRAPH_HZ } from '../dsp/curves/graphCurves';
import type { GraphCurves } from '../dsp/curves/graphCurves';
import { clamp } from '../utils/numbers';

export interface Plot {
    left: number;
    top: number;
    width: number;
    height: number;
    lowDb: number;
    highDb: number;
}

export type Regions = Record<'bass' | 'mids' | 'treble', number>;

const STEP_DB = 5;
const LEAST_REACH_DB = 10;
const MOST_SPAN_DB = 60;
const MOST_LINES = 7;
// Curves dive at both ends; following them there would flatten everything that matters.
const FLOOR_FROM_HZ = 40;
const FLOOR_UP_TO_HZ = 12000;
const LAST_POINT = GRAPH_HZ.length - 1;

/** Whole steps of the grid, so that the scale holds still through most of a drag. */
export const dbRangeOf = ({
    measuredDb,
    targetDb,
    resultDb,
}: Omit<GraphCurves, 'distance'>): Pick<Plot, 'lowDb' | 'highDb'> => {
    let lowest = -LEAST_REACH_DB;
    let highest = LEAST_REACH_DB;
    for (const curve of [resultDb, measuredDb ?? [], targetDb ?? []]) {
        for (let point = 0; point < curve.length; point++) {
            const hz = GRAPH_HZ[point];
            if (curve[point] > highest) highest = curve[point];
            if (hz >= FLOOR_FROM_HZ && hz <= FLOOR_UP_TO_HZ && curve[point] < lowest) lowest = curve[point];
        }
    }
    const highDb = Math.ceil(highest / STEP_DB) * STEP_DB;
    return { highDb, lowDb: Math.max(Math.floor(lowest / STEP_DB) * STEP_DB, highDb - MOST_SPAN_DB) };
};

export const dbLinesOf = ({ lowDb, highDb }: Plot): number[] => {
    const step = (highDb - lowDb) / STEP_DB < MOST_LINES ? STEP_DB : 2 * STEP_DB;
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

/** A curve in three numbers, for those who cannot see it. */
export const regionMeans = (curve: ArrayLike<number>, against: ArrayLike<number> | null): Regions => {
    const meanOver = (fromHz: number, upToHz: number): number => {
        let sum = 0;
        let count = 0;
        GRAPH_HZ.forEach((hz, point) => {
            if (hz < fromHz || hz >= upToHz) return;
            sum += curve[point] - (against?.[point] ?? 0);
            count += 1;
        });
        return sum / count;
    };
    return { bass: meanOver(20, 250), mids: meanOver(250, 4000), treble: meanOver(4000, FLOOR_UP_TO_HZ) };
};
