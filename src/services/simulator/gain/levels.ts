// How loud an effect's settings make a quiet signal. Levels.kt is the twin.
import { dbToPower, powerToDb } from '../../../dsp/curves/decibels';
import { withFlatEq } from '../../../dsp/effect/flatEq';
import type { Effect, EqBand } from '../../../types/sound';
import { MAX_GAIN_DB } from '../effectSchema';

export type EarsDb = [left: number, right: number];

/** Keeps rounding from adding an update to a ramp. */
export const ROUNDING_DB = 1e-6;

export const eachEar = (dbOf: (ear: 0 | 1) => number): EarsDb => [dbOf(0), dbOf(1)];

/** 24 points an octave from 20 Hz to 20 kHz. Pink noise has the same power around each. */
const GRID_HZ = Array.from({ length: 239 }, (_, point) => 20 * 2 ** ((point + 0.5) / 24));

/** The A-weighting of IEC 61672 as a power, without its constant factor. */
const aWeight = (hz: number): number => {
    const pole = (poleHz: number): number => hz * hz + poleHz * poleHz;
    return hz ** 8 / (pole(20.6) ** 2 * pole(107.7) * pole(737.9) * pole(12_194) ** 2);
};

/** A-weighted pink noise, and the speech band. */
const SPECTRA = [GRID_HZ.map(aWeight), GRID_HZ.map((hz): number => (hz >= 300 && hz <= 3400 ? 1 : 0))];

const stageGainsDb = (bands: EqBand[]): number[] => {
    let band = 0;
    return GRID_HZ.map((hz) => {
        while (band < bands.length - 1 && bands[band][0] < hz) band++;
        return bands[band]?.[1] ?? 0;
    });
};

const eqPowers = ({ preEq, postEq }: Effect): number[] => {
    const postDb = stageGainsDb(postEq);
    const gains = stageGainsDb(preEq).map((preDb, point) => dbToPower(preDb + postDb[point]));
    return SPECTRA.map((weights) => gains.reduce((sum, gain, point) => sum + weights[point] * gain, 0));
};

const isSameStage = (a: EqBand[], b: EqBand[]): boolean =>
    a.length === b.length && a.every((band, index) => band[0] === b[index][0] && band[1] === b[index][1]);

const eqRiseDb = (from: Effect, to: Effect): number => {
    if (isSameStage(from.preEq, to.preEq) && isSameStage(from.postEq, to.postEq)) return 0;
    const fromPowers = eqPowers(from);
    return powerToDb(Math.max(...eqPowers(to).map((power, spectrum) => power / fromPowers[spectrum])));
};

const broadbandDb = ({ inputGainDb, limiter }: Effect, ear: number): number =>
    inputGainDb[ear] + (limiter?.postGainDb ?? 0);

/** For each ear, the rise of whichever spectrum rises more. */
export const riseDb = (from: Effect, to: Effect): EarsDb => {
    const eqDb = eqRiseDb(from, to);
    return eachEar((ear) => broadbandDb(to, ear) - broadbandDb(from, ear) + eqDb);
};

export const shifted = (effect: Effect, byDb: EarsDb): Effect => ({
    ...effect,
    inputGainDb: eachEar((ear) => Math.max(-MAX_GAIN_DB, effect.inputGainDb[ear] + byDb[ear])),
});

/** The effect, with each ear turned down until it is at most `allowedDb` louder than the ceiling. */
export const cappedAt = (effect: Effect, ceiling: Effect, allowedDb = 0): Effect => {
    const overDb = riseDb(ceiling, effect);
    return shifted(
        effect,
        eachEar((ear) => (overDb[ear] > allowedDb + ROUNDING_DB ? allowedDb - overDb[ear] : 0)),
    );
};

export const bypassOf = (effect: Effect): Effect => ({ ...withFlatEq(effect), inputGainDb: [0, 0], limiter: null });
