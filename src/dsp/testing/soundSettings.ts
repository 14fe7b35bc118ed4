import type { Filter } from '../../types/catalogue';
import type { EngineId, SoundVariant, Sound, SoundSettings } from '../../types/sound';
import { soundAt } from '../effect/soundAt';
import { buildSoundTable } from '../fit/soundTable';
import { TEST_RATE } from './signals';

export const EVERYDAY: SoundVariant = { scene: 'everyday', loudnessStep: 0 };

export const filtersOf = (...rows: [Filter['kind'], number, number, number][]): Filter[] =>
    rows.map(([kind, fc_hz, gain_db, q]) => ({ kind, fc_hz, gain_db, q }));

/** Published corrections from AutoEq (MIT), from gentle to drastic. */
export const CORRECTIONS = {
    hd600: filtersOf(
        ['LSC', 105, 6.5, 0.7],
        ['PK', 125, -2.7, 0.55],
        ['PK', 8445, 3.3, 1.61],
        ['PK', 522, 0.7, 1.02],
        ['PK', 1298, -1.2, 2.14],
        ['HSC', 10000, -3.1, 0.7],
        ['PK', 3158, -1.8, 3.67],
        ['PK', 2166, 0.9, 3.32],
        ['PK', 6639, 2.2, 5.82],
        ['PK', 5434, -1.2, 5.7],
    ),
    airPodsPro: filtersOf(
        ['LSC', 105, 2.2, 0.7],
        ['PK', 283, -2.8, 0.47],
        ['PK', 817, 3.9, 1.1],
        ['PK', 4026, 3.8, 1.41],
        ['PK', 2305, -4.0, 1.77],
        ['HSC', 10000, -3.4, 0.7],
        ['PK', 9142, 2.9, 1.73],
        ['PK', 53, -0.7, 1.74],
        ['PK', 6081, -1.9, 6.0],
        ['PK', 167, 1.3, 6.0],
    ),
    wh1000xm4: filtersOf(
        ['LSC', 105, -4.2, 0.7],
        ['PK', 143, -5.2, 1.1],
        ['PK', 2289, 6.1, 1.57],
        ['PK', 56, 1.2, 1.19],
        ['PK', 5144, -3.2, 6.0],
        ['HSC', 10000, -1.0, 0.7],
        ['PK', 407, 1.7, 3.14],
        ['PK', 6715, 3.0, 5.99],
        ['PK', 1007, 1.0, 3.41],
        ['PK', 576, -1.2, 3.55],
    ),
    dt770: filtersOf(
        ['LSC', 105, -3.0, 0.7],
        ['PK', 6424, -4.2, 0.97],
        ['PK', 3684, 6.8, 2.87],
        ['PK', 213, 3.5, 2.46],
        ['PK', 139, -3.9, 4.94],
        ['HSC', 10000, -5.4, 0.7],
        ['PK', 92, 3.5, 3.0],
        ['PK', 9557, 2.3, 1.86],
        ['PK', 45, -1.3, 1.75],
        ['PK', 119, -2.1, 5.81],
    ),
    earPods: filtersOf(
        ['LSC', 105, 6.1, 0.7],
        ['PK', 1953, -14.2, 0.83],
        ['PK', 517, 2.8, 0.47],
        ['PK', 3834, 12.4, 0.54],
        ['PK', 5473, -11.3, 1.93],
        ['HSC', 10000, 4.1, 0.7],
        ['PK', 7639, -2.5, 4.4],
        ['PK', 104, -0.7, 2.24],
        ['PK', 69, 0.9, 3.84],
        ['PK', 6382, 0.9, 6.0],
    ),
};

/** Flat settings with the limiter on, and whatever is given. */
export const soundSettingsOf = (changes: Partial<SoundSettings> = {}): SoundSettings => ({
    filters: [],
    points: [],
    targetBassDb: 0,
    strength: 1,
    bands: Array(10).fill(0),
    isFiveBand: false,
    bassTunerDb: 0,
    balance: 0,
    hasLimiter: true,
    hasLoudness: false,
    ...changes,
});

export const soundOf = (
    soundSettings: SoundSettings,
    engine: EngineId,
    variant = EVERYDAY,
    sampleRate = TEST_RATE,
): Sound => soundAt(buildSoundTable(soundSettings, { engine, sampleRate }, [variant]), variant);
