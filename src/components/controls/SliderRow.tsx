import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSlider } from '../../hooks/useSlider';
import type { SliderOptions } from '../../hooks/useSlider';
import { AppText } from './AppText';
import { SliderTrack } from './SliderTrack';

export const SliderRow = (options: SliderOptions): ReactElement => {
    const slider = useSlider(options, false);
    return (
        <View>
            <View style={styles.heading} aria-hidden>
                <AppText type="rowTitle" style={styles.label}>
                    {options.label}
                </AppText>
                <AppText type="button">{options.format(slider.shownValue)}</AppText>
            </View>
            <SliderTrack slider={slider} range={options.range} />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -6 },
    label: { flex: 1 },
});
