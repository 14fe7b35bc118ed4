import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplied } from '../../hooks/status/useApplied';
import { useOutputNotice } from '../../hooks/status/useOutputNotice';
import { useShownHeadphone } from '../../hooks/useHeadphones';
import { isFlat } from '../../rules/status/toneChanges';
import { useAudioStore } from '../../store/useAudioStore';
import { ResponseCard } from '../graph/ResponseCard';
import { HeadphoneSlider } from '../headphones/HeadphoneSlider';
import { CompareRow } from './CompareRow';
import { SoundCardTitle } from './SoundCardTitle';

// With these margins, everything down to the browser's Play fits a 360×780 screen.
const GRAPH_HEIGHT = 160;

export const SoundCard = (): ReactElement => {
    const notice = useOutputNotice();
    const shown = useShownHeadphone();
    const isCorrected = useApplied().headphoneId !== null;
    const isComparing = useAudioStore((store) => store.isComparing);
    const headphone = notice?.headphone ?? shown;
    return (
        <ResponseCard title={<SoundCardTitle headphone={headphone} />} headphone={headphone} graphHeight={GRAPH_HEIGHT}>
            {headphone && notice?.kind !== 'locked' && !isFlat(headphone) && (
                <View style={styles.strength}>
                    <HeadphoneSlider field="strength" headphone={headphone} />
                </View>
            )}
            {(isCorrected || isComparing) && (
                <View style={styles.compare}>
                    <CompareRow />
                </View>
            )}
        </ResponseCard>
    );
};

const styles = StyleSheet.create({
    strength: { marginHorizontal: 4, marginBottom: -12 },
    // A row brings its own padding.
    compare: { marginHorizontal: -12, marginBottom: -12 },
});
