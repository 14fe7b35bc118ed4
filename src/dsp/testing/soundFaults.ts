import type { EngineId, Sound } from '../../types/sound';
import { effectRefusals } from './effectRefusals';
import { deliveredDb } from '../fit/leakage';
import { stepsOfEffect } from '../fit/staircase';

/** Ten points a bin in the bass, where peaks are sharpest, and at least one a bin up to 24 kHz. */
const DENSE_HZ = Array.from({ length: 2400 }, (_, point) =>
    point < 400 ? 10 + 2 * point : 810 + (point - 400) * 11.6,
);

/** Gains are rounded to this. */
const ROUNDING_DB = 0.01;

export const highestGainDb = ({ effect }: Sound, sampleRate: number): number =>
    Math.max(...deliveredDb(stepsOfEffect(effect, sampleRate), DENSE_HZ)) + Math.max(...effect.inputGainDb);

/** What no sound may do: hold a NaN, be refused by a phone, or give any tone more than 0 dB. */
export const soundFaults = (sound: Sound, engine: EngineId, sampleRate: number): string[] => {
    const topDb = highestGainDb(sound, sampleRate);
    return [
        ...effectRefusals(sound.effect, engine),
        ...(topDb <= ROUNDING_DB ? [] : [`a tone gains ${topDb} dB after the preamp`]),
        ...(sound.preampDb <= 0 && sound.levelDb <= 0 ? [] : [`preamp ${sound.preampDb}, level ${sound.levelDb}`]),
    ];
};
