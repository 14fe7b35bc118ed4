import { parse } from 'csv-parse/sync';
import type { CurvePoint } from '../../src/types/catalogue';

// A curve is drawn flat beyond its ends, so one that stops short of these was cut off and would mislead.
const LOWEST_NEEDED_HZ = 50;
const HIGHEST_NEEDED_HZ = 10000;
const MAX_LEVEL_DB = 200;

const toNumber = (cell: string | undefined): number => (cell ? Number(cell) : NaN);

/** Reads the `frequency` and `raw` columns of a measurement or a target, in rising frequency. */
export const parseCurve = (bytes: Buffer): CurvePoint[] => {
    const rows = parse(bytes, {
        bom: true,
        delimiter: [',', ';', '\t'],
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        skip_records_with_empty_values: true,
    }).map((row) => row.map((cell) => cell.trim().toLowerCase()));
    const headerAt = rows.findIndex((row) => row.includes('frequency') && row.includes('raw'));
    if (headerAt < 0) throw new Error('it has no header with the columns "frequency" and "raw"');
    const header = rows[headerAt];
    const [hzColumn, dbColumn] = [header.indexOf('frequency'), header.indexOf('raw')];

    const points = rows.slice(headerAt + 1).map((row): CurvePoint => {
        const [hz, db] = [toNumber(row[hzColumn]), toNumber(row[dbColumn])];
        // Decimal commas show up as cells that the header has no name for.
        const hasStrayCell = row.some((cell, column) => cell !== '' && column >= header.length);
        if (hz > 0 && Number.isFinite(hz) && Math.abs(db) <= MAX_LEVEL_DB && !hasStrayCell) return [hz, db];
        throw new Error(`the row "${row.join(',').slice(0, 80)}" is not a frequency and a level with decimal points`);
    });
    const sorted = [...new Map(points)].sort(([a], [b]) => a - b);
    if (sorted.length === 0 || sorted[0][0] > LOWEST_NEEDED_HZ || sorted[sorted.length - 1][0] < HIGHEST_NEEDED_HZ) {
        throw new Error(`it does not cover ${LOWEST_NEEDED_HZ} to ${HIGHEST_NEEDED_HZ} Hz`);
    }
    return sorted;
};
