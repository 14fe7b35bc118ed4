import type { ClockService } from '../types/services';
import { phoneState } from './simulator/browserPhone';

export const clockService: ClockService = {
    nowMs: () => phoneState.nowMs(),
    subscribe: (onSet) =>
        phoneState.store.subscribe((now, before) => {
            if (now.clockOffsetMs !== before.clockOffsetMs) onSet();
        }),
};
