import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../controls/AppText';

interface WaitingProps {
    label: string;
}

export const Waiting = ({ label }: WaitingProps): ReactElement => (
    <AppText isMuted role="status" style={styles.label}>
        {label}
    </AppText>
);

const styles = StyleSheet.create({
    label: { padding: 24, textAlign: 'center' },
});
