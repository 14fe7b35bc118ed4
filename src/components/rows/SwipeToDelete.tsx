import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DANGER_FILL, ON_COLOR } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { Glyph } from '../controls/Glyph';

interface SwipeToDeleteProps {
    onDelete: () => void;
    /** A mouse released after a swipe also counts as a tap, which the row must then ignore. */
    children: (isSwiping: boolean) => ReactNode;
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
            onSwipeableClose={() => setIsSwiping(false)}
            containerStyle={styles.row}
            childrenContainerStyle={{ backgroundColor: palette.card }}
        >
            {children(isSwiping)}
        </ReanimatedSwipeable>
    );
};

const styles = StyleSheet.create({
    row: { borderRadius: RADIUS.card },
    bin: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: DANGER_FILL },
});
