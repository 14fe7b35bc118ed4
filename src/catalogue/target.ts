import { filterResponseDb } from '../dsp/curves/biquad';
import { targetBassFilter } from '../dsp/curves/correction';
import { resampleCurve } from '../dsp/curves/curve';
import type { CurvePoint } from '../types/catalogue';
import { CURVE_HZ } from './figures';

export interface Target {
    /** Fit to show to a listener. */
    name: string;
    /** On `CURVE_HZ`, bass shelf included. */
    db: number[];
}

const REFERENCE_HZ = 1000;
const LEVELLED_STEPS = CURVE_HZ.flatMap((hz, step) => (hz >= 100 && hz <= 10000 ? [step] : []));

export const roundDb = (db: number): number => Math.round(db * 100) / 100;

// "Without bass" is untrue once the shelf is added, and a rig's name reads better after the target's.
const displayName = (fileName: string): string =>
    fileName.replace(' without bass', '').replace(/^(?:crinacle )?(HMS II\.3|EARS \+ 711) (.*)$/, '$2 ($1 rig)');

/** What AutoEq's filters aim at: one of its target files, at 0 dB at 1 kHz, plus a bass shelf. */
export const shapeTarget = (fileName: string, points: CurvePoint[], bassDb: number): Target => {
    const [referenceDb] = resampleCurve(points, [REFERENCE_HZ]);
    const shelfDb = filterResponseDb([targetBassFilter(bassDb)], CURVE_HZ);
    return {
        name: displayName(fileName),
        db: Array.from(resampleCurve(points, CURVE_HZ), (db, step) => roundDb(db - referenceDb + shelfDb[step])),
    };
};

/** Moves a target up or down, as AutoEq does, until the measurement's mean error from 100 Hz to 10 kHz is zero. */
export const levelTarget = (targetDb: number[], measuredDb: number[]): number[] => {
    const errorSum = LEVELLED_STEPS.reduce((sum, step) => sum + measuredDb[step] - targetDb[step], 0);
    return targetDb.map((db) => db + errorSum / LEVELLED_STEPS.length);
};
