import { clamp } from '../../utils/numbers';
import { resampleCurve, smoothCurve } from './curve';
import { roundDb } from './decibels';

interface LoudnessLift {
    bassDb: number;
    trebleDb: number;
}

interface ContourRow {
    hz: number;
    exponent: number;
    transferDb: number;
    thresholdDb: number;
}

const MAX_LIFT_DB = 6;

/** Each step adds about 1 dB of bass, and the last one reaches the cap. */
export const LOUDNESS_STEP_COUNT = 6;
const STEP_DB = 3;

/** The true level at the ear is unknown, so the reference volume is taken to be a full listening level. */
const REFERENCE_PHON = 80;

const BASS_HZ = 60;
const MIDDLE_HZ = 1000;
const TREBLE_HZ = 8000;

/** The rows of ISO 226:2003 around the three frequencies above. */
const CONTOUR_ROWS: ContourRow[] = [
    { hz: 50, exponent: 0.432, transferDb: -15.9, thresholdDb: 44 },
    { hz: 63, exponent: 0.409, transferDb: -13, thresholdDb: 37.5 },
    { hz: 1000, exponent: 0.25, transferDb: 0, thresholdDb: 2.4 },
    { hz: 8000, exponent: 0.254, transferDb: -11.2, thresholdDb: 12.6 },
];

const soundPressureDb = ({ exponent, transferDb, thresholdDb }: ContourRow, phon: number): number => {
    const fromLoudness = 0.00447 * (10 ** (0.025 * phon) - 1.15);
    const fromThreshold = (0.4 * 10 ** ((thresholdDb + transferDb) / 10 - 9)) ** exponent;
    return (10 / exponent) * Math.log10(fromLoudness + fromThreshold) - transferDb + 94;
};

/** How much more level than 1 kHz the bass and the treble need to sound equally loud. */
const contourAt = (phon: number): LoudnessLift => {
    const [bass, middle, treble] = resampleCurve(
        CONTOUR_ROWS.map((row) => [row.hz, soundPressureDb(row, phon)]),
        [BASS_HZ, MIDDLE_HZ, TREBLE_HZ],
    );
    return { bassDb: bass - middle, trebleDb: treble - middle };
};

/** Falling volumes; each one reached adds a step. */
export const loudnessVolumesDb = (referenceDb: number): number[] =>
    Array.from({ length: LOUDNESS_STEP_COUNT }, (_, index) => referenceDb - STEP_DB * (index + 1));

export const loudnessLiftDb = (step: number): LoudnessLift => {
    const quiet = contourAt(REFERENCE_PHON - STEP_DB * clamp(step, 0, LOUDNESS_STEP_COUNT));
    const reference = contourAt(REFERENCE_PHON);
    const lift = (end: keyof LoudnessLift): number => roundDb(clamp(quiet[end] - reference[end], 0, MAX_LIFT_DB));
    return { bassDb: lift('bassDb'), trebleDb: lift('trebleDb') };
};

export const loudnessCurveDb = ({ bassDb, trebleDb }: LoudnessLift, frequenciesHz: ArrayLike<number>): Float64Array =>
    smoothCurve(
        [
            [BASS_HZ, bassDb],
            [MIDDLE_HZ, 0],
            [TREBLE_HZ, trebleDb],
        ],
        frequenciesHz,
    );
