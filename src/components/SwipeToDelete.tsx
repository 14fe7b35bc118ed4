import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DANGER_FILL, ON_COLOR } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paperTheme';
import { Glyph } from './Glyph';

interface SwipeToDeleteProps {
    onDelete: () => void;
    children: ReactNode;
}

const renderBin = (): ReactElement => (
    <View style={styles.bin}>
        <Glyph name="trash-outline" size={24} color={ON_COLOR} />
    </View>
);

/** A shortcut only: those who cannot swipe have a Delete button where the row leads. */
export const SwipeToDelete = ({ onDelete, children }: SwipeToDeleteProps): ReactElement => {
    const palette = usePalette();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiping, setIsSwiping] = useState(false);
    const handleOpen = (): void => {
        swipeable.current?.close();
        onDelete();
    };
    return (
        <ReanimatedSwipeable
            ref={swipeable}
            overshootRight={false}
            renderRightActions={renderBin}
            onSwipeableWillOpen={handleOpen}
            onSwipeableOpenStartDrag={() => setIsSwiping(true)}
            onSwipeableWillClose={() => setIsSwiping(false)}
            containerStyle={styles.row}
            childrenContainerStyle={{ backgroundColor: palette.card }}
        >
            {children}
            {/* A mouse released over the row would also count as a tap on it. */}
            {isSwiping && <View style={StyleSheet.absoluteFill} />}
        </ReanimatedSwipeable>
    );
};

const styles = StyleSheet.create({
    row: { borderRadius: RADIUS.card },
    bin: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: DANGER_FILL },
});
