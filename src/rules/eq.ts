import {
    BAND_CENTRES_HZ,
    bandsNearestTo,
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

/** The stored curve, or flat in place of a locked preset. */
const unlockedCurve = ({ presets, preset_id, bands, is_five_band }: EqState, access: Access): ChosenCurve => {
    const preset = findPreset(presets, preset_id);
    return preset && isPresetLocked(preset, presets, access)
        ? curveOfPreset(FLAT_PRESET)
        : { preset_id, bands, is_five_band };
};

/** The curve that is heard. What is locked stays stored, and comes back with Pro. */
export const allowedCurve = (eq: EqState, access: Access): ChosenCurve => {
    const curve = unlockedCurve(eq, access);
    return access.bands10 || curve.is_five_band
        ? curve
        : { ...curve, bands: foldToFiveBands(curve.bands), is_five_band: true };
};

/** Shifts the bands that one of the five stands for until it reads `gainDb`. */
const shiftNearestBands = (ten: number[], band: number, gainDb: number): number[] => {
    const shiftDb = gainDb - foldToFiveBands(ten)[band];
    if (shiftDb === 0) return ten;
    const nearest = bandsNearestTo(band);
    const shifted = ten.map((db, each) => (nearest.includes(each) ? snapBandGain(db + shiftDb) : db));
    // A band that has reached its end leaves the rest of the move to the others.
    return shiftNearestBands(shifted, band, gainDb);
};

export const curveWithBand = (eq: EqState, access: Access, band: number, askedDb: number): ChosenCurve => {
    const { bands, is_five_band } = unlockedCurve(eq, access);
    const gainDb = snapBandGain(askedDb);
    const moved = bands.map((db, each) => (each === band ? gainDb : db));
    if (access.bands10) return { preset_id: null, bands: moved, is_five_band: false };
    // Ten bands can lock while a finger is on one of the others.
    if (!FIVE_BAND_INDICES.includes(band)) return { preset_id: null, bands, is_five_band };
    return {
        preset_id: null,
        bands: is_five_band ? spreadFiveBands(moved) : shiftNearestBands(bands, band, gainDb),
        is_five_band,
    };
};

export const withSavedPreset = (
    eq: EqState,
    access: Access,
    saved: Pick<Preset, 'id' | 'name' | 'created_at'>,
): EqState => {
    const { bands, is_five_band } = unlockedCurve(eq, access);
    const preset = { ...saved, builtin: false, pro: false, bands, is_five_band };
    return { ...eq, ...curveOfPreset(preset), presets: [...eq.presets, preset] };
};

/** Deleting the chosen preset leaves the sound as it is. Deleting another leaves the choice as it is. */
export const withoutPreset = (eq: EqState, access: Access, id: string): EqState => ({
    ...eq,
    ...(eq.preset_id === id && { ...unlockedCurve(eq, access), preset_id: null }),
    presets: eq.presets.filter((preset) => preset.id !== id),
});
