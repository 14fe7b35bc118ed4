import type { ModelSummary } from '../../types/catalogue';

/** A stored copy may be of a measurement that has since left the catalogue, and passed its id on. */
export const isSameVersion = (stored: ModelSummary, { id, source, type }: ModelSummary): boolean =>
    id === stored.id && source === stored.source && type === stored.type;

/** The first catalogue gave a few earphones an over-ear correction, and a stored copy keeps it. */
export const isMisfiled = (stored: ModelSummary, versions: ModelSummary[]): boolean =>
    stored.type === 'over-ear' && versions.length > 0 && versions.every(({ type }) => type !== 'over-ear');
