import { correctionDb } from '../../dsp/curves/correction';
import { logGrid } from '../../dsp/curves/curve';
import type { Correction } from '../../types/correction';
import type { Headphone } from '../../types/library';
import { correctionOf } from '../plan/soundSettings';

type Span = readonly [fromHz: number, toHz: number];

// Music has little outside these, and measurements are unsure there.
const REGIONS = [
    ['bass', [30, 120]],
    ['lowMids', [120, 400]],
    ['mids', [400, 1500]],
    ['presence', [1500, 4500]],
    ['treble', [4500, 12000]],
] as const;

/** The ear judges a region against the body of the music, so a curve's own offset means nothing. */
const BODY: Span = [100, 10000];
const AUDIBLE_DB = 0.5;
const CLEAR_DB = 1.5;
const GRID_HZ = logGrid(120);

export interface ToneChange {
    region: (typeof REGIONS)[number][0];
    direction: 'up' | 'down';
    isSlight: boolean;
}

/** The one or two broad changes that a listener will notice most, lowest first. None for a nearly flat curve. */
export const toneChangesOf = (correction: Correction, strength: number): ToneChange[] => {
    const curveDb = correctionDb(correction, strength, GRID_HZ);
    const within = ([fromHz, toHz]: Span): Float64Array =>
        curveDb.filter((_, index) => GRID_HZ[index] >= fromHz && GRID_HZ[index] < toHz);
    // The median, so that one large change does not read as the opposite change everywhere else.
    const body = within(BODY).sort();
    const bodyDb = body[body.length >> 1];
    const [largest, ...others] = REGIONS.map(([region, span], place) => {
        const part = within(span);
        return { region, place, db: part.reduce((sum, db) => sum + db) / part.length - bodyDb };
    }).sort((a, b) => Math.abs(b.db) - Math.abs(a.db));
    if (Math.abs(largest.db) < AUDIBLE_DB) return [];

    // A neighbour that moves the same way is part of the same change.
    const next = others.find(({ place, db }) => Math.abs(place - largest.place) > 1 || db * largest.db < 0);
    return (next && Math.abs(next.db) >= CLEAR_DB ? [largest, next] : [largest])
        .sort((a, b) => a.place - b.place)
        .map(({ region, db }) => ({ region, direction: db > 0 ? 'up' : 'down', isSlight: Math.abs(db) < CLEAR_DB }));
};

export const isFlat = (headphone: Headphone): boolean => {
    const { filters, points, targetBassDb } = correctionOf(headphone);
    return filters.length === 0 && points.length === 0 && targetBassDb === 0;
};

export const isCorrecting = (headphone: Headphone): boolean => headphone.strength > 0 && !isFlat(headphone);
