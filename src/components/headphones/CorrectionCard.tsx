import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STRENGTH_RANGE } from '../../rules/library';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { formatShare } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { DistanceReadout } from '../graph/DistanceReadout';
import { ResponseCard } from '../graph/ResponseCard';
import { SliderRow } from '../controls/SliderRow';

interface CorrectionCardProps {
    title: string;
    headphone: Headphone | null;
}

const GRAPH_HEIGHT = 210;

export const CorrectionCard = ({ title, headphone }: CorrectionCardProps): ReactElement => {
    const { t } = useTranslation();
    const slideStrength = useHeadphoneStore((store) => store.slideStrength);
    const setStrength = useHeadphoneStore((store) => store.setStrength);
    return (
        <ResponseCard title={title} headphone={headphone} graphHeight={GRAPH_HEIGHT}>
            {headphone?.model && (
                <View style={styles.controls}>
                    <SliderRow
                        key={headphone.id}
                        label={t('graph.strength')}
                        value={headphone.strength}
                        range={STRENGTH_RANGE}
                        format={formatShare}
                        onSlide={(strength) => slideStrength(headphone.id, strength)}
                        onCommit={(strength) => setStrength(headphone.id, strength)}
                    />
                    <DistanceReadout headphone={headphone} />
                    <AppText type="caption" isMuted>
                        {t('graph.credit', { target: headphone.model.target_name, source: headphone.model.source })}
                        {headphone.model.estimated && ` ${t('graph.estimateNote')}`}
                    </AppText>
                </View>
            )}
        </ResponseCard>
    );
};

const styles = StyleSheet.create({
    controls: { gap: 4, padding: 4 },
});
