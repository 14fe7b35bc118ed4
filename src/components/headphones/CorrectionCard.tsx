import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Headphone } from '../../types/library';
import { AppText } from '../controls/AppText';
import { DistanceReadout } from '../graph/DistanceReadout';
import { ResponseCard } from '../graph/ResponseCard';
import { HeadphoneSlider } from './HeadphoneSlider';

interface CorrectionCardProps {
    headphone: Headphone;
}

const GRAPH_HEIGHT = 210;

export const CorrectionCard = ({ headphone }: CorrectionCardProps): ReactElement => {
    const { t } = useTranslation();
    const { model, imported } = headphone;
    const title = (model ?? imported)?.name ?? t('headphones.flat');
    const creditText = (): string => {
        if (!model) return imported ? t('detail.importCredit', { name: imported.name }) : t('detail.flatCredit');
        const names = { target: model.target_name, source: model.source };
        const credit = imported
            ? t('detail.importOverModelCredit', { ...names, name: imported.name })
            : t('graph.credit', names);
        return model.estimated ? `${credit} ${t('graph.estimateNote')}` : credit;
    };
    return (
        <ResponseCard title={title} headphone={headphone} graphHeight={GRAPH_HEIGHT}>
            <View style={styles.controls}>
                <HeadphoneSlider field="strength" headphone={headphone} />
                <HeadphoneSlider field="target_bass_db" headphone={headphone} />
                <DistanceReadout headphone={headphone} />
                <AppText type="caption" isMuted>
                    {creditText()}
                </AppText>
            </View>
        </ResponseCard>
    );
};

const styles = StyleSheet.create({
    controls: { gap: 4, padding: 4 },
});
