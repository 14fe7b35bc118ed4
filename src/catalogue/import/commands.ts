import { IMPORT_LIMITS } from '../../types/correction';
import { Refused } from './Refused';

/** One line of Equalizer APO's "Name: settings". */
export interface Command {
    line: number;
    name: string;
    settings: string;
}

/** Only a `GraphicEQ` runs longer. Searching no further into other lines keeps a large file quick. */
const LONGEST_LINE = 200;

/** What forums, chats and spreadsheets put around a line. */
const LEADING_MARKS = /^(?:[\s>*•"'`\u200b-\u200f]|- ){1,20}/;
const TRAILING_MARKS = ' \t,;"\'`\u00a0\u200b\u001a';

// Old AutoEq files have no colon, and REW's title is "Filter Settings file".
const FILTER_START = /^Filter\s*\d*\s*(?::|(?=(?:ON|OFF)\b))/i;
const COMMAND_START =
    /^(GraphicEQ|Preamp|Channel|Device|Stage|Include|Convolution|Copy|If|VSTPlugin|LoudnessCorrection)\s*:/i;
const LATER_FILTER = /(?:Filter\s*\d*|GraphicEQ):/i;
const REMARK = /^(?:;|Notes:)/i;
/** The rest of a `GraphicEQ` that was wrapped. */
const MORE_POINTS = /^[-+−‐-—\d.,\s]*(?:;\s*\d|\d[\s;"'`]*$)/;
/** Wrapped, misspelt or from a table. */
const STRAY_FILTER_SIGNS = [
    /^(?:(?:Hz|dB)\s+)?(?:Gain|Q|BW Oct)\s+\S?\d/i,
    /\b(?:Fc|Peaking|LowShelf|HighShelf)\W{0,9}\d|\bGraphicEQ\W*\d+\s/i,
    /\d ?k?Hz\b.{1,40}\bQ\W{0,3}\d|\d; ?\d+ \S?\d/i,
];

const isStrayFilter = (text: string): boolean =>
    !REMARK.test(text) && STRAY_FILTER_SIGNS.some((sign) => sign.test(text));

/** The lines that are neither blank nor comments, by their numbers. */
const textLinesOf = (text: string): Map<number, string> => {
    const textLines = new Map<number, string>();
    let line = 0;
    const add = (whole: string): void => {
        line++;
        const trimmed = whole.trim();
        if (trimmed !== '' && trimmed[0] !== '#') textLines.set(line, trimmed);
        if (line > IMPORT_LIMITS.lines || textLines.size > IMPORT_LIMITS.textLines) throw new Refused('tooManyLines');
    };
    // Splitting by a pattern is slow on Hermes.
    const most = IMPORT_LIMITS.lines + 1;
    for (const ended of text.trimEnd().split('\n', most)) {
        const whole = ended.trimEnd();
        if (whole.includes('\r')) whole.split('\r', most).forEach(add);
        else add(whole);
    }
    return textLines;
};

const withoutComment = (text: string): string => text.split('#', 1)[0].split('//', 1)[0];

const withoutTrailingMarks = (text: string): string => {
    let end = text.length;
    while (end > Math.max(0, text.length - 20) && TRAILING_MARKS.includes(text[end - 1])) end--;
    return text.slice(0, end).trim();
};

/** The lines that bear on the sound. Titles and notes are passed over, unless they look like a filter gone wrong. */
export const commandsOf = (text: string): Command[] => {
    const commands: Command[] = [];
    let openGraphicEq: Command | undefined;
    textLinesOf(text).forEach((whole, line) => {
        const bare = withoutComment(whole.replace(LEADING_MARKS, ''));
        if (bare === '') return;
        const head = bare.slice(0, LONGEST_LINE);
        if (openGraphicEq && MORE_POINTS.test(head)) {
            openGraphicEq.settings += ` ${bare}`;
            return;
        }
        const start = FILTER_START.exec(head) ?? COMMAND_START.exec(head);
        if (!start) {
            if (isStrayFilter(head)) throw new Refused('badFilter', line);
            return;
        }
        const command = { line, name: start[1] ?? 'Filter', settings: bare.slice(start[0].length) };
        openGraphicEq = /^GraphicEQ/i.test(head) ? command : undefined;
        // In a paste that lost its line breaks, later filters would hide behind the first command.
        const hidesFilter = command.settings.includes(':') && LATER_FILTER.test(head.slice(1));
        if (hidesFilter || (command.name === 'Filter' && bare.trimEnd().length > LONGEST_LINE))
            throw new Refused('badFilter', line);
        commands.push(command);
    });
    return commands.map(({ line, name, settings }) => ({ line, name, settings: withoutTrailingMarks(settings) }));
};
