import { gainToDb, roundDb } from './decibels';

/** The far end of the slider: silent to the ear, and still a gain that can be ramped in dB. */
const MUTED_DB = -60;

/** Balance only turns one side down, in proportion: halfway is −6 dB. */
export const balanceDb = (balance: number): [left: number, right: number] => {
    const turnedDownDb = roundDb(Math.max(MUTED_DB, gainToDb(1 - Math.abs(balance))));
    return balance > 0 ? [turnedDownDb, 0] : [0, turnedDownDb];
};

/** The mean of both sides' amplitudes, so that a muted side reads −6 dB and does not drag a graph off its scale. */
export const meanBalanceDb = (balance: number): number => gainToDb(1 - Math.abs(balance) / 2);
