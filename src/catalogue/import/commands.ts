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
const LEADING_MARKS = /^[\s>*•"'`\u200b-\u200f-]{1,20}/;
const TRAILING_MARKS = ' \t,;"\'`\u00a0\u200b\u001a';

// Old AutoEq files have no colon, and REW's title is "Filter Settings file".
const FILTER_START = /^Filter\s*\d*\s*(?::|(?=(?:ON|OFF)\b))/i;
const COMMAND_START =
    /^(GraphicEQ|Preamp|Channel|Device|Stage|Include|Convolution|Copy|If|VSTPlugin|LoudnessCorrection|Notes)\s*:/i;
const MORE_POINTS = /^[-+−–\d.,;\s]+$/;
/** The end of a filter that was wrapped onto its own line, or a filter in some other spelling. */
const FILTER_END = /^(?:(?:Hz|dB)\s+)?(?:Gain|Q|BW Oct)\s+\S?\d/i;
const FILTER_WORDS = /\bFc\W{0,3}\d|\bGraphicEQ\W*\d+\s|\dk?\s*k?Hz\b.*\bQ\W{0,3}\d/i;

const linesOf = (text: string): string[] => {
    const most = IMPORT_LIMITS.lines + 1;
    const lines: string[] = [];
    for (const ended of text.trimEnd().split('\n', most)) {
        const line = ended.trimEnd();
        if (line.includes('\r')) lines.push(...line.split('\r', most));
        else lines.push(line);
        if (lines.length >= most) throw new Refused('tooManyLines');
    }
    return lines;
};

const withoutComment = (text: string): string => (text.startsWith(';') ? '' : text.split('#', 1)[0].split('//', 1)[0]);

const withoutTrailingMarks = (text: string): string => {
    let end = text.length;
    while (end > Math.max(0, text.length - 20) && TRAILING_MARKS.includes(text[end - 1])) end--;
    return text.slice(0, end).trim();
};

/** The lines that bear on the sound. Titles and notes are passed over, unless they look like a filter gone wrong. */
export const commandsOf = (text: string): Command[] => {
    const commands: Command[] = [];
    linesOf(text).forEach((whole, index) => {
        const line = index + 1;
        const last = commands[commands.length - 1];
        if (last?.name.toLowerCase() === 'graphiceq' && MORE_POINTS.test(whole.slice(0, 8))) {
            last.settings += ` ${whole}`;
            return;
        }
        const bare = withoutComment(whole.trimStart().replace(LEADING_MARKS, ''));
        if (bare === '') return;
        const head = bare.slice(0, LONGEST_LINE);
        const start = FILTER_START.exec(head) ?? COMMAND_START.exec(head);
        if (start) commands.push({ line, name: start[1] ?? 'Filter', settings: bare.slice(start[0].length) });
        else if (FILTER_END.test(head) || FILTER_WORDS.test(head)) throw new Refused('badFilter', line);
    });
    return commands.map(({ line, name, settings }) => ({ line, name, settings: withoutTrailingMarks(settings) }));
};
