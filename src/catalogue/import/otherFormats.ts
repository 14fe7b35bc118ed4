import type { ImportRefusal, RefusalCause } from '../../types/correction';

type Signs = [RefusalCause, RegExp][];

/** A format shows in its opening. */
const OPENING_LENGTH = 3000;

/** Filter lines can lie inside these, escaped, repeated or cut short. */
const WRAPPERS: Signs = [
    ['notText', /\0|^%PDF|^\{\\rtf/],
    ['webPage', /^\W{0,8}<(?:!doctype|html|head|body|\?xml)|^Content-Type: (?:text\/html|multipart)/im],
    ['json', /^\s*(?:\[\s*)?\{\s*"/],
    ['peacePreset', /^\[(?:Frequencies|Gains|Qualities|Filters|Speakers|General)\d*\]\s+\w+=/im],
];

const LOOK_ALIKES: Signs = [
    ['autoEqResult', /^\W?frequency\b.*\bequalization\b/im],
    ['table', /^(?=.*\b(?:Fc|Freq))(?=.*\bGain)(?=.*\b(?:Q|Type)\b)\D*$/im],
    ['measurement', /^(?:[ \t"]*\d[\d.]*[,;"\t ][-+\d.,;"\t ?e]*[\r\n]+){5}|^\W{0,3}freq[^\d\r\n]*\b(?:raw|SPL)\b/im],
];

const recognise = (signs: Signs, text: string): ImportRefusal | undefined => {
    const opening = text.slice(0, OPENING_LENGTH);
    for (const [cause, sign] of signs) {
        const at = opening.search(sign);
        if (at >= 0) return { cause, line: opening.slice(0, at).split(/\r\n?|\n/).length };
    }
    return undefined;
};

/** A format that must not be searched for filters. */
export const recogniseWrapper = (text: string): ImportRefusal | undefined => recognise(WRAPPERS, text);

/** What people bring in the belief that it is a list of filters. */
export const recogniseLookAlike = (text: string): ImportRefusal | undefined => recognise(LOOK_ALIKES, text);
