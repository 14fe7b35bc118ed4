import { IMPORT_LIMITS } from '../../types/correction';
import type { AcceptedImport, ImportReading } from '../../types/correction';
import { combineParts } from './combineParts';
import { commandsOf } from './commands';
import { partsByEar } from './ears';
import { recogniseLookAlike, recogniseWrapper } from './otherFormats';
import { partsOfKind } from './parts';
import { Refused } from './Refused';

const readCommands = (text: string): AcceptedImport => {
    const { left, right } = partsByEar(commandsOf(text));
    const correction = combineParts(left, right);
    const counts = {
        filters: partsOfKind(left, 'gainFilter', 'passFilter', 'flatFilter').length,
        points: partsOfKind(left, 'graphicEq').reduce((sum, { points }) => sum + points.length, 0),
        switchedOff: partsOfKind(left, 'switchedOff').length,
    };
    if (counts.filters + counts.points === 0) throw new Refused(counts.switchedOff > 0 ? 'allOff' : 'noFilters');
    return { correction, counts };
};

/** Reads Equalizer APO's `Filter` and `GraphicEQ` lines, whoever wrote them: all of them, or none and the reason. */
export const readCorrection = (text: string): ImportReading => {
    if (text.length > IMPORT_LIMITS.bytes) return { refusal: { cause: 'tooLarge' } };
    const wrapper = recogniseWrapper(text);
    if (wrapper) return { refusal: wrapper };
    try {
        return readCommands(text);
    } catch (error) {
        if (!(error instanceof Refused)) throw error;
        const { refusal } = error;
        const mayBeOtherFormat = ['noFilters', 'badFilter', 'tooManyLines'].includes(refusal.cause);
        return { refusal: (mayBeOtherFormat && recogniseLookAlike(text)) || refusal };
    }
};
