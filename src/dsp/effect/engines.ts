import type { EngineId } from '../../types/sound';

export interface Engine {
    frameMs: number;
    preEqBands: number;
    postEqBands: number;
}

export const ENGINES: Record<EngineId, Engine> = {
    basic: { frameMs: 10, preEqBands: 32, postEqBands: 0 },
    full: { frameMs: 40, preEqBands: 128, postEqBands: 128 },
};

/** Faster rewrites make some phones stutter. */
export const UPDATE_MS = 50;
