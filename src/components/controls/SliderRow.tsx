import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSlider } from '../../hooks/slider/useSlider';
import type { SliderOptions } from '../../hooks/slider/useSlider';
import { AppText } from './AppText';
import { SliderReadout } from './SliderReadout';
import { SliderTrack } from './SliderTrack';

export const SliderRow = (options: SliderOptions): ReactElement => {
    const slider = useSlider(options, false);
    return (
        <View>
            <View style={styles.heading} aria-hidden>
                <AppText type="rowTitle" style={styles.label}>
                    {options.label}
                </AppText>
                <SliderReadout slider={slider} format={options.format} type="button" />
            </View>
            <SliderTrack slider={slider} />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -6 },
    label: { flex: 1 },
});
