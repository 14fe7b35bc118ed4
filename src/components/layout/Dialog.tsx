import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { TYPE } from '../../theme/typography';
import type { GlyphName } from '../controls/Glyph';
import { GlyphTile } from '../controls/GlyphTile';
import { PillButton } from '../controls/PillButton';
import { Overlay } from './Overlay';

interface DialogProps {
    title: string;
    children: ReactNode;
    confirmLabel: string;
    onConfirm: () => void;
    onClose: () => void;
    /** Marks the action as one that cannot be undone. */
    dangerIcon?: GlyphName;
}

export const Dialog = (props: DialogProps): ReactElement => {
    const { title, children, confirmLabel, onConfirm, onClose, dangerIcon } = props;
    const { t } = useTranslation();
    const palette = usePalette();
    const confirmKind = dangerIcon ? 'danger' : 'filled';
    return (
        <Overlay label={title} onClose={onClose}>
            {/* A stray tap outside would lose typed text. */}
            <PaperDialog visible dismissable={false} style={[styles.dialog, { borderColor: palette.outline }]}>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    <View style={styles.heading}>
                        {dangerIcon && <GlyphTile name={dangerIcon} size={64} color={palette.danger} />}
                        <PaperDialog.Title aria-level={2} style={styles.title}>
                            {title}
                        </PaperDialog.Title>
                    </View>
                    {children}
                    <View style={styles.actions}>
                        <PillButton kind="tonal" label={t('common.cancel')} onPress={onClose} style={styles.action} />
                        <PillButton kind={confirmKind} label={confirmLabel} onPress={onConfirm} style={styles.action} />
                    </View>
                </ScrollView>
            </PaperDialog>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    dialog: {
        alignSelf: 'center',
        width: '90%',
        maxWidth: 340,
        flexShrink: 1,
        borderRadius: RADIUS.feature,
        borderWidth: 1,
    },
    content: { gap: 16, padding: 24, paddingTop: 0 },
    heading: { alignItems: 'center', gap: 16 },
    title: { ...TYPE.dialogTitle, textAlign: 'center', marginTop: 0, marginBottom: 0, marginHorizontal: 0 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4 },
    action: { flexGrow: 1, minWidth: 120, borderRadius: 18 },
});
