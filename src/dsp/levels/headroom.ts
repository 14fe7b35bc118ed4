import type { SoundVariant, Sound, SoundSettings } from '../../types/sound';
import { dbToGain, roundDb } from '../curves/decibels';
import { ceilingDbOf } from './limiter';
import { layersDb } from '../curves/layers';
import type { Layer } from '../curves/layers';
import { deliveredGains, toLinearGains } from '../fit/leakage';
import { levelMeterOf } from './levels';
import { highestPeakDb } from './loudPeak';
import { fitPointsOf } from '../fit/fitPoints';
import type { FitPoints } from '../fit/fitPoints';
import { stepsOfEffect } from '../fit/staircase';

export interface Headroom {
    preampDb: number;
    /** Where the highest boost is and which layer adds most there. Null when nothing is boosted. */
    peak: { hz: number; layer: Layer } | null;
    /** What the limiter holds back beyond the preamp, 0 or more. */
    reserveDb: number;
    /** Null with the limiter off. */
    ceilingDb: number | null;
    /** The calculated output peak of a loud master, in dBFS. */
    loudPeakDb: number;
}

/** Gains this close to the top count as level with it. */
const PLATEAU_DB = 0.05;
const MIDDLE_HZ = 1000;

/** On a plateau, the point nearest to the middle of hearing says more than one at its inaudible end. */
const peakHzOf = ({ hz, leakage }: FitPoints, stepsDb: number[]): number => {
    const delivered = deliveredGains(leakage, toLinearGains(stepsDb));
    const plateauGain = Math.max(...delivered) * dbToGain(-PLATEAU_DB);
    const distance = (at: number): number => Math.abs(Math.log(at / MIDDLE_HZ));
    return hz
        .filter((_, row) => delivered[row] >= plateauGain)
        .reduce((best, at) => (distance(at) < distance(best) ? at : best));
};

/** Null when no layer boosts here: then the preamp only covers the engine's ripple beside a cut. */
const peakAt = (soundSettings: SoundSettings, variant: SoundVariant, hz: number): Headroom['peak'] => {
    const layers = Object.entries(layersDb(soundSettings, variant, [hz])) as [Layer, Float64Array][];
    const [layer, [db]] = layers.reduce((best, other) => (other[1][0] > best[1][0] ? other : best));
    return db > 0 ? { hz: Math.round(hz), layer } : null;
};

export const describeHeadroom = (
    soundSettings: SoundSettings,
    variant: SoundVariant,
    sound: Sound,
    sampleRate: number,
): Headroom => {
    const { effect, preampDb } = sound;
    const { staircase, stepsDb } = stepsOfEffect(effect, sampleRate);
    const points = fitPointsOf(staircase);
    const { peaks } = levelMeterOf(points)(stepsDb);
    const reserveDb = roundDb(-(effect.limiter?.postGainDb ?? 0));
    return {
        preampDb,
        peak: preampDb < 0 ? peakAt(soundSettings, variant, peakHzOf(points, stepsDb)) : null,
        reserveDb,
        ceilingDb: effect.limiter ? ceilingDbOf(variant.scene) : null,
        loudPeakDb: roundDb(highestPeakDb(peaks, effect.limiter) - reserveDb),
    };
};
