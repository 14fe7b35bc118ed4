import type { Effect, EngineId } from '../../types/sound';
import { effectSchema } from '../../services/simulator/effectSchema';
import { ENGINES } from '../effect/engines';

/** The fields that a live effect of this engine would refuse. */
export const effectRefusals = (effect: Effect, engine: EngineId): string[] => {
    const { frameMs, preEqBands, postEqBands } = ENGINES[engine];
    return [
        ...(effect.frameMs === frameMs ? [] : ['frameMs']),
        ...(effect.preEq.length === preEqBands ? [] : ['preEq.length']),
        ...(effect.postEq.length === postEqBands ? [] : ['postEq.length']),
        ...(effectSchema.safeParse(effect).error?.issues.map(({ path }) => path.join('.')) ?? []),
    ];
};
