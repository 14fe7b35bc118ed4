import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import type { GlyphName } from '../controls/Glyph';
import { GlyphTile } from '../controls/GlyphTile';
import { Overlay } from './Overlay';
import { PillButton } from '../controls/PillButton';

interface DialogProps {
    title: string;
    children: ReactNode;
    confirmLabel: string;
    onConfirm: () => void;
    onClose: () => void;
    /** Marks the action as one that cannot be undone. */
    dangerIcon?: GlyphName;
}

export const Dialog = ({
    title,
    children,
    confirmLabel,
    onConfirm,
    onClose,
    dangerIcon,
}: DialogProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <Overlay label={title} isVisible onClose={onClose} place="centre">
            <Surface
                elevation={0}
                style={[styles.dialog, { backgroundColor: palette.page, borderColor: palette.outline }]}
            >
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    {dangerIcon && (
                        <View style={styles.icon}>
                            <GlyphTile name={dangerIcon} size={64} color={palette.danger} />
                        </View>
                    )}
                    <AppText type="dialogTitle" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {children}
                    <View style={styles.actions}>
                        <PillButton kind="tonal" label={t('common.cancel')} onPress={onClose} style={styles.action} />
                        <PillButton
                            kind={dangerIcon ? 'danger' : 'filled'}
                            label={confirmLabel}
                            onPress={onConfirm}
                            style={styles.action}
                        />
                    </View>
                </ScrollView>
            </Surface>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    dialog: { width: '90%', maxWidth: 340, maxHeight: '90%', borderRadius: RADIUS.feature, borderWidth: 1 },
    content: { gap: 16, padding: 24 },
    icon: { alignItems: 'center' },
    title: { textAlign: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4 },
    action: { flexGrow: 1, minWidth: 120, minHeight: 56, borderRadius: 18 },
});
