import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../controls/AppText';

interface GroupLabelProps {
    children: string;
}

export const GroupLabel = ({ children }: GroupLabelProps): ReactElement => (
    <AppText type="label" isMuted role="heading" aria-level={2} style={styles.label}>
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    label: { marginTop: 12, marginLeft: 10, letterSpacing: 0.5 },
});
