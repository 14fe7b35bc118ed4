import type { HeadphoneType } from '../../src/types/catalogue';

/** Where a result was measured. `rig` is empty for a source that has only one. */
interface Bench {
    source: string;
    rig: string;
    type: HeadphoneType;
}

/** The target that AutoEq's filters for a bench aim at: a file in `targets/` and the bass shelf added to it. */
interface Aim {
    targetFile: string;
    bassDb: number;
}

const aim = (targetFile: string, bassDb: number): Aim => ({ targetFile, bassDb });

export const IN_EAR_BASS_DB = 8;

const STANDARD: Record<HeadphoneType, Aim> = {
    'over-ear': aim('Harman over-ear 2018 without bass', 6),
    'in-ear': aim('AutoEq in-ear', IN_EAR_BASS_DB),
    earbud: aim('AutoEq in-ear', 0),
};
const HMS: Record<HeadphoneType, Aim> = {
    'over-ear': aim('HMS II.3 Harman over-ear 2018 without bass', 6),
    'in-ear': aim('HMS II.3 AutoEq in-ear', IN_EAR_BASS_DB),
    earbud: aim('HMS II.3 AutoEq in-ear', 0),
};
const BRUEL_KJAER: Record<HeadphoneType, Aim> = {
    'over-ear': aim('LMG 5128 0.6 without bass', 6),
    'in-ear': aim('JM-1 with Harman treble filter', 6.5),
    earbud: aim('LMG 5128 0.6', 0),
};
const RTINGS_HMS_EARBUD = aim('HMS II.3 AutoEq in-ear', IN_EAR_BASS_DB);

type Row = Bench & Aim;

const rows = (type: HeadphoneType, target: Aim, benches: string[]): Row[] =>
    benches.map((bench) => {
        const [source, rig = ''] = bench.split('/');
        return { source, rig, type, ...target };
    });

// Best first, in AutoEq's own order of preference. Older checkouts do not divide Rtings by rig.
const RANKED: Row[] = [
    ...rows('over-ear', STANDARD['over-ear'], [
        'oratory1990',
        'crinacle/GRAS 43AG-7',
        'Kuulokenurkka',
        'Super Review',
        'Auriculares Argentina',
        'kr0mka',
        'Filk',
        'Regan Cipher',
    ]),
    ...rows('over-ear', BRUEL_KJAER['over-ear'], ['Rtings/Bruel & Kjaer 5128']),
    ...rows('over-ear', aim('LMG 5128 0.6', 4), ['HypetheSonics']),
    ...rows('over-ear', HMS['over-ear'], ['Rtings/HMS II.3', 'Rtings', 'Innerfidelity', 'Headphone.com Legacy']),
    ...rows('over-ear', aim('crinacle EARS + 711 Harman over-ear 2018 without bass', 6), ['crinacle/EARS + 711']),
    ...rows('in-ear', STANDARD['in-ear'], [
        'oratory1990',
        'HypetheSonics/GRAS RA0045',
        'crinacle/711',
        'Super Review',
        'freeryder05',
        'Harpo',
        'kr0mka',
        'Fahryst',
        'RikudouGoku',
        'Hi End Portable',
        'Bakkwatan',
        'Auriculares Argentina',
        'ToneDeafMonk',
        "Ted's Squig Hoard",
        'Regan Cipher',
        'Kazi',
        'Jaytiss',
        'DHRME',
        'Filk',
    ]),
    ...rows('in-ear', BRUEL_KJAER['in-ear'], [
        'Rtings/Bruel & Kjaer 5128',
        'crinacle/Bruel & Kjaer 4620',
        'HypetheSonics/Bruel & Kjaer 5128',
    ]),
    ...rows('in-ear', HMS['in-ear'], ['Rtings/HMS II.3', 'Rtings', 'Innerfidelity', 'Headphone.com Legacy']),
    ...rows('earbud', STANDARD.earbud, ['oratory1990']),
    ...rows('earbud', BRUEL_KJAER.earbud, ['HypetheSonics', 'Rtings/Bruel & Kjaer 5128']),
    ...rows('earbud', STANDARD.earbud, ['Super Review', 'kr0mka', 'Regan Cipher', 'Kazi']),
    ...rows('earbud', HMS.earbud, ['Innerfidelity']),
    ...rows('earbud', RTINGS_HMS_EARBUD, ['Rtings/HMS II.3', 'Rtings']),
    ...rows('earbud', HMS.earbud, ['Headphone.com Legacy']),
];

export interface Rating extends Aim {
    /** The source as its owner spells it, whatever the folder's case. */
    source: string;
    /** 0 is best. */
    rank: number;
    isKnown: boolean;
}

const isSame = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

const aimsForRig = (rig: string): Record<HeadphoneType, Aim> => {
    if (/5128|4620/.test(rig)) return BRUEL_KJAER;
    return /hms/i.test(rig) ? HMS : STANDARD;
};

/** A bench that the table lacks comes last, with the target that AutoEq uses for rigs of that name. */
export const rateBench = ({ source, rig, type }: Bench): Rating => {
    const rank = RANKED.findIndex((row) => row.type === type && isSame(row.source, source) && isSame(row.rig, rig));
    const isKnown = rank >= 0;
    const { targetFile, bassDb } = isKnown ? RANKED[rank] : aimsForRig(rig)[type];
    return {
        source: RANKED.find((row) => isSame(row.source, source))?.source ?? source,
        rank: isKnown ? rank : RANKED.length,
        isKnown,
        targetFile,
        bassDb,
    };
};
