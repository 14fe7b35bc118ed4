import { LOUDNESS_STEP_COUNT, loudnessCurveDb, loudnessLiftDb, loudnessVolumesDb } from './loudness';

it('has one falling volume under the reference for each step', () => {
    expect(loudnessVolumesDb(-10)).toEqual([-13, -16, -19, -22, -25, -28]);
});

it('adds nothing at the reference, grows with each step and stops at 6 dB', () => {
    expect(loudnessLiftDb(0)).toEqual({ bassDb: 0, trebleDb: 0 });
    for (let step = 1; step <= LOUDNESS_STEP_COUNT; step++) {
        expect(loudnessLiftDb(step).bassDb).toBeGreaterThan(loudnessLiftDb(step - 1).bassDb);
    }
    expect(loudnessLiftDb(LOUDNESS_STEP_COUNT).bassDb).toBe(6);
    expect(loudnessLiftDb(99)).toEqual(loudnessLiftDb(LOUDNESS_STEP_COUNT));
});

it("follows the standard's contours, which close up in the bass and hardly at all at 8 kHz", () => {
    // From 80 to 40 phon, 63 Hz needs 14.7 dB more against 1 kHz, and 8 kHz 0.4 dB.
    const { bassDb, trebleDb } = loudnessLiftDb(4);
    expect(Math.abs(bassDb - (14.7 * 12) / 40)).toBeLessThan(0.4);
    expect(Math.abs(trebleDb - (0.4 * 12) / 40)).toBeLessThan(0.1);
});

it('leaves 1 kHz alone and holds its lift beyond 60 Hz and 8 kHz', () => {
    expect([...loudnessCurveDb({ bassDb: 5, trebleDb: 1 }, [20, 60, 1000, 8000, 20000])]).toEqual([5, 5, 0, 1, 1]);
});
