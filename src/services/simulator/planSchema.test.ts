import { buildSoundTable, variantsOf } from '../../dsp/fit/soundTable';
import { CORRECTIONS, soundSettingsOf } from '../../dsp/testing/soundSettings';
import { parsePlan } from './planSchema';
import { planWith, readShared } from '../../rules/testing/vectors';
import { ENGINE_IDS } from '../../types/sound';

const checks: { set: Record<string, unknown>; problem: string | null }[] = readShared('vectors/planChecks.json').cases;

test('opens a plan stored in format 1', () => {
    expect(parsePlan(planWith())).toEqual(planWith());
});

test.each(checks)('$name: $problem', ({ set, problem }) => {
    if (problem) expect(() => parsePlan(planWith(set))).toThrow(problem);
    else expect(() => parsePlan(planWith(set))).not.toThrow();
});

test.each([[null], ['plan'], [[]], [{}]])('%j is damaged', (document) => {
    expect(() => parsePlan(document)).toThrow('damaged');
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
    expect(() => parsePlan(JSON.parse(JSON.stringify(planWith({ 'sounds.xm4': tables }))))).not.toThrow();
});
