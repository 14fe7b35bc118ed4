import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextProps } from 'react-native';
import { useStore } from 'zustand';

import type { Slider } from '../../hooks/slider/useSlider';
import type { TypeRole } from '../../theme/typography';
import { AppText } from './AppText';

interface SliderReadoutProps extends Pick<TextProps, 'style' | 'maxFontSizeMultiplier'> {
    slider: Slider;
    format: (value: number) => string;
    type: TypeRole;
}

// Only a browser knows this style. Without it, each new figure lays the whole page out again.
const SELF_CONTAINED: object = { contain: 'strict' };

const DraggedFigure = ({ slider, format }: Pick<SliderReadoutProps, 'slider' | 'format'>): string =>
    format(useStore(slider.dragged) ?? slider.value);

/** During a drag the old figure keeps its place unseen and the new one lies over it, so that nothing around it moves. */
export const SliderReadout = ({ slider, format, style, ...lettering }: SliderReadoutProps): ReactElement => {
    const { value, isDragging, isVertical } = slider;
    return (
        <View aria-hidden>
            <AppText {...lettering} style={[style, isDragging && styles.unseen]}>
                {format(value)}
            </AppText>
            {isDragging && (
                <AppText {...lettering} style={[style, styles.over, isVertical && styles.centred, SELF_CONTAINED]}>
                    <DraggedFigure slider={slider} format={format} />
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    unseen: { opacity: 0 },
    // With room for a figure three times as long.
    over: { position: 'absolute', top: 0, right: 0, width: '300%', height: '100%', textAlign: 'right' },
    centred: { right: '-100%', textAlign: 'center' },
});
