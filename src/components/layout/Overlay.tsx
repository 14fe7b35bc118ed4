import { useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCRIM } from '../../theme/colors';
import { raiseTapShield, TapShield } from './TapShield';

interface OverlayProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}

/** The scrim under every sheet and dialog. Unlike Paper's portal, a window keeps focus and screen readers inside it. */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => {
    const isStill = useReducedMotion();
    useLayoutEffect(() => {
        raiseTapShield();
        return raiseTapShield;
    }, []);
    return (
        <Modal
            aria-label={label}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isStill ? 'none' : 'fade'}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View style={styles.room}>{children}</View>
            </KeyboardAvoidingView>
            <TapShield />
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: SCRIM },
    room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
