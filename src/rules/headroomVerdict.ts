import type { Headroom } from '../dsp/levels/headroom';
import { clamp } from '../utils/numbers';

export interface HeadroomVerdict {
    kind: 'untouched' | 'turnedDown' | 'atRisk';
    /** The preamp and the limiter's reserve together. */
    totalDb: number;
}

// The limiter's own ceiling takes a tenth of a decibel even from a flat sound.
const INAUDIBLE_DB = 0.2;
const METER_SPAN_DB = 24;

export const headroomVerdict = ({ preampDb, reserveDb, ceilingDb, loudPeakDb }: Headroom): HeadroomVerdict => {
    const totalDb = reserveDb - preampDb;
    if (ceilingDb === null && loudPeakDb > INAUDIBLE_DB) return { kind: 'atRisk', totalDb };
    return { kind: totalDb > INAUDIBLE_DB ? 'turnedDown' : 'untouched', totalDb };
};

/** How full the meter is, with full scale at the end. */
export const meterShare = (peakDb: number): number => clamp(1 + peakDb / METER_SPAN_DB, 0, 1);
