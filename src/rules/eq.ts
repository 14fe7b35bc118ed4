import {
    BAND_CENTRES_HZ,
    FIVE_BAND_INDICES,
    foldToFiveBands,
    snapBandGain,
    spreadFiveBands,
} from '../dsp/curves/bands';
import type { BandCurve, EqState, Preset } from '../types/eq';
import type { Access } from '../types/grants';
import type { SteppedRange } from '../utils/numbers';
import { findPreset, FLAT_PRESET, isPresetLocked } from './presets';

export const BALANCE_RANGE: SteppedRange = { min: -1, max: 1, step: 0.05 };
export const BASS_TUNER_RANGE: SteppedRange = { min: 0, max: 12, step: 0.5 };
export const REFERENCE_VOLUME_RANGE: SteppedRange = { min: -40, max: 0, step: 1 };

export type ChosenCurve = BandCurve & Pick<EqState, 'preset_id'>;

export const curveOfPreset = ({ id, bands, is_five_band }: Preset): ChosenCurve => ({
    preset_id: id,
    bands,
    is_five_band,
});

export const INITIAL_EQ: EqState = {
    ...curveOfPreset(FLAT_PRESET),
    presets: [],
    limiter: true,
    balance: 0,
    bass_tuner_db: 0,
    night_loudness: false,
    reference_volume_db: -15,
};

export const sliderBands = (access: Access): number[] =>
    access.bands10 ? BAND_CENTRES_HZ.map((_, band) => band) : FIVE_BAND_INDICES;

const hasLockedPreset = ({ presets, preset_id }: EqState, access: Access): boolean => {
    const preset = findPreset(presets, preset_id);
    return preset !== undefined && isPresetLocked(preset, presets, access);
};

/** The curve that is heard. What is locked stays stored, and comes back with Pro. */
export const allowedCurve = (eq: EqState, access: Access): ChosenCurve => {
    if (hasLockedPreset(eq, access)) return curveOfPreset(FLAT_PRESET);
    const { preset_id, bands, is_five_band } = eq;
    return access.bands10 || is_five_band
        ? { preset_id, bands, is_five_band }
        : { preset_id, bands: foldToFiveBands(bands), is_five_band: true };
};

export const curveWithBand = (eq: EqState, access: Access, band: number, gainDb: number): ChosenCurve => {
    const moved = allowedCurve(eq, access).bands.map((db, each) => (each === band ? snapBandGain(gainDb) : db));
    return { preset_id: null, bands: access.bands10 ? moved : spreadFiveBands(moved), is_five_band: !access.bands10 };
};

export const withSavedPreset = (
    eq: EqState,
    access: Access,
    saved: Pick<Preset, 'id' | 'name' | 'created_at'>,
): EqState => {
    const { bands, is_five_band } = allowedCurve(eq, access);
    const preset = { ...saved, builtin: false, pro: false, bands, is_five_band };
    return { ...eq, ...curveOfPreset(preset), presets: [...eq.presets, preset] };
};

/** The sound stays as it is, whichever preset goes. */
export const withoutPreset = (eq: EqState, access: Access, id: string): EqState => {
    const kept = { ...eq, ...(hasLockedPreset(eq, access) && curveOfPreset(FLAT_PRESET)) };
    return {
        ...kept,
        preset_id: kept.preset_id === id ? null : kept.preset_id,
        presets: eq.presets.filter((preset) => preset.id !== id),
    };
};
