/** Keeps silence finite, far below anything that the effect accepts. */
const SMALLEST_GAIN = 1e-12;

export const DB_PER_NEPER = 20 / Math.LN10;

export const dbToGain = (db: number): number => Math.exp(db / DB_PER_NEPER);

export const gainToDb = (gain: number): number => DB_PER_NEPER * Math.log(Math.max(gain, SMALLEST_GAIN));

export const dbToPower = (db: number): number => dbToGain(2 * db);

export const powerToDb = (power: number): number => gainToDb(Math.sqrt(power));

/** To a hundredth of a dB, which keeps stored plans short. Adding 0 turns −0 into 0. */
export const roundDb = (db: number): number => Math.round(db * 100) / 100 + 0;

/** Like `roundDb`, but toward quieter, for levels that guard against clipping. Floating-point dust is ignored. */
export const floorDb = (db: number): number => Math.floor(db * 100 + 1e-3) / 100 + 0;
