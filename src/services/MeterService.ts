import type { MeterService } from '../types/services';

/** Reading a phone's output takes the microphone permission, so there are never any readings. */
export const meterService: MeterService = {
    isLive: false,
    subscribe: () => () => undefined,
};
