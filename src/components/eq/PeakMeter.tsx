import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMeter } from '../../hooks/useMeter';
import { isSilence, meterShare } from '../../rules/headroomVerdict';
import { usePalette } from '../../theme/paperTheme';
import { formatPeak } from '../../utils/format';
import { ReadoutRow } from '../rows/ReadoutRow';

interface PeakMeterProps {
    calculatedPeakDb: number;
    isAtRisk: boolean;
}

export const PeakMeter = ({ calculatedPeakDb, isAtRisk }: PeakMeterProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { isLive, reading } = useMeter();
    const peakDb = reading?.peakDb ?? calculatedPeakDb;
    const isOver = reading ? reading.clippedSamples > 0 : isAtRisk;
    const calculatedReason = t(isLive ? 'headroom.calculatedIdle' : 'headroom.calculatedWhy');
    const liveReason = isOver
        ? t('headroom.clipped', { samples: reading?.clippedSamples ?? 0 })
        : t('headroom.noClipping');
    return (
        <ReadoutRow
            name={t('headroom.meter')}
            label={t(reading ? 'headroom.live' : 'headroom.calculated')}
            value={isSilence(peakDb) ? t('headroom.silence') : formatPeak(peakDb)}
            reason={reading ? liveReason : calculatedReason}
        >
            <View style={[styles.track, { backgroundColor: palette.tintOutline }]}>
                <View
                    style={[
                        styles.level,
                        {
                            width: `${meterShare(peakDb) * 100}%`,
                            backgroundColor: isOver ? palette.danger : palette.accent,
                        },
                    ]}
                />
            </View>
        </ReadoutRow>
    );
};

const styles = StyleSheet.create({
    track: { height: 6, marginVertical: 4, borderRadius: 3, overflow: 'hidden' },
    level: { height: '100%' },
});
