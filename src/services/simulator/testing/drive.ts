import type { Effect, Sound } from '../../../types/sound';
import { isSameJson } from '../../../utils/isSameJson';
import { rampStep } from '../gain/ramp';
import { writesBetween } from '../gain/valley';
import { NONE_WITHHELD } from '../gain/withheldGain';
import { applyWrites } from '../gain/writes';

export const requestFor = (sound: Sound, withheldDb = NONE_WITHHELD) => ({
    sound,
    withheldDb,
    ceilings: [],
    compared: null,
});

/** The effect at the start and after each update, on the way to a sound or to Off. */
export const rampStates = (from: Sound, to: Sound | null, withheldDb = NONE_WITHHELD): Effect[] => {
    const states = [from.effect];
    while (states.length < 1000) {
        const { effect } = rampStep({ effect: states.at(-1)! }, to && requestFor(to, withheldDb));
        if (isSameJson(effect, states.at(-1))) return states;
        states.push(effect);
    }
    throw new Error('The ramp does not end.');
};

/** The effect after each single write. */
export const statesBetween = (from: Sound, to: Sound | null): Effect[] => {
    let effect = from.effect;
    return rampStates(from, to).flatMap((next) =>
        writesBetween(effect, next).map((write) => (effect = applyWrites(effect, [write]))),
    );
};
