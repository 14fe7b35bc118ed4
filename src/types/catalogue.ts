export type HeadphoneType = 'over-ear' | 'in-ear' | 'earbud';

export interface Filter {
    kind: 'PK' | 'LSC' | 'HSC';
    fc_hz: number;
    gain_db: number;
    q: number;
}

export type CurvePoint = [hz: number, db: number];

export interface ModelSummary {
    id: string;
    name: string;
    type: HeadphoneType;
    /** Who measured it. */
    source: string;
    /** No curve is published, so `measured` is the target minus the correction. */
    estimated: boolean;
}

export interface HeadphoneModel extends ModelSummary {
    preamp_db: number;
    filters: Filter[];
    measured: CurvePoint[];
    target: CurvePoint[];
    target_name: string;
}

export interface Catalogue {
    /** The small committed set, in place of the full one. */
    isStarter: boolean;
    modelCount: number;
    measuredCount: number;
    sources: string[];
    /** Best first. Empty text lists models by name. */
    search: (text: string, type: HeadphoneType | null, limit: number) => ModelSummary[];
    /** At most five models for a device name, and none when nothing fits. */
    suggest: (deviceName: string) => ModelSummary[];
    model: (id: string) => HeadphoneModel | null;
}
