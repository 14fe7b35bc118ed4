import type { Correction } from './correction';

export const ENGINE_IDS = ['basic', 'full'] as const;
export type EngineId = (typeof ENGINE_IDS)[number];

export const SCENE_IDS = ['everyday', 'commute', 'run', 'night'] as const;
export type SceneId = (typeof SCENE_IDS)[number];

export type EqBand = [cutoffHz: number, gainDb: number];

export interface LimiterSettings {
    attackMs: number;
    releaseMs: number;
    ratio: number;
    thresholdDb: number;
    postGainDb: number;
}

export interface CompressorBand extends LimiterSettings {
    cutoffHz: number;
    kneeDb: number;
    preGainDb: number;
}

/** The settings of Android's DynamicsProcessing effect. A null stage is switched off. */
export interface Effect {
    frameMs: number;
    inputGainDb: [left: number, right: number];
    preEq: EqBand[];
    postEq: EqBand[];
    mbc: CompressorBand[] | null;
    limiter: LimiterSettings | null;
}

export interface Sound {
    effect: Effect;
    preampDb: number;
    /** How much louder (+) or quieter (−) than the untouched signal typical music is heard, K-weighted. */
    levelDb: number;
}

/** Everything that the user set for one output, with locked features already taken out. */
export interface SoundSettings extends Correction {
    strength: number;
    /** Ten gains in dB. */
    bands: number[];
    /** Only indices 1, 3, 5, 7 and 9 shape the curve. */
    isFiveBand: boolean;
    bassTunerDb: number;
    balance: number;
    hasLimiter: boolean;
    /** Night loudness in every scene. The Night scene has it regardless. */
    hasLoudness: boolean;
}

/** What changes by itself while the settings stay. */
export interface SoundVariant {
    scene: SceneId;
    /** 0 at or above the reference volume. */
    loudnessStep: number;
}

export interface EngineTarget {
    engine: EngineId;
    sampleRate: number;
}

/** One variant of a table: how much of each offset to add, and the levels that go with the sum. */
export interface FittedVariant
    extends SoundVariant, Pick<Effect, 'inputGainDb' | 'mbc' | 'limiter'>, Omit<Sound, 'effect'> {
    weights: number[];
}

/** Sound settings fitted once. The sound of any variant is `gainsDb` plus the weighted offsets. */
export interface SoundTable {
    frameMs: number;
    preCutoffsHz: number[];
    postCutoffsHz: number[];
    /** Pre-EQ bands, then post-EQ bands; each offset has the same order. */
    gainsDb: number[];
    offsetsDb: number[][];
    mixes: FittedVariant[];
}
