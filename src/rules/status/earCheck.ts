// No Android call reveals a phone that accepts the effect and then ignores it, so the listener is asked.
import type { RouteKind } from '../../types/plan';
import type { EngineId, Sound } from '../../types/sound';

export const DIP_MS = 2000;
const DIP_DB = 20;

/** The same tone, too much quieter to miss. */
export const dippedSound = (sound: Sound): Sound => {
    const [leftDb, rightDb] = sound.effect.inputGainDb;
    return {
        ...sound,
        effect: { ...sound.effect, inputGainDb: [leftDb - DIP_DB, rightDb - DIP_DB] },
        preampDb: sound.preampDb - DIP_DB,
        levelDb: sound.levelDb - DIP_DB,
    };
};

export type Remedy = 'otherEffects' | 'basicEngine' | 'offload';

/** What to try after a failed check, besides the other setting of Compatibility mode. Easiest first. */
export const remediesOf = (engine: EngineId, routeKind: RouteKind): Remedy[] => [
    ...(engine === 'full' ? (['basicEngine'] as const) : []),
    'otherEffects',
    ...(routeKind === 'bluetooth' ? (['offload'] as const) : []),
];
