import type { Figures } from '../../src/catalogue/figures';
import { filterSchema, gainSchema } from '../../src/catalogue/filterSchema';
import type { Filter } from '../../src/types/catalogue';

const NUMBER = String.raw`([-+]?(?:\d+\.?\d*|\.\d+))`;
const PREAMP_LINE = new RegExp(String.raw`^preamp\s*:\s*${NUMBER}\s*db$`, 'i');
const FILTER_LINE = new RegExp(
    String.raw`^filter\s*\d*\s*:\s*on\s+(\w+)\s+fc\s+${NUMBER}\s*hz\s+gain\s+${NUMBER}\s*db\s+q\s+${NUMBER}$`,
    'i',
);
const IGNORED_LINE = /^(?:$|#|filter\s*\d*\s*:\s*off\b)/i;

/** Reads a `ParametricEQ.txt`. One bad line refuses the file, since a correction with a filter missing is a wrong one. */
export const parseFilters = (bytes: Uint8Array): Omit<Figures, 'measuredDb'> => {
    const preamps: number[] = [];
    const filters: Filter[] = [];
    const lines = new TextDecoder().decode(bytes).split(/\r\n|\r|\n/);
    for (const [position, line] of lines.map((text) => text.trim()).entries()) {
        if (IGNORED_LINE.test(line)) continue;
        const [, kind, ...figures] = FILTER_LINE.exec(line) ?? [];
        const [fc_hz, gain_db, q] = figures.map(Number);
        const filter = filterSchema.safeParse({ kind: kind?.toUpperCase(), fc_hz, gain_db, q });
        const preamp = gainSchema.safeParse(Number(PREAMP_LINE.exec(line)?.[1]));
        if (filter.success) filters.push(filter.data);
        else if (preamp.success) preamps.push(preamp.data);
        else
            throw new Error(
                `line ${position + 1} is not a usable preamp or filter: ${JSON.stringify(line.slice(0, 80))}`,
            );
    }
    if (preamps.length !== 1) throw new Error(`it has ${preamps.length} preamp lines, not one`);
    if (filters.length === 0) throw new Error('it has no filters');
    return { preampDb: preamps[0], filters };
};
