import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAND_CENTRES_HZ, BAND_RANGE } from '../../dsp/curves/bands';
import { useSlider } from '../../hooks/slider/useSlider';
import { useEqStore } from '../../store/useEqStore';
import { formatGain, formatHz, formatShortHz, formatSigned } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { SliderReadout } from '../controls/SliderReadout';
import { SliderTrack } from '../controls/SliderTrack';

interface BandFaderProps {
    band: number;
    gainDb: number;
    isNarrow: boolean;
}

const Fader = ({ band, gainDb, isNarrow }: BandFaderProps): ReactElement => {
    const { t } = useTranslation();
    const { slideBand, setBand } = useEqStore.getState();
    const hz = BAND_CENTRES_HZ[band];
    const slider = useSlider(
        {
            label: t('eq.band', { frequency: formatHz(hz) }),
            value: gainDb,
            range: BAND_RANGE,
            format: formatGain,
            onSlide: (db) => slideBand(band, db),
            onCommit: (db) => setBand(band, db),
        },
        true,
    );
    const lettering = { maxFontSizeMultiplier: isNarrow ? 1 : 1.5, style: isNarrow && styles.narrow };
    return (
        <View style={styles.column}>
            <SliderReadout slider={slider} format={formatSigned} type="readout" {...lettering} />
            <SliderTrack slider={slider} />
            <AppText type="readout" isMuted aria-hidden {...lettering}>
                {formatShortHz(hz)}
            </AppText>
        </View>
    );
};

export const BandFader = memo(Fader);

const styles = StyleSheet.create({
    column: { flex: 1, alignItems: 'center', gap: 4 },
    // Wider than its column, so that a long figure never wraps.
    narrow: { width: 40, textAlign: 'center', fontSize: 11, letterSpacing: -0.5 },
});
