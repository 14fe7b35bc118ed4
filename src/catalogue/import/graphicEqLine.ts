import type { CurvePoint } from '../../types/catalogue';
import { Refused } from './Refused';
import { NUMBER, numberOf } from './writtenNumbers';

const PAIR = new RegExp(String.raw`^(${NUMBER})\s+(${NUMBER})$`);
const LONGEST_PAIR = 60;

/** Two points at one frequency make a step, which a rising list holds as a slope this narrow. */
const STEP_HZ = 0.01;

/** Reads what follows "GraphicEQ:", into at most `room` points of rising frequency. */
export const readGraphicEq = (settings: string, line: number, room: number): CurvePoint[] => {
    const pairs = settings.split(';', room + 1);
    if (pairs.length > room) throw new Refused('tooManyPoints', line);
    const points = pairs
        .filter((pair) => pair.trim() !== '')
        .map((pair): CurvePoint => {
            const match = pair.length > LONGEST_PAIR ? null : PAIR.exec(pair.trim());
            const hz = match ? numberOf(match[1]) : NaN;
            const db = match ? numberOf(match[2]) : NaN;
            if (hz < 0 || !Number.isFinite(hz + db)) throw new Refused('badPoint', line, pair.trim());
            return [hz, db];
        });
    if (points.some((point, index) => index > 0 && point[0] < points[index - 1][0])) points.sort((a, b) => a[0] - b[0]);
    let lastHz = 0;
    return points.map((point) => [(lastHz = Math.max(point[0], lastHz + STEP_HZ)), point[1]]);
};
