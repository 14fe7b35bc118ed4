import { MINUTE_MS } from '../../utils/time';

/** When the local clock next reads "HH:mm", counting the present minute. Null for any other text. */
export const nextTimeOfDay = (text: string, nowMs: number): number | null => {
    const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text.trim());
    if (!match) return null;
    const date = new Date(nowMs);
    date.setHours(Number(match[1]), Number(match[2]), 0, 0);
    if (date.getTime() <= nowMs - MINUTE_MS) date.setDate(date.getDate() + 1);
    return Math.max(nowMs, date.getTime());
};
