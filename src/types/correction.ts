import type { CurvePoint, Filter } from './catalogue';

/** What moves one headphone toward its target, at full strength. The three parts add up. */
export interface Correction {
    filters: Filter[];
    /** A curve through rising frequencies, straight on a log axis and flat beyond its ends. */
    points: CurvePoint[];
    /** How far the user moved the target's bass. */
    targetBassDb: number;
}

/** A correction that the user brought. */
export interface ImportedCorrection extends Pick<Correction, 'filters' | 'points'> {
    name: string;
}
