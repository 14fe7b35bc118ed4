import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';

interface RowTextProps {
    title: string;
    subtitle?: string;
    color?: string;
}

export const RowText = ({ title, subtitle, color }: RowTextProps): ReactElement => (
    <View style={styles.text}>
        <AppText type="rowTitle" color={color}>
            {title}
        </AppText>
        {subtitle !== undefined && (
            <AppText type="caption" isMuted>
                {subtitle}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    text: { flex: 1, gap: 2 },
});
