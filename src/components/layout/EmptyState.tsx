import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';

interface EmptyStateProps {
    icon: GlyphName;
    title: string;
    text: string;
    /** What to do next. */
    children?: ReactNode;
}

export const EmptyState = ({ icon, title, text, children }: EmptyStateProps): ReactElement => (
    <View style={styles.state}>
        <Glyph name={icon} size={64} />
        <AppText type="pageTitle" role="heading" aria-level={2} style={styles.centred}>
            {title}
        </AppText>
        <AppText isMuted style={[styles.centred, styles.text]}>
            {text}
        </AppText>
        {children}
    </View>
);

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        paddingHorizontal: 16,
        paddingVertical: 20,
    },
    centred: { alignSelf: 'stretch', textAlign: 'center' },
    text: { marginBottom: 8 },
});
