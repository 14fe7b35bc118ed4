import type { Headroom } from '../dsp/levels/headroom';
import { clamp } from '../utils/numbers';

export interface HeadroomVerdict {
    kind: 'notApplied' | 'untouched' | 'turnedDown' | 'atRisk';
    /** The preamp and the limiter's reserve together. */
    totalDb: number;
}

// The limiter's own ceiling takes a tenth of a decibel even from a flat sound.
const INAUDIBLE_DB = 0.2;
const METER_SPAN_DB = 24;
/** Below the last bit of 16-bit audio. */
const SILENCE_DB = -96;

export const headroomVerdict = (
    { preampDb, reserveDb, ceilingDb, loudPeakDb }: Headroom,
    isApplied: boolean,
): HeadroomVerdict => {
    const totalDb = reserveDb - preampDb;
    if (!isApplied) return { kind: 'notApplied', totalDb };
    if (ceilingDb === null && loudPeakDb > INAUDIBLE_DB) return { kind: 'atRisk', totalDb };
    return { kind: totalDb > INAUDIBLE_DB ? 'turnedDown' : 'untouched', totalDb };
};

export const isSilence = (peakDb: number): boolean => peakDb < SILENCE_DB;

/** How full the meter is, with full scale at the end. */
export const meterShare = (peakDb: number): number => clamp(1 + peakDb / METER_SPAN_DB, 0, 1);
