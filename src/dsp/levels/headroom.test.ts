import { ENGINE_IDS } from '../../types/sound';
import type { SoundVariant, SoundSettings } from '../../types/sound';
import { describeHeadroom } from './headroom';
import { TEST_RATE } from '../testing/signals';
import { CORRECTIONS, EVERYDAY, soundOf, soundSettingsOf } from '../testing/soundSettings';

describe.each(ENGINE_IDS)('on the %s engine', (engine) => {
    const headroomOf = (changes: Partial<SoundSettings>, variant = EVERYDAY) => {
        const soundSettings = soundSettingsOf(changes);
        return describeHeadroom(soundSettings, variant, soundOf(soundSettings, engine, variant), TEST_RATE);
    };

    it('holds back only the ceiling on a flat sound', () => {
        expect(headroomOf({})).toEqual({ preampDb: 0, peak: null, reserveDb: 0.1, ceilingDb: -0.1, loudPeakDb: -0.1 });
    });

    it('holds nothing back with the limiter off, and does not clip with every band at +12', () => {
        expect(headroomOf({ bands: Array(10).fill(12), hasLimiter: false })).toMatchObject({
            preampDb: -12,
            peak: { layer: 'bands' },
            reserveDb: 0,
            ceilingDb: null,
            loudPeakDb: 0,
        });
    });

    it.each<[string, Partial<SoundSettings>, SoundVariant, number, number]>([
        ['correction', { filters: CORRECTIONS.wh1000xm4, bassTunerDb: 1 }, EVERYDAY, 2000, 2600],
        ['bands', { filters: CORRECTIONS.hd600, bands: [0, 0, 0, 0, 0, 10, 0, 0, 0, 0] }, EVERYDAY, 850, 1100],
        ['scene', { bands: [-6, -6, -6, 0, 0, 0, 0, 0, 0, 0] }, { scene: 'commute', loudnessStep: 0 }, 1700, 4000],
        ['bassTuner', { bassTunerDb: 8 }, EVERYDAY, 20, 70],
        ['loudness', {}, { scene: 'night', loudnessStep: 5 }, 20, 100],
    ])('finds a peak caused by the %s', (layer, changes, variant, lowHz, highHz) => {
        const { peak } = headroomOf(changes, variant);
        expect(peak?.layer).toBe(layer);
        expect(peak?.hz).toBeGreaterThanOrEqual(lowHz);
        expect(peak?.hz).toBeLessThanOrEqual(highHz);
    });

    it('blames no layer for a cut, and holds its peaks at the ceiling', () => {
        const { peak, reserveDb, loudPeakDb } = headroomOf({ bands: [0, -12, 0, 0, 0, 0, 0, 0, 0, 0] });
        expect(peak).toBeNull();
        expect(reserveDb).toBeGreaterThan(0.3);
        expect(loudPeakDb).toBeCloseTo(-0.1, 1);
    });

    it('has a lower ceiling in Run', () => {
        expect(headroomOf({}, { scene: 'run', loudnessStep: 0 })).toMatchObject({ ceilingDb: -1 });
    });
});
