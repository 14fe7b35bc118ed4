import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';

interface ReadoutRowProps {
    label: string;
    value: string;
    reason: string;
    /** Names the group, where that is not the label. */
    name?: string;
    children?: ReactNode;
}

export const ReadoutRow = ({ label, value, reason, name = label, children }: ReadoutRowProps): ReactElement => (
    <View role="group" aria-label={name} style={styles.row}>
        <View style={styles.heading}>
            <AppText type="rowTitle" style={styles.label}>
                {label}
            </AppText>
            <AppText type="button">{value}</AppText>
        </View>
        {children}
        <AppText type="caption" isMuted>
            {reason}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    label: { flex: 1 },
});
