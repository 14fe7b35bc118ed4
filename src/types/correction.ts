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

export const IMPORT_LIMITS = {
    bytes: 2 ** 20,
    lines: 50000,
    /** Those that are neither blank nor comments. */
    textLines: 1000,
    filters: 64,
    /** `GraphicEQ` lines, pass filters and notches, which are drawn into one curve. */
    curves: 10,
    writtenPoints: 4000,
    storedPoints: 256,
    boostDb: 20,
    cutDb: 60,
} as const;

export type RefusalCause =
    | 'tooLarge'
    | 'unreadableFile'
    | 'notText'
    | 'webPage'
    | 'json'
    | 'peacePreset'
    | 'table'
    | 'autoEqResult'
    | 'measurement'
    | 'noFilters'
    | 'allOff'
    | 'tooManyLines'
    | 'include'
    | 'unsupportedCommand'
    | 'twoDevices'
    | 'otherChannel'
    | 'earsDiffer'
    | 'badPreamp'
    | 'badFilter'
    | 'unknownFilter'
    | 'missingValue'
    | 'badFrequency'
    | 'badWidth'
    | 'badPoint'
    | 'tooManyFilters'
    | 'tooManyCurves'
    | 'tooManyPoints'
    | 'tooDetailed'
    | 'boost'
    | 'cut';

export interface ImportRefusal {
    cause: RefusalCause;
    /** Counted from 1. Absent where no one line is at fault. */
    line?: number;
    /** The words or the value at fault. */
    found?: string;
}

export interface AcceptedImport {
    correction: Omit<ImportedCorrection, 'name'>;
    /** What the text holds for each ear. */
    counts: { filters: number; points: number; switchedOff: number };
}

export type ImportReading = AcceptedImport | { refusal: ImportRefusal };
