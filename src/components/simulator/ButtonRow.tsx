import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonRowProps {
    children: ReactNode;
}

export const ButtonRow = ({ children }: ButtonRowProps): ReactElement => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
