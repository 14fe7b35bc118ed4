import type { ClockService } from '../types/services';
import { handset } from './simulator/browserPhone';

export const clockService: ClockService = {
    nowMs: () => handset.nowMs(),
    subscribe: (onSet) =>
        handset.store.subscribe((now, before) => {
            if (now.clockOffsetMs !== before.clockOffsetMs) onSet();
        }),
};
