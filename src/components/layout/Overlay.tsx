import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCRIM } from '../../theme/colors';

interface OverlayProps {
    label: string;
    isVisible: boolean;
    onClose: () => void;
    place: 'bottom' | 'centre';
    children: ReactNode;
}

/** The scrim under every sheet and dialog. A window of its own keeps focus and screen readers inside it. */
export const Overlay = ({ label, isVisible, onClose, place, children }: OverlayProps): ReactElement | null => {
    const isStill = useReducedMotion();
    if (!isVisible) return null;
    return (
        <Modal
            aria-label={label}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isStill ? 'none' : 'fade'}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, styles[place]]}>
                {/* No button, so that it takes no focus. A dialog has none, since a stray tap would lose typed text. */}
                {place === 'bottom' && (
                    <View
                        onStartShouldSetResponder={() => true}
                        onResponderRelease={onClose}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                {children}
            </KeyboardAvoidingView>
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', backgroundColor: SCRIM },
    bottom: { justifyContent: 'flex-end' },
    centre: { justifyContent: 'center' },
});
