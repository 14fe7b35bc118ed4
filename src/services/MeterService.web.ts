import type { MeterService } from '../types/services';
import { localPlayer } from './simulator/browserPhone';

export const meterService: MeterService = {
    isLive: true,
    subscribe: (onReading) => {
        onReading(localPlayer.meter.getState());
        return localPlayer.meter.subscribe((reading) => onReading(reading));
    },
};
