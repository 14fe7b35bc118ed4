import * as fc from 'fast-check';

import type { CurvePoint, Filter } from '../../types/catalogue';
import { ENGINE_IDS, SCENE_IDS } from '../../types/sound';
import type { EngineTarget, SoundVariant, SoundSettings } from '../../types/sound';
import { logGrid } from '../curves/curve';
import { LOUDNESS_STEP_COUNT } from '../curves/loudness';

const stepped = (min: number, max: number, step: number): fc.Arbitrary<number> =>
    fc.integer({ min: Math.round(min / step), max: Math.round(max / step) }).map((count) => count * step);

export const anyBands = fc.array(stepped(-12, 12, 0.5), { minLength: 10, maxLength: 10 });

const anyFilter: fc.Arbitrary<Filter> = fc.record({
    kind: fc.constantFrom('PK', 'PK', 'PK', 'LSC', 'HSC'),
    fc_hz: stepped(0, 9.5, 0.01).map((octaves) => 20 * 2 ** octaves),
    gain_db: stepped(-20, 20, 0.1),
    q: stepped(0.2, 6, 0.1),
});

const anyPoints: fc.Arbitrary<CurvePoint[]> = fc
    .array(stepped(-20, 20, 0.1), { minLength: 2, maxLength: 40 })
    .map((gainsDb) => logGrid(gainsDb.length).map((hz, point) => [hz, gainsDb[point]]));

/** Harsher than any published correction: ten filters of up to 20 dB may pile up anywhere. */
export const anySoundSettings: fc.Arbitrary<SoundSettings> = fc.record({
    filters: fc.array(anyFilter, { maxLength: 10 }),
    points: fc.oneof(fc.constant([]), anyPoints),
    targetBassDb: stepped(-6, 6, 0.5),
    strength: stepped(0, 1, 0.05),
    bands: anyBands,
    isFiveBand: fc.boolean(),
    bassTunerDb: stepped(0, 12, 0.5),
    balance: stepped(-1, 1, 0.25),
    hasLimiter: fc.boolean(),
    hasLoudness: fc.boolean(),
});

export const anyVariant: fc.Arbitrary<SoundVariant> = fc.record({
    scene: fc.constantFrom(...SCENE_IDS),
    loudnessStep: stepped(0, LOUDNESS_STEP_COUNT, 1),
});

export const anyTarget: fc.Arbitrary<EngineTarget> = fc.record({
    engine: fc.constantFrom(...ENGINE_IDS),
    sampleRate: fc.constantFrom(48000, 44100, 96000, 8000, 16000, 22050, 32000, 88200, 192000),
});
