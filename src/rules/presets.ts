import { FIVE_BAND_INDICES, spreadFiveBands } from '../dsp/curves/bands';
import type { Preset } from '../types/eq';
import type { Access } from '../types/grants';

const FREE_PRESET_LIMIT = 3;
export const PRESET_NAME_LIMIT = 30;

const RELEASED_AT = '2027-01-01T00:00:00.000Z';

const builtIn = (id: string, name: string, pro: boolean, bands: number[]): Preset => ({
    id,
    name,
    builtin: true,
    pro,
    bands,
    is_five_band: !pro,
    created_at: RELEASED_AT,
});

const fromFive = (five: number[]): number[] =>
    spreadFiveBands(Array.from({ length: 10 }, (_, band) => five[FIVE_BAND_INDICES.indexOf(band)] ?? 0));

export const FLAT_PRESET = builtIn('flat', 'Flat', false, fromFive([0, 0, 0, 0, 0]));

// The bass moves are broad, because the basic engine cannot tell the lowest bands apart.
// The free ones are five-band curves, so they sound the same on either tier.
export const BUILT_IN_PRESETS: Preset[] = [
    FLAT_PRESET,
    builtIn('bass', 'Bass', false, fromFive([5, 1.5, 0, 0, 0])),
    builtIn('vocal', 'Vocal', false, fromFive([-2, -0.5, 2, 2.5, -0.5])),
    builtIn('acoustic', 'Acoustic', false, fromFive([1.5, 1, 0, 1.5, 2])),
    builtIn('rock', 'Rock', true, [3.5, 3.5, 2.5, 0.5, -1, -0.5, 1.5, 2.5, 2.5, 2]),
    builtIn('pop', 'Pop', true, [2, 2, 1.5, 0, 0, 1, 2, 2, 1.5, 1]),
    builtIn('classical', 'Classical', true, [2, 2, 1.5, 0.5, 0, 0, -0.5, 0, 1, 2]),
    builtIn('electronic', 'Electronic', true, [5, 5, 3.5, 0.5, -1, -1, 0, 1.5, 3, 3.5]),
    builtIn('podcast', 'Podcast', true, [-5, -5, -3, -0.5, 0.5, 1.5, 3, 2, -1, -2.5]),
    builtIn('treble', 'Treble', true, [0, 0, 0, 0, 0, 0, 1, 2.5, 4, 5]),
];

export const findPreset = (saved: Preset[], id: string | null): Preset | undefined =>
    [...BUILT_IN_PRESETS, ...saved].find((preset) => preset.id === id);

/** Saved presets are in the order they were made, and the newest stay unlocked. */
export const isPresetLocked = (preset: Preset, saved: Preset[], access: Access): boolean =>
    !access.presets && (preset.builtin ? preset.pro : !saved.slice(-FREE_PRESET_LIMIT).includes(preset));

export const canSavePreset = (saved: Preset[], access: Access): boolean =>
    access.presets || saved.length < FREE_PRESET_LIMIT;
