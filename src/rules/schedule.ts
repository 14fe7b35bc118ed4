import type { Schedule } from '../types/scenes';

/** "HH:mm" for a time as people type it: 22:00, 7.30, 0730 or 7. Null when there is no such time. */
export const parseTime = (text: string): string | null => {
    const [, hours, minutes = '00'] = /^(\d{1,2}?)(?:[:., ]?(\d{2}))?$/.exec(text.trim()) ?? [];
    if (hours === undefined || Number(hours) > 23 || Number(minutes) > 59) return null;
    return `${hours.padStart(2, '0')}:${minutes}`;
};

export const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export type NightEdge = 'night_start' | 'night_end';
export type TimeProblem = 'notATime' | 'sameTime';

type NightReading = { times: Pick<Schedule, NightEdge> } | { problems: Partial<Record<NightEdge, TimeProblem>> };

/** Both fields at once. Equal times are blamed on the field that was edited last. */
export const readNight = (typed: Record<NightEdge, string>, lastEdited: NightEdge): NightReading => {
    const night_start = parseTime(typed.night_start);
    const night_end = parseTime(typed.night_end);
    if (night_start === null || night_end === null) {
        return {
            problems: {
                ...(night_start === null && { night_start: 'notATime' }),
                ...(night_end === null && { night_end: 'notATime' }),
            },
        };
    }
    return night_start === night_end
        ? { problems: { [lastEdited]: 'sameTime' } }
        : { times: { night_start, night_end } };
};
