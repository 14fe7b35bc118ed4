import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useShownHeadphone } from '../../hooks/useHeadphones';
import { allowedCurve, sliderBands } from '../../rules/eq';
import { useAccessStore } from '../../store/useAccessStore';
import { useEqStore } from '../../store/useEqStore';
import { BandFader } from './BandFader';
import { ResponseCard } from '../graph/ResponseCard';

const GRAPH_HEIGHT = 140;

export const BandsCard = (): ReactElement => {
    const { t } = useTranslation();
    const headphone = useShownHeadphone();
    const access = useAccessStore((store) => store.access);
    const gainsDb = useEqStore(useShallow((eq) => allowedCurve(eq, access).bands));
    return (
        <ResponseCard
            title={headphone?.label ?? t('home.noCorrection')}
            headphone={headphone}
            graphHeight={GRAPH_HEIGHT}
        >
            {/* Ten in one row would be too narrow for a thumb, so they wrap into two. */}
            <View style={styles.faders}>
                {sliderBands(access).map((band) => (
                    <BandFader key={band} band={band} gainDb={gainsDb[band]} height={access.bands10 ? 116 : 180} />
                ))}
            </View>
        </ResponseCard>
    );
};

const styles = StyleSheet.create({
    faders: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, paddingVertical: 4 },
});
