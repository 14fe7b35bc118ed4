import type { CompressorBand } from '../../types/sound';
import { filterResponseDb } from '../curves/biquad';
import { dbToPower, powerToDb } from '../curves/decibels';
import { hasWideBins } from '../effect/bins';
import { reductionDb } from '../effect/reduction';
import type { Levels } from './levels';
import { ZONE_HZ, meanUnder, spectrumOf, tiltedPower } from './zones';

const TREBLE_CORNER_HZ = 3000;

/** Fitted to real music: fullest from 80 to 500 Hz, and falling ever faster above. */
const musicPower = (hz: number): number => tiltedPower(hz, 57, 1.3) / (1 + (hz / TREBLE_CORNER_HZ) ** 2);

const MUSIC = spectrumOf(musicPower);

/** K-weighting (ITU-R BS.1770) is this shelf and a critically damped high-pass. */
const K_SHELF_DB = filterResponseDb([{ kind: 'HSC', fc_hz: 1500, gain_db: 4, q: Math.SQRT1_2 }], ZONE_HZ);
const K_HIGH_PASS_HZ = 38;

const HEARD_MUSIC = spectrumOf(
    (hz, zone) => (musicPower(hz) * dbToPower(K_SHELF_DB[zone])) / (1 + (K_HIGH_PASS_HZ / hz) ** 2) ** 2,
);

/** A master at about −11 dB RMS, as read by a detector that rides its beats and overrates bin 0. */
const DETECTED_MUSIC_DB = { narrowBins: -6.5, wideBins: -2 };

const compressed = (powers: Float64Array, bass: CompressorBand, binHz: number): Float64Array => {
    const musicDb = hasWideBins(binHz) ? DETECTED_MUSIC_DB.wideBins : DETECTED_MUSIC_DB.narrowBins;
    const bassPowers = powers.map((power, zone) => (ZONE_HZ[zone] < bass.cutoffHz ? power : 0));
    const lostShare = 1 - dbToPower(reductionDb(bass, musicDb + powerToDb(meanUnder(MUSIC, bassPowers))));
    return powers.map((power, zone) => power - lostShare * bassPowers[zone]);
};

/** How much louder typical music is heard through these power gains by zone, the preamp and the bass compressor. */
export const musicLoudnessDb = ({ zonePowers, preampDb }: Levels, binHz: number, bass?: CompressorBand): number => {
    const preampPower = dbToPower(preampDb);
    const powers = zonePowers.map((power) => power * preampPower);
    return powerToDb(meanUnder(HEARD_MUSIC, bass ? compressed(powers, bass, binHz) : powers));
};
