import type { CurvePoint, HeadphoneModel } from '../../types/catalogue';
import type { EngineId, SoundSettings } from '../../types/sound';
import { bandCurveDb } from './bands';
import { filterResponseDb } from './biquad';
import { addCurves } from './curve';
import { GRAPH_HZ, correctionCurves, deliveredCurve, graphCurves } from './graphCurves';
import { layersDb } from './layers';
import { toneGainDb } from '../testing/render';
import { TEST_RATE } from '../testing/signals';
import { CORRECTIONS, EVERYDAY, soundOf, soundSettingsOf } from '../testing/soundSettings';

const filters = CORRECTIONS.hd600;
const TARGET_DB = GRAPH_HZ.map((hz) => -Math.log2(hz / 1000));
const MEASURED_DB = [...filterResponseDb(filters, GRAPH_HZ)].map((db, point) => TARGET_DB[point] - db);
const pointsOf = (curveDb: number[]) => GRAPH_HZ.map((hz, point): CurvePoint => [hz, curveDb[point]]);

/** A headphone that its filters correct perfectly. */
const MODEL = {
    filters,
    measured: pointsOf(MEASURED_DB),
    target: pointsOf(TARGET_DB),
    estimated: false,
} as HeadphoneModel;

const expectCurve = (actual: ArrayLike<number>, expected: (point: number) => number) =>
    GRAPH_HZ.forEach((_, point) => expect(actual[point]).toBeCloseTo(expected(point), 6));

describe('graphCurves', () => {
    it('lands on the target at full strength', () => {
        const { measuredDb, resultDb, distance } = graphCurves(MODEL, soundSettingsOf({ filters }), EVERYDAY);
        expectCurve(measuredDb!, (point) => MEASURED_DB[point]);
        expectCurve(resultDb, (point) => TARGET_DB[point]);
        expect(distance!.beforeDb).toBeGreaterThan(1);
        expect(distance!.afterDb).toBeCloseTo(0, 5);
    });

    it("is the measurement plus the user's bands at strength 0", () => {
        const bands = [3, 3, 0, -2, 0, 0, 4, 0, 0, -6];
        const bandsDb = bandCurveDb(bands, false, GRAPH_HZ);
        const { resultDb } = graphCurves(MODEL, soundSettingsOf({ filters, strength: 0, bands }), EVERYDAY);
        expectCurve(resultDb, (point) => MEASURED_DB[point] + bandsDb[point]);
    });

    it("moves the target with the headphone's bass, so that the result still lands on it", () => {
        const { targetDb, distance } = graphCurves(MODEL, soundSettingsOf({ filters, targetBassDb: 4 }), EVERYDAY);
        expect(targetDb![0] - TARGET_DB[0]).toBeCloseTo(4, 1);
        expect(targetDb![150] - TARGET_DB[150]).toBeCloseTo(0, 1);
        expect(distance!.afterDb).toBeCloseTo(0, 5);
    });

    it('stays the sum of the layers that the engine is asked for, as one setting after another changes', () => {
        const night = { scene: 'night', loudnessStep: 3 } as const;
        const changes: Partial<SoundSettings>[] = [
            { filters },
            {
                points: [
                    [100, 3],
                    [1000, -2],
                ],
            },
            { targetBassDb: -3 },
            { strength: 0.4 },
            { bands: [3, 3, 0, -2, 0, 0, 4, 0, 0, -6] },
            { isFiveBand: true },
            { bassTunerDb: 5 },
        ];
        let settings = soundSettingsOf({});
        for (const change of changes) {
            settings = { ...settings, ...change };
            for (const variant of [EVERYDAY, night]) {
                const sumDb = addCurves(Object.values(layersDb(settings, variant, GRAPH_HZ)));
                expectCurve(graphCurves(null, settings, variant).resultDb, (point) => sumDb[point]);
            }
        }
    });

    it('does not count level as distance', () => {
        const soundSettings = soundSettingsOf({ filters, bands: Array(10).fill(6), balance: 0.4 });
        expect(graphCurves(MODEL, soundSettings, EVERYDAY).distance!.afterDb).toBeCloseTo(0, 5);
    });

    it('gives no distance for an estimated curve', () => {
        expect(graphCurves({ ...MODEL, estimated: true }, soundSettingsOf({ filters }), EVERYDAY).distance).toBeNull();
    });

    it('is the EQ alone without a model, with balance as the mean of both sides', () => {
        const { resultDb, ...rest } = graphCurves(
            null,
            soundSettingsOf({ bands: Array(10).fill(2), balance: -1 }),
            EVERYDAY,
        );
        expectCurve(resultDb, () => 2 + 20 * Math.log10(0.5));
        expect(rest).toEqual({ measuredDb: null, isEstimated: false, targetDb: null, distance: null });
    });
});

test('an import is previewed over the measurement in place of its own correction, or alone', () => {
    const imported = { filters: [], points: [[1000, 2]] as CurvePoint[], targetBassDb: 0 };
    expectCurve(correctionCurves(MODEL, imported).resultDb, (point) => MEASURED_DB[point] + 2);
    expectCurve(correctionCurves(MODEL, imported).targetDb!, (point) => TARGET_DB[point]);
    expectCurve(correctionCurves(null, imported).resultDb, () => 2);
});

describe('deliveredCurve', () => {
    const narrowBass = soundSettingsOf({ bands: [0, 6, 0, 0, 0, 0, 0, 0, 0, 0], hasLimiter: false });
    const deliveredOf = (soundSettings: SoundSettings, engine: EngineId, model: HeadphoneModel | null = null) =>
        deliveredCurve(model, soundSettings, EVERYDAY, soundOf(soundSettings, engine), TEST_RATE);

    it('is null where the engine delivers what is drawn', () => {
        expect(deliveredOf(soundSettingsOf({ filters }), 'basic', MODEL)).toBeNull();
        expect(deliveredOf(narrowBass, 'full')).toBeNull();
    });

    it('shows what a narrow bass move really does on the basic engine, on top of the measurement', () => {
        const { effect, preampDb } = soundOf(narrowBass, 'basic');
        const point = GRAPH_HZ.findIndex((hz) => hz > 60);
        const heardDb = toneGainDb(effect, GRAPH_HZ[point]) - preampDb;
        expect(heardDb).toBeLessThan(5);
        expect(deliveredOf(narrowBass, 'basic')![point]).toBeCloseTo(heardDb, 1);
        expect(deliveredOf(narrowBass, 'basic', MODEL)![point]).toBeCloseTo(MEASURED_DB[point] + heardDb, 1);
    });

    it('ignores a miss at the edge of hearing', () => {
        const rumble = soundSettingsOf({ filters: [{ kind: 'PK', fc_hz: 20, gain_db: -3, q: 4 }] });
        expect(deliveredOf(rumble, 'basic')).toBeNull();
    });
});
