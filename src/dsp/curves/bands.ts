import type { CurvePoint } from '../../types/catalogue';
import { snapTo } from '../../utils/numbers';
import type { SteppedRange } from '../../utils/numbers';
import { smoothCurve } from './curve';

export const BAND_CENTRES_HZ = [31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16000];
export const FIVE_BAND_INDICES = [1, 3, 5, 7, 9];
export const BAND_RANGE: SteppedRange = { min: -12, max: 12, step: 0.5 };

export const snapBandGain = (db: number): number => snapTo(db, BAND_RANGE);

/** The curve through ten slider values, or through five of them. */
export const bandCurveDb = (ten: number[], isFiveBand: boolean, frequenciesHz: ArrayLike<number>): Float64Array => {
    const points = BAND_CENTRES_HZ.map((hz, band): CurvePoint => [hz, ten[band]]);
    return smoothCurve(isFiveBand ? FIVE_BAND_INDICES.map((band) => points[band]) : points, frequenciesHz);
};

/** Fills the bands between the five from the five-band curve, on the sliders' steps. */
export const spreadFiveBands = (ten: number[]): number[] =>
    Array.from(bandCurveDb(ten, true, BAND_CENTRES_HZ), snapBandGain);

const nearestOfFive = (hz: number): number =>
    FIVE_BAND_INDICES.reduce((best, band) =>
        Math.abs(BAND_CENTRES_HZ[band] - hz) < Math.abs(BAND_CENTRES_HZ[best] - hz) ? band : best,
    );

/** The ten-band indices that one of the five stands for, its own included. */
export const bandsNearestTo = (band: number): number[] =>
    BAND_CENTRES_HZ.flatMap((hz, other) => (nearestOfFive(hz) === band ? [other] : []));

/** Each of the five takes the mean of the bands nearest to it in Hz, and the rest follow their curve. */
export const foldToFiveBands = (ten: number[]): number[] => {
    const folded = [...ten];
    for (const band of FIVE_BAND_INDICES) {
        const group = bandsNearestTo(band).map((other) => ten[other]);
        folded[band] = snapBandGain(group.reduce((sum, db) => sum + db) / group.length);
    }
    return spreadFiveBands(folded);
};
