import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipGroupProps {
    label: string;
    children: ReactNode;
}

export const ChipGroup = ({ label, children }: ChipGroupProps): ReactElement => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
    </View>
);

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
