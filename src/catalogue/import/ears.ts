import { IMPORT_LIMITS } from '../../types/correction';
import type { Command } from './commands';
import { readFilter, showsThreeDecimals } from './filterLine';
import { readGraphicEq } from './graphicEqLine';
import type { Part } from './parts';
import { Refused } from './Refused';
import { NUMBER, numberOf } from './writtenNumbers';

const EARS = ['left', 'right'] as const;
type Ear = (typeof EARS)[number];

const CHANNELS: Record<Ear, RegExp> = { left: /\b(?:all|L|left|1)\b/i, right: /\b(?:all|R|right|2)\b/i };
const PREAMP = new RegExp(String.raw`^(${NUMBER})\s*(?:dB)?$`, 'i');
const EMPTY_SLOT = /^(?:ON|OFF)\s+None$/i;
const SWITCHED_OFF = /^(?:OFF|ON\s+None)\b/i;

/** Sliders left at 0 dB may be for any channel or device, since nothing is lost with them. */
const shapesSound = (part: Part): boolean =>
    part.kind === 'graphicEq'
        ? part.points.some((point) => point[1] !== 0)
        : part.kind === 'gainFilter' || part.kind === 'passFilter';

/** Follows the commands in order, and gives what each ear gets. */
export const partsByEar = (commands: Command[]): Record<Ear, Part[]> => {
    const parts: Record<Ear, Part[]> = { left: [], right: [] };
    const filterCounts: Record<Ear, number> = { left: 0, right: 0 };
    const hasThreeDecimals = commands.some(({ name, settings }) => name === 'Filter' && showsThreeDecimals(settings));
    let channel = 'all';
    let ears: readonly Ear[] = EARS;
    let device = 'all';
    let usedDevice: string | undefined;
    let pointRoom: number = IMPORT_LIMITS.writtenPoints;

    const add = (part: Part): void => {
        if (shapesSound(part)) {
            if (ears.length === 0) throw new Refused('otherChannel', part.line, channel);
            if (device !== 'all' && device !== (usedDevice ??= device)) throw new Refused('twoDevices', part.line);
        }
        ears.forEach((ear) => parts[ear].push(part));
    };

    const addFilter = ({ line, settings }: Command): void => {
        if (EMPTY_SLOT.test(settings)) return;
        if (SWITCHED_OFF.test(settings)) return add({ kind: 'switchedOff', line });
        add(readFilter(settings.replace(/^ON\s+/i, ''), line, hasThreeDecimals));
        for (const ear of ears) {
            if (++filterCounts[ear] > IMPORT_LIMITS.filters) throw new Refused('tooManyFilters', line);
        }
    };

    for (const command of commands) {
        const { line, name, settings } = command;
        switch (name.toLowerCase()) {
            case 'filter':
                addFilter(command);
                break;
            case 'graphiceq': {
                const points = readGraphicEq(settings, line, pointRoom);
                pointRoom -= points.length;
                if (points.length > 0) add({ kind: 'graphicEq', line, points });
                break;
            }
            case 'preamp': {
                const gain = PREAMP.exec(settings)?.[1];
                if (gain === undefined) throw new Refused('badPreamp', line);
                add({ kind: 'preamp', line, gainDb: numberOf(gain) });
                break;
            }
            case 'channel':
                channel = settings;
                ears = EARS.filter((ear) => CHANNELS[ear].test(settings));
                break;
            case 'device':
                device = settings.toLowerCase();
                break;
            case 'stage':
                if (!/mix/i.test(settings)) throw new Refused('unsupportedCommand', line, `${name}: ${settings}`);
                break;
            case 'include':
                throw new Refused('include', line, settings);
            default:
                throw new Refused('unsupportedCommand', line, name);
        }
    }
    return parts;
};
