import type { ClockService } from '../types/services';

export const clockService: ClockService = {
    nowMs: () => Date.now(),
    // A phone's clock is set from outside the app, which reads it again on coming to the front.
    subscribe: () => () => undefined,
};
