import { minuteOfDay, parseTime } from '../../rules/schedule';
import { MINUTE_MS } from '../../utils/time';

/** When the local clock next reads the typed time, counting the present minute. Null when it is not a time. */
export const nextTimeOfDay = (text: string, nowMs: number): number | null => {
    const time = parseTime(text);
    if (time === null) return null;
    const date = new Date(nowMs);
    date.setHours(0, minuteOfDay(time), 0, 0);
    if (date.getTime() <= nowMs - MINUTE_MS) date.setDate(date.getDate() + 1);
    return Math.max(nowMs, date.getTime());
};
