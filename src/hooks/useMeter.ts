import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { meterService } from '../services/MeterService';
import type { MeterReading } from '../types/audio';

export const useMeter = (): { isLive: boolean; reading: MeterReading | null } => {
    const [reading, setReading] = useState<MeterReading | null>(null);
    useFocusEffect(
        useCallback(() => {
            const unsubscribe = meterService.subscribe(setReading);
            return () => {
                unsubscribe();
                setReading(null);
            };
        }, []),
    );
    return { isLive: meterService.isLive, reading };
};
