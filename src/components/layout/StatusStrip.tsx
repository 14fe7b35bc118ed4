import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import type { GlyphName } from '../controls/Glyph';
import { GlyphTile } from '../controls/GlyphTile';
import { PillButton } from '../controls/PillButton';

interface StatusStripProps {
    icon: GlyphName;
    message: string;
    action?: { label: string; spokenLabel?: string; onPress: () => void };
    isProblem?: boolean;
}

export const StatusStrip = ({ icon, message, action, isProblem }: StatusStripProps): ReactElement => {
    const palette = usePalette();
    return (
        <View
            style={[
                styles.strip,
                { backgroundColor: palette.card, borderColor: isProblem ? palette.danger : palette.outline },
            ]}
        >
            <View style={styles.statement}>
                <GlyphTile name={icon} color={isProblem ? palette.danger : undefined} />
                <AppText
                    type="caption"
                    role={isProblem ? 'alert' : undefined}
                    aria-live="polite"
                    style={styles.message}
                >
                    {message}
                </AppText>
            </View>
            {action && <PillButton kind="tonal" {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 10,
        padding: 12,
        borderRadius: RADIUS.strip,
        borderWidth: 1,
    },
    // A long action drops to its own line before the message gets narrower than this.
    statement: { flexGrow: 1, flexShrink: 1, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 12 },
    message: { flex: 1 },
});
