export interface BandCurve {
    bands: number[];
    /** Set on five sliders; the values in between are interpolated. */
    is_five_band: boolean;
}

export interface Preset extends BandCurve {
    id: string;
    name: string;
    builtin: boolean;
    pro: boolean;
    created_at: string;
}

export interface EqState extends BandCurve {
    preset_id: string | null;
    /** The user's own. */
    presets: Preset[];
    limiter: boolean;
    balance: number;
    bass_tuner_db: number;
    night_loudness: boolean;
    reference_volume_db: number;
}
