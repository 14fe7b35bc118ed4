import { buildSoundTable, variantsOf } from '../../dsp/fit/soundTable';
import { CORRECTIONS, soundSettingsOf } from '../../dsp/testing/soundSettings';
import { readPlan } from './planSchema';
import { planWith, readShared } from '../../rules/testing/vectors';
import { ENGINE_IDS } from '../../types/sound';

const checks: { set: Record<string, unknown>; problem: string | null }[] = readShared('vectors/planChecks.json').cases;

test('opens a plan stored in format 1', () => {
    expect(readPlan(planWith())).toEqual({ plan: planWith(), problem: null });
});

test.each(checks)('$name: $problem', ({ set, problem }) => {
    expect(readPlan(planWith(set)).problem).toBe(problem);
});

test.each([[null], ['plan'], [[]], [{}]])('%j is damaged', (document) => {
    expect(readPlan(document)).toEqual({ plan: null, problem: 'damaged' });
});

test.each(ENGINE_IDS)('takes what the fit makes of extreme settings on the %s engine', (engine) => {
    const bands = [12, -12, 12, -12, 12, -12, 12, -12, 12, -12];
    const soundSettings = soundSettingsOf({
        filters: CORRECTIONS.earPods,
        bands,
        bassTunerDb: 12,
        balance: -1,
        hasLoudness: true,
    });
    const variants = variantsOf(soundSettings, ['everyday', 'commute', 'run', 'night']);
    const tables = [44100, 48000, 96000].map((sampleRate) =>
        buildSoundTable(soundSettings, { engine, sampleRate }, variants),
    );
    expect(readPlan(JSON.parse(JSON.stringify(planWith({ 'sounds.xm4': tables })))).problem).toBeNull();
});
