import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { BAND_CENTRES_HZ } from '../../dsp/curves/bands';
import { useShownHeadphone } from '../../hooks/useHeadphones';
import { allowedCurve, sliderBands } from '../../rules/eq';
import { regionOf, REGIONS } from '../../rules/graphScale';
import { useAccessStore } from '../../store/useAccessStore';
import { useEqStore } from '../../store/useEqStore';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import { ResponseCard } from '../graph/ResponseCard';
import { BandFader } from './BandFader';

const GRAPH_HEIGHT = 150;

export const BandsCard = (): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const headphone = useShownHeadphone();
    const access = useAccessStore((store) => store.access);
    const gainsDb = useEqStore(useShallow((eq) => allowedCurve(eq, access).bands));
    return (
        <ResponseCard
            title={headphone?.label ?? t('home.noCorrection')}
            headphone={headphone}
            graphHeight={GRAPH_HEIGHT}
        >
            <View style={styles.regions}>
                {REGIONS.map((region) => {
                    const bands = sliderBands(access).filter((band) => regionOf(BAND_CENTRES_HZ[band]) === region);
                    return (
                        <View key={region} style={{ flex: bands.length }}>
                            <View style={styles.faders}>
                                {bands.map((band) => (
                                    <BandFader
                                        key={band}
                                        band={band}
                                        gainDb={gainsDb[band]}
                                        isNarrow={access.bands10}
                                    />
                                ))}
                            </View>
                            <View style={[styles.bracket, { borderColor: palette.tintOutline }]} />
                            <AppText type="caption" isMuted maxFontSizeMultiplier={1.5} isCentred>
                                {t(`eq.regions.${region}`)}
                            </AppText>
                        </View>
                    );
                })}
            </View>
            <AppText type="caption" isMuted isCentred>
                {t('eq.bandsHint')}
            </AppText>
        </ResponseCard>
    );
};

const styles = StyleSheet.create({
    // Ten faders need some of the card's padding.
    regions: { flexDirection: 'row', marginHorizontal: -8, paddingTop: 4 },
    faders: { flexDirection: 'row' },
    bracket: { height: 5, marginHorizontal: 6, marginVertical: 4, borderWidth: 1, borderTopWidth: 0 },
});
