import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAND_CENTRES_HZ, BAND_RANGE } from '../../dsp/curves/bands';
import { useSlider } from '../../hooks/useSlider';
import { useEqStore } from '../../store/useEqStore';
import { formatGain, formatHz, formatShortHz, formatSigned } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { SliderTrack } from '../controls/SliderTrack';

interface BandFaderProps {
    band: number;
    gainDb: number;
    height: number;
}

const Fader = ({ band, gainDb, height }: BandFaderProps): ReactElement => {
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
    return (
        <View style={styles.column}>
            <AppText type="readout" aria-hidden maxFontSizeMultiplier={1.5}>
                {formatSigned(slider.shownValue)}
            </AppText>
            <SliderTrack slider={slider} range={BAND_RANGE} height={height} />
            <AppText type="readout" isMuted aria-hidden maxFontSizeMultiplier={1.5}>
                {formatShortHz(hz)}
            </AppText>
        </View>
    );
};

export const BandFader = memo(Fader);

const styles = StyleSheet.create({
    column: { width: '20%', alignItems: 'center', gap: 4 },
});
