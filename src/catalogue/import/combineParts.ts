import { correctionDb } from '../../dsp/curves/correction';
import { logGrid } from '../../dsp/curves/curve';
import { IMPORT_LIMITS } from '../../types/correction';
import type { AcceptedImport } from '../../types/correction';
import { formatAmount, formatGain, formatHz } from '../../utils/format';
import { bakedPreampDb, drawCurves } from './drawCurves';
import { partsOfKind } from './parts';
import type { Part } from './parts';
import { Refused } from './Refused';

type Curves = AcceptedImport['correction'];

const CHECKED_HZ = logGrid(200);
const ROUNDING_DB = 0.05;
/** Ears that differ by no more than this differ by rounding. */
const SAME_EARS_DB = 0.1;

export const importedDb = (curves: Curves, frequenciesHz: number[]): Float64Array =>
    correctionDb({ ...curves, targetBassDb: 0 }, 1, frequenciesHz);

const curvesOf = (parts: Part[]): Curves => ({
    filters: partsOfKind(parts, 'gainFilter').map(({ filter }) => filter),
    points: drawCurves(parts),
});

/** A grid, and the places where something narrow could hide from it. */
const checkedHz = (...all: Curves[]): number[] =>
    CHECKED_HZ.concat(
        ...all.map(({ filters }) => filters.map(({ fc_hz }) => fc_hz)),
        ...all.map(({ points }) => points.map((point) => point[0])),
    );

/** The line that does most at a frequency, in one direction. The first drawn line answers for all the points. */
const lineMostAt = (parts: Part[], { points }: Curves, hz: number, sign: number): number => {
    const shareOf = (curves: Curves): number => sign * importedDb(curves, [hz])[0];
    const shares = [
        ...partsOfKind(parts, 'gainFilter').map(({ line, filter }) => ({
            line,
            db: shareOf({ filters: [filter], points: [] }),
        })),
        ...partsOfKind(parts, 'graphicEq', 'passFilter').map(({ line }) => ({
            line,
            db: shareOf({ filters: [], points }),
        })),
    ];
    return shares.reduce((most, share) => (share.db > most.db ? share : most)).line;
};

const checkGain = (db: number, hz: number, lineAtFault: () => number): void => {
    if (db - ROUNDING_DB <= IMPORT_LIMITS.boostDb && db + ROUNDING_DB >= -IMPORT_LIMITS.cutDb) return;
    throw new Refused(db < 0 ? 'cut' : 'boost', lineAtFault(), `${formatGain(db)}, ${formatHz(hz)}`);
};

const checkGains = (parts: Part[], curves: Curves): void => {
    // As written too, since taking out the level would make a measurement at 90 dB look like a correction.
    for (const { line, points } of partsOfKind(parts, 'graphicEq')) {
        const [hz, db] = points.reduce((highest, point) => (point[1] > highest[1] ? point : highest));
        checkGain(db, hz, () => line);
    }
    const frequenciesHz = checkedHz(curves);
    const sumDb = importedDb(curves, frequenciesHz);
    // A pass filter is meant to cut without end, so beside one only the other filters can cut too far.
    const hasPassFilter = partsOfKind(parts, 'passFilter').length > 0;
    const cutsDb = hasPassFilter ? importedDb({ ...curves, points: [] }, frequenciesHz) : sumDb;
    const checkExtreme = (curveDb: Float64Array, sign: number): void => {
        const at = curveDb.reduce((most, db, index) => (sign * db > sign * curveDb[most] ? index : most), 0);
        const hz = frequenciesHz[at];
        if (sign * curveDb[at] > 0) checkGain(curveDb[at], hz, () => lineMostAt(parts, curves, hz, sign));
    };
    checkExtreme(sumDb, 1);
    checkExtreme(cutsDb, -1);
};

const preampDb = (parts: Part[]): number =>
    partsOfKind(parts, 'preamp').reduce((sum, { gainDb }) => sum + gainDb, bakedPreampDb(parts));

/** The one correction that both ears get. */
export const combineParts = (left: Part[], right: Part[]): Curves => {
    const curves = curvesOf(left);
    checkGains(left, curves);

    const parting = left.find((part, at) => part !== right[at]) ?? right[left.length];
    if (!parting) return curves;
    const rightCurves = curvesOf(right);
    const frequenciesHz = checkedHz(curves, rightCurves);
    const rightDb = importedDb(rightCurves, frequenciesHz);
    const levelGapDb = preampDb(left) - preampDb(right);
    const gapDb = importedDb(curves, frequenciesHz).reduce(
        (most, db, index) => Math.max(most, Math.abs(db - rightDb[index] + levelGapDb)),
        0,
    );
    if (gapDb <= SAME_EARS_DB) return curves;
    throw new Refused('earsDiffer', parting.line, formatAmount(gapDb));
};
