import type { CurvePoint, Filter } from '../../types/catalogue';

/** A filter without a gain for strength to scale, so it is stored as a curve. */
export interface PassFilter extends Pick<Filter, 'fc_hz' | 'q'> {
    kind: 'lowPass' | 'highPass' | 'bandPass' | 'notch';
}

/** What one line does to the sound. */
export type Part = { line: number } & (
    | { kind: 'gainFilter'; filter: Filter }
    | { kind: 'passFilter'; filter: PassFilter }
    | { kind: 'flatFilter' }
    | { kind: 'switchedOff' }
    | { kind: 'graphicEq'; points: CurvePoint[] }
    | { kind: 'preamp'; gainDb: number }
);

export const partsOfKind = <Kind extends Part['kind']>(
    parts: Part[],
    ...kinds: Kind[]
): Extract<Part, { kind: Kind }>[] =>
    parts.filter((part): part is Extract<Part, { kind: Kind }> => kinds.includes(part.kind as Kind));
