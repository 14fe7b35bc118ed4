import type { ImportRefusal, RefusalCause } from '../../types/correction';

const QUOTE_LIMIT = 40;

/** Ends the reading. `readCorrection` catches it, so it never leaves this folder. */
export class Refused extends Error {
    readonly refusal: ImportRefusal;

    constructor(cause: RefusalCause, line?: number, found?: string) {
        super(cause);
        const isLong = found !== undefined && found.length > QUOTE_LIMIT;
        this.refusal = { cause, line, found: isLong ? `${found.slice(0, QUOTE_LIMIT)}…` : found };
    }
}
