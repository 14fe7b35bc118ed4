import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SliderOptions } from '../../hooks/slider/useSlider';
import { useEqStore } from '../../store/useEqStore';
import { AppText } from '../controls/AppText';
import { SliderRow } from '../controls/SliderRow';

interface EqSliderProps extends Pick<SliderOptions, 'label' | 'range' | 'format'> {
    field: 'balance' | 'bass_tuner_db' | 'reference_volume_db';
    hint?: string;
}

export const EqSlider = ({ field, hint, ...slider }: EqSliderProps): ReactElement => {
    const value = useEqStore((store) => store[field]);
    const { slide, change } = useEqStore.getState();
    return (
        <View style={styles.row}>
            <SliderRow
                {...slider}
                value={value}
                onSlide={(next) => slide({ [field]: next })}
                onCommit={(next) => change({ [field]: next })}
            />
            {hint !== undefined && (
                <AppText type="caption" isMuted style={styles.hint}>
                    {hint}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 2 },
    hint: { paddingBottom: 12 },
});
