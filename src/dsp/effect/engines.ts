import type { Effect, EngineId, EqBand, LimiterSettings } from '../../types/sound';

export interface Engine {
    frameMs: number;
    preEqBands: number;
    postEqBands: number;
}

export const ENGINES: Record<EngineId, Engine> = {
    basic: { frameMs: 10, preEqBands: 32, postEqBands: 0 },
    full: { frameMs: 40, preEqBands: 128, postEqBands: 128 },
};

export const COMPRESSOR_BANDS = 2;
export const MAX_GAIN_DB = 200;
export const MAX_RATIO = 50;
export const MAX_TIME_MS = 60000;
export const MAX_KNEE_DB = 100;
export const MAX_CUTOFF_HZ = 192000;

type Range = [name: string, value: number, low: number, high: number];

const exactly = (name: string, value: number, wanted: number): Range => [name, value, wanted, wanted];

const gainRange = (name: string, db: number): Range => [name, db, -MAX_GAIN_DB, MAX_GAIN_DB];

const cutoffRanges = (stage: string, cutoffsHz: number[]): Range[] =>
    cutoffsHz.map((hz, band) => [`${stage} cutoff ${band}`, hz, (cutoffsHz[band - 1] ?? 0) + 1, MAX_CUTOFF_HZ]);

const eqRanges = (stage: string, bands: EqBand[], count: number): Range[] => [
    exactly(`${stage} band count`, bands.length, count),
    ...cutoffRanges(
        stage,
        bands.map(([hz]) => hz),
    ),
    ...bands.map(([, db], band) => gainRange(`${stage} gain ${band}`, db)),
];

const dynamicsRanges = (stage: string, settings: LimiterSettings): Range[] => [
    [`${stage} attack`, settings.attackMs, 0, MAX_TIME_MS],
    [`${stage} release`, settings.releaseMs, 0, MAX_TIME_MS],
    [`${stage} ratio`, settings.ratio, 1, MAX_RATIO],
    [`${stage} threshold`, settings.thresholdDb, -MAX_GAIN_DB, 0],
    gainRange(`${stage} post-gain`, settings.postGainDb),
];

const compressorRanges = (bands: NonNullable<Effect['mbc']>): Range[] => [
    exactly('compressor band count', bands.length, COMPRESSOR_BANDS),
    ...cutoffRanges(
        'compressor',
        bands.map(({ cutoffHz }) => cutoffHz),
    ),
    ...bands.flatMap((band): Range[] => [
        ...dynamicsRanges('compressor', band),
        ['compressor knee', band.kneeDb, 0, MAX_KNEE_DB],
        gainRange('compressor pre-gain', band.preGainDb),
    ]),
];

/** Why a live effect of this engine would refuse these settings. Empty when it would take them. */
export const effectRefusals = (effect: Effect, engine: EngineId): string[] => {
    const { frameMs, preEqBands, postEqBands } = ENGINES[engine];
    return [
        exactly('frame', effect.frameMs, frameMs),
        ...effect.inputGainDb.map((db) => gainRange('input gain', db)),
        ...eqRanges('pre-EQ', effect.preEq, preEqBands),
        ...eqRanges('post-EQ', effect.postEq, postEqBands),
        ...(effect.mbc ? compressorRanges(effect.mbc) : []),
        ...(effect.limiter ? dynamicsRanges('limiter', effect.limiter) : []),
    ]
        .filter(([, value, low, high]) => !(value >= low && value <= high))
        .map(([name, value, low, high]) => `${name} is ${value}, outside ${low} to ${high}`);
};

/** Faster rewrites make some phones stutter. */
export const UPDATE_MS = 50;
