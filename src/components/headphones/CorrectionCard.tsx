import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Headphone } from '../../types/library';
import { AppText } from '../controls/AppText';
import { DistanceReadout } from '../graph/DistanceReadout';
import { ResponseCard } from '../graph/ResponseCard';
import { StrengthSlider } from './StrengthSlider';

interface CorrectionCardProps {
    title: string;
    headphone: Headphone | null;
}

const GRAPH_HEIGHT = 210;

export const CorrectionCard = ({ title, headphone }: CorrectionCardProps): ReactElement => {
    const { t } = useTranslation();
    return (
        <ResponseCard title={title} headphone={headphone} graphHeight={GRAPH_HEIGHT}>
            {headphone?.model && (
                <View style={styles.controls}>
                    <StrengthSlider headphone={headphone} />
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
