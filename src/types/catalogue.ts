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

/** One measurement of a product: a mode, pad, tip or sample, by one measurer. */
export interface ModelVersion extends ModelSummary {
    /** Empty where the measurer has only one. */
    rig: string;
    target_name: string;
}

export interface FoundModels {
    /** Best first, one for each product: its recommended version, or the one that the words name. */
    models: ModelSummary[];
    /** False when nothing was found, or only other models that are near the one asked for. */
    isMatch: boolean;
}

export interface SearchResult extends FoundModels {
    /** The type asked for has none of these, so they are of the other types. */
    isOtherType: boolean;
}

export interface Catalogue {
    /** The small committed set, in place of the full one. */
    isStarter: boolean;
    /** Every catalogue name. A name is also the id of its best measurement. */
    names: string[];
    /** How many of the names have a published curve. */
    measuredCount: number;
    sources: string[];
    /** Empty text lists the popular models first. */
    search: (text: string, type: HeadphoneType | null, limit: number) => SearchResult;
    /** At most five models for a device name, and none when nothing fits. */
    matchDevice: (deviceName: string) => FoundModels;
    /** Every version of the product that has this catalogue name, the recommended one first. */
    versions: (name: string) => ModelVersion[];
    model: (id: string) => HeadphoneModel | null;
}
