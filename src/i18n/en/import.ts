import type { RefusalCause } from '../../types/correction';

const BRING_FILTERS = 'Bring a ParametricEQ.txt or GraphicEQ.txt from autoeq.app or squig.link.';
const FILTER_EXAMPLE = 'Filter 1: ON PK Fc 100 Hz Gain -3 dB Q 1.4';

const REFUSALS: Record<RefusalCause, string> = {
    tooLarge: `This is over 1 MB, far more than a correction needs. ${BRING_FILTERS}`,
    unreadableFile: 'The file could not be opened. Download it to this phone and choose it again, or paste its text.',
    notText:
        'This is not plain UTF-8 text. If it lists filters, paste them instead. Otherwise bring a ParametricEQ.txt from autoeq.app or squig.link.',
    webPage: 'This is a web page, not the file that it shows. Download the raw file, or paste just its filter lines.',
    json: `This is a JSON preset, such as Poweramp’s, whose filter codes are not documented. ${BRING_FILTERS}`,
    peacePreset:
        'This is Peace’s own preset, whose filter codes are not documented. Select it in Peace, then bring peace.txt from Equalizer APO’s config folder.',
    table: `Line {{line}} starts a table. Export the filters as text for Equalizer APO, with lines like “${FILTER_EXAMPLE}”.`,
    autoEqResult:
        'Line {{line}} starts AutoEq’s table of curves. Bring the ParametricEQ.txt or GraphicEQ.txt from the same folder.',
    measurement:
        'Line {{line}} starts a measurement, not a correction. Load it in autoeq.app or squig.link, choose a target, and bring the filters that it exports.',
    noFilters: `No line starts with “Filter” or “GraphicEQ:”. ${BRING_FILTERS}`,
    allOff: 'Every filter is marked OFF or None. Bring a version with filters switched on.',
    tooManyLines:
        'This passes the limit of {{limits.textLines}} lines, or {{limits.lines}} with comments. Paste just the filters.',
    include: 'Line {{line}} points to another file, “{{found}}”. Bring that file instead.',
    unsupportedCommand:
        'Line {{line}} uses “{{found}}”, which this app cannot follow. Bring a version with only Filter or GraphicEQ lines.',
    twoDevices: 'Line {{line}} is for a second device. Paste just the lines for your headphones.',
    otherChannel:
        'Line {{line}} is for channel “{{found}}”, which headphones lack. Paste just the lines for both ears.',
    earsDiffer:
        'From line {{line}}, left and right differ by up to {{found}}, and the app corrects both alike. Paste the filters for one ear, without the Channel lines.',
    badPreamp: 'Line {{line}} is not a preamp like “Preamp: -6 dB” on a line of its own. Mend it or remove it.',
    badFilter: `Line {{line}} cannot be read as a filter. Give each its own line, like “${FILTER_EXAMPLE}”.`,
    unknownFilter:
        'Line {{line}} has a filter that this app does not know, “{{found}}”. Bring a version made of peaks (PK) and shelves (LSC, HSC).',
    missingValue: `Line {{line}} has no {{found}}. Copy the whole line, like “${FILTER_EXAMPLE}”.`,
    badFrequency: 'Line {{line}} puts a filter at {{found}}. Use 1 to 22050 Hz.',
    badWidth: 'Line {{line}} has a width or slope that no filter can have. Use a Q from 0.01 to 100.',
    badPoint:
        'Line {{line}} has “{{found}}” where a frequency and a gain belong. Copy the whole line, like “GraphicEQ: 20 -1.5; 40 -2”.',
    tooManyFilters: 'Line {{line}} passes the limit of {{limits.filters}} filters. Export fewer, or a GraphicEQ.',
    tooManyCurves:
        'Line {{line}} passes the limit of {{limits.curves}} GraphicEQ lines, pass filters and notches. Export them as one GraphicEQ.',
    tooManyPoints: `Line {{line}} passes the limit of {{limits.writtenPoints}} points. ${BRING_FILTERS}`,
    tooDetailed: 'Line {{line}} starts a curve too jagged to keep faithfully. Bring a smoother version.',
    boost: 'Line {{line}} takes the boost past the limit of {{limits.boostDb}} dB ({{found}}). Check its gain, or bring a gentler correction.',
    cut: 'Line {{line}} takes the cut past the limit of {{limits.cutDb}} dB ({{found}}). Check its gain, or bring a gentler correction.',
};

export const IMPORT_STRINGS = {
    import: {
        title: 'Import a correction',
        intro: 'Bring the filters from AutoEq, squig.link, Equalizer APO, Peace, REW or Qudelix, or a GraphicEQ made for Wavelet.',
        chooseFile: 'Choose a file',
        chooseAnother: 'Choose another file',
        removeFile: 'Remove the file',
        paste: 'Or paste the text',
        pasteInstead: 'Paste text instead',
        example: FILTER_EXAMPLE,
        filters_one: '{{count}} filter',
        filters_other: '{{count}} filters',
        points_one: '{{count}} point',
        points_other: '{{count}} points',
        switchedOff_one: '{{count}} switched off',
        switchedOff_other: '{{count}} switched off',
        ownPreamp: 'automatic preamp',
        replaces: 'Saving replaces the earlier import, “{{name}}”.',
        name: 'Correction name',
        defaultName: 'My correction',
        refusals: REFUSALS,
    },
} as const;
